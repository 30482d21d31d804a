import type { ReactNode } from "react";

export default function BackupRoute(): ReactNode {
  return null;
}
