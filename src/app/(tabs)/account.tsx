import type { ReactNode } from "react";

export default function AccountRoute(): ReactNode {
  return null;
}
