import type { ReactNode } from "react";

export function TransferSummary(_props: { serverId: string }): ReactNode {
  return null;
}
