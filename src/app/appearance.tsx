import type { ReactNode } from "react";
import { AppearanceScreen } from "@/components/account/appearance-screen";

export default function AppearanceRoute(): ReactNode {
  return <AppearanceScreen />;
}
