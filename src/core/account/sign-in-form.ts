import * as z from "zod/mini";

export const CODE_LENGTH = 6;
export const RESEND_DELAY_MS = 30_000;
const MAX_EMAIL_LENGTH = 254;

export const emailFormSchema = z.object({
  email: z.pipe(z.string().check(z.trim(), z.toLowerCase()), z.email().check(z.maxLength(MAX_EMAIL_LENGTH))),
});

/** Finds the code in pasted text such as "123 456" or "Your code is 123456.". Returns "" if there is none. */
export function extractCode(text: string): string {
  const match = /(?:^|\D)(\d{3})[\s-]?(\d{3})(?!\d)/.exec(text.normalize("NFKC"));
  return match ? match[1] + match[2] : "";
}
