import { useLocalSearchParams } from "expo-router";
import type { ComponentType, ReactNode } from "react";
import { RouteServer } from "@/components/servers/route-server";
import { toAbsolutePath } from "@/core/remote/remote-path";
import type { Server } from "@/core/servers/server";
import { decodePathParameter } from "@/lib/path-parameter";

export interface ShellScreenProps {
  server: Server;
  /** The absolute directory that the Browser showed. */
  directory?: string;
}

/** Renders `screen` with the route's server and its optional `directory` parameter. */
export function ShellRoute({ screen: ShellScreen }: { screen: ComponentType<ShellScreenProps> }): ReactNode {
  const { directory: parameter } = useLocalSearchParams<{ directory?: string }>();
  const directory = parameter ? toAbsolutePath("/", decodePathParameter(parameter)) : undefined;
  return <RouteServer>{(server) => <ShellScreen key={server.id} server={server} directory={directory} />}</RouteServer>;
}
