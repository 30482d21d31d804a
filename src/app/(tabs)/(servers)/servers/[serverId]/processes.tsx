import type { ReactNode } from "react";

export default function ProcessesRoute(): ReactNode {
  return null;
}
