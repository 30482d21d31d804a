import type { ReactNode } from "react";
import { RecoverScreen } from "@/components/sync/recover-screen";

export default function RecoverRoute(): ReactNode {
  return <RecoverScreen />;
}
