import type { ReactNode } from "react";

export function TransferCountBadge(): ReactNode {
  return null;
}
