import type { ReactNode } from "react";
import { ConsoleScreen } from "@/components/console/console-screen";
import { ShellRoute } from "@/components/console/shell-route";

export default function ConsoleRoute(): ReactNode {
  return <ShellRoute screen={ConsoleScreen} />;
}
