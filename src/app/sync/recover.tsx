import type { ReactNode } from "react";
import { RecoverScreen } from "@/components/sync/change-password-screen";

export default function RecoverRoute(): ReactNode {
  return <RecoverScreen />;
}
