import type { ReactNode } from "react";
import { NoServerSelected } from "@/components/servers/no-server-selected";
import { ServersScreen } from "@/components/servers/servers-screen";
import { useIsTwoPane } from "@/hooks/use-is-two-pane";

export default function ServersRoute(): ReactNode {
  return useIsTwoPane() ? <NoServerSelected /> : <ServersScreen />;
}
