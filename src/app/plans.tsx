import type { ReactNode } from "react";

export default function PlansRoute(): ReactNode {
  return null;
}
