import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { ServerPanes } from "@/components/servers/server-panes";

export const unstable_settings = { anchor: "index" };

export default function ServersLayout(): ReactNode {
  return (
    <ServerPanes>
      <Stack screenOptions={{ headerShown: false }} />
    </ServerPanes>
  );
}
