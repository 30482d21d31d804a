import type { ReactNode } from "react";
import { NoServerSelected } from "@/components/servers/server-panes";
import { ServersScreen } from "@/components/servers/servers-screen";
import { useIsTwoPane } from "@/hooks/use-is-two-pane";

export default function ServersRoute(): ReactNode {
  return useIsTwoPane() ? <NoServerSelected /> : <ServersScreen />;
}
