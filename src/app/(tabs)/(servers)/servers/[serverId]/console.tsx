import type { ReactNode } from "react";

export default function ConsoleRoute(): ReactNode {
  return null;
}
