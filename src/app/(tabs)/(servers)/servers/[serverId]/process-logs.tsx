import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ProcessLogsScreen } from "@/components/processes/process-logs-screen";
import { RouteServer } from "@/components/servers/route-server";

export default function ProcessLogsRoute(): ReactNode {
  const { processId } = useLocalSearchParams<{ processId: string }>();
  return (
    <RouteServer>
      {(server) => <ProcessLogsScreen server={server} processId={Math.abs(Number(processId))} />}
    </RouteServer>
  );
}
