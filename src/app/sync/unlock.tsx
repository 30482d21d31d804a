import type { ReactNode } from "react";
import { UnlockScreen } from "@/components/sync/unlock-screen";

export default function UnlockRoute(): ReactNode {
  return <UnlockScreen />;
}
