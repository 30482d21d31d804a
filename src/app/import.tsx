import type { ReactNode } from "react";

export default function ImportRoute(): ReactNode {
  return null;
}
