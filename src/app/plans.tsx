import type { ReactNode } from "react";
import { PlansScreen } from "@/components/plans/plans-screen";

export default function PlansRoute(): ReactNode {
  return <PlansScreen />;
}
