import type { ReactNode } from "react";

export function LoginPromptHost(): ReactNode {
  return null;
}
