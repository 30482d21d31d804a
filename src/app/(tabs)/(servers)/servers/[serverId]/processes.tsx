import type { ReactNode } from "react";
import { ShellRoute } from "@/components/console/shell-route";
import { ProcessesScreen } from "@/components/processes/processes-screen";

export default function ProcessesRoute(): ReactNode {
  return <ShellRoute screen={ProcessesScreen} />;
}
