import type { ReactNode } from "react";
import { TransfersScreen } from "@/components/transfers/transfers-screen";

export default function TransfersRoute(): ReactNode {
  return <TransfersScreen />;
}
