import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { EditorScreen } from "@/components/editor/editor-screen";
import { RouteServer } from "@/components/servers/route-server";
import { decodePathParameter } from "@/lib/path-parameter";

export default function EditorRoute(): ReactNode {
  const { file = "" } = useLocalSearchParams<{ file?: string }>();
  return (
    <RouteServer>
      {(server) => <EditorScreen key={`${server.id}:${file}`} server={server} path={decodePathParameter(file)} />}
    </RouteServer>
  );
}
