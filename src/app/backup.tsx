import type { ReactNode } from "react";
import { BackupScreen } from "@/components/backup/backup-screen";

export default function BackupRoute(): ReactNode {
  return <BackupScreen />;
}
