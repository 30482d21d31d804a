import type { ZxcvbnFactory } from "@zxcvbn-ts/core";
import * as z from "zod/mini";

/** Indexed by zxcvbn's score. "good" takes at least 10^8 guesses, and "strong" 10^10. */
export const PASSWORD_STRENGTHS = ["veryWeak", "weak", "fair", "good", "strong"] as const;
export type PasswordStrength = (typeof PASSWORD_STRENGTHS)[number];

export const MIN_PASSWORD_LENGTH = 10;
/** The estimate runs on each keystroke, and its cost grows with the length and with the substitutions it tries. */
const ESTIMATOR_LIMITS = { maxLength: 40, l33tMaxSubstitutions: 8 };

let estimator: ZxcvbnFactory | undefined;

/** `require` defers the decompression of the dictionaries from start-up to the first use. */
function createEstimator(): ZxcvbnFactory {
  const core: typeof import("@zxcvbn-ts/core") = require("@zxcvbn-ts/core");
  const common: typeof import("@zxcvbn-ts/language-common") = require("@zxcvbn-ts/language-common");
  return new core.ZxcvbnFactory({
    ...ESTIMATOR_LIMITS,
    dictionary: { ...common.dictionary, userInputs: ["siteskiff"] },
    graphs: common.adjacencyGraphs,
  });
}

export function estimatePasswordStrength(password: string): PasswordStrength {
  estimator ??= createEstimator();
  return PASSWORD_STRENGTHS[estimator.check(password).score];
}

function isAcceptableStrength(strength: PasswordStrength): boolean {
  return strength === "good" || strength === "strong";
}

export type NewPasswordError = "tooShort" | "tooWeak" | "mismatch";

/** Each message is a NewPasswordError. Whoever obtains the ciphertext can guess offline, so weak passwords fail. */
export const newPasswordSchema = z
  .object({
    password: z.string().check(
      z.minLength(MIN_PASSWORD_LENGTH, "tooShort"),
      z.refine((password) => isAcceptableStrength(estimatePasswordStrength(password)), "tooWeak"),
    ),
    confirmation: z.string(),
  })
  .check(
    z.refine(({ password, confirmation }) => password === confirmation, { error: "mismatch", path: ["confirmation"] }),
  );

export type NewPasswordForm = z.infer<typeof newPasswordSchema>;
