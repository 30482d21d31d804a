import type { ReactNode } from "react";

export default function TransfersRoute(): ReactNode {
  return null;
}
