import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ServerEditorScreen } from "@/components/server-editor/server-editor-screen";

export default function ServerEditorRoute(): ReactNode {
  const { editedServerId, copiedServerId } = useLocalSearchParams<{
    editedServerId?: string;
    copiedServerId?: string;
  }>();
  return <ServerEditorScreen editedServerId={editedServerId} copiedServerId={copiedServerId} />;
}
