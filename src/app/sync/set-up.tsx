import type { ReactNode } from "react";
import { SetUpScreen } from "@/components/sync/set-up-screen";

export default function SetUpRoute(): ReactNode {
  return <SetUpScreen replacesExisting={false} />;
}
