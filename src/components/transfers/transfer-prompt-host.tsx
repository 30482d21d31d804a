import type { ReactNode } from "react";

export function TransferPromptHost(): ReactNode {
  return null;
}
