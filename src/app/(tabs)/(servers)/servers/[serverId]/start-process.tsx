import type { ReactNode } from "react";
import { ShellRoute } from "@/components/console/shell-route";
import { StartProcessScreen } from "@/components/processes/start-process-screen";

export default function StartProcessRoute(): ReactNode {
  return <ShellRoute screen={StartProcessScreen} />;
}
