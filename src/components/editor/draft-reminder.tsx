import { useSegments } from "expo-router";
import FilePen from "lucide-react-native/icons/file-pen";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { toDisplayText } from "@/core/encoding/lossless-utf8";
import { getBaseName } from "@/core/remote/remote-path";
import { useFormatters } from "@/hooks/use-formatters";
import { useServer } from "@/hooks/use-server";
import { useStores } from "@/hooks/use-stores";
import { openEditor } from "@/lib/server-routes";

/** Leads from the server list to the newest draft. It hides beside an open server, which can be editing that file. */
export function DraftReminder(): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const segments: string[] = useSegments();
  const entry = useStore(useStores().drafts, (entries) => entries.at(-1));
  const server = useServer(entry?.serverId);
  if (!entry || !server || segments.includes("[serverId]")) return null;

  return (
    <View className="mx-5 mb-2">
      <ListSection>
        <ListRow
          icon={FilePen}
          label={t("editor.draft.reminder", { name: toDisplayText(getBaseName(entry.path)) })}
          description={`${server.name} · ${formatDateTime(entry.updatedAt)}`}
          onPress={() => openEditor(server.id, entry.path)}
        />
      </ListSection>
    </View>
  );
}
