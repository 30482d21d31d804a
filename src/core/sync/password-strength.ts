import { ZxcvbnFactory } from "@zxcvbn-ts/core";
import * as z from "zod/mini";

/** Indexed by zxcvbn's score. "good" takes at least 10^8 guesses, and "strong" 10^10. */
export const PASSWORD_STRENGTHS = ["veryWeak", "weak", "fair", "good", "strong"] as const;
export type PasswordStrength = (typeof PASSWORD_STRENGTHS)[number];

export const MIN_PASSWORD_LENGTH = 10;
/** The estimate runs on each keystroke, and its cost grows with the length and with the substitutions it tries. */
const ESTIMATOR_LIMITS = { maxLength: 40, l33tMaxSubstitutions: 8 };

export type EstimateStrength = (password: string) => PasswordStrength;

let cachedEstimator: EstimateStrength | undefined;

/** `dictionaryJson` is the output of scripts/build-password-dictionary.js. */
function createStrengthEstimator(dictionaryJson: string): EstimateStrength {
  const common: typeof import("@zxcvbn-ts/language-common") = JSON.parse(dictionaryJson);
  const estimator = new ZxcvbnFactory({
    ...ESTIMATOR_LIMITS,
    dictionary: { ...common.dictionary, userInputs: ["siteskiff"] },
    graphs: common.adjacencyGraphs,
  });
  return (password) => PASSWORD_STRENGTHS[estimator.check(password).score];
}

export async function loadStrengthEstimator(
  readBundledFile: (fileName: "password-dictionary.db") => Promise<string>,
): Promise<EstimateStrength> {
  cachedEstimator ??= createStrengthEstimator(await readBundledFile("password-dictionary.db"));
  return cachedEstimator;
}

function isAcceptableStrength(strength: PasswordStrength | undefined): boolean {
  return strength === "good" || strength === "strong";
}

export type NewPasswordError = "tooShort" | "tooWeak" | "mismatch";

export interface NewPasswordForm {
  password: string;
  confirmation: string;
}

/**
 * Each message is a NewPasswordError. Whoever obtains the ciphertext can guess offline, so weak passwords fail, and
 * all do without `estimateStrength`.
 */
export function createNewPasswordSchema(
  estimateStrength: EstimateStrength | undefined,
): z.ZodMiniType<NewPasswordForm, NewPasswordForm> {
  return z
    .object({
      password: z.string().check(
        z.minLength(MIN_PASSWORD_LENGTH, "tooShort"),
        z.refine((password) => isAcceptableStrength(estimateStrength?.(password)), "tooWeak"),
      ),
      confirmation: z.string(),
    })
    .check(
      z.refine(({ password, confirmation }) => password === confirmation, {
        error: "mismatch",
        path: ["confirmation"],
      }),
    );
}
