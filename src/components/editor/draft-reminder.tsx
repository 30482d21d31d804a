import { useSegments } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import FilePen from "lucide-react-native/icons/file-pen";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useStore } from "zustand";
import { CARD_CLASS } from "@/components/ui/card";
import { Icon, IconTile } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { toDisplayText } from "@/core/encoding/lossless-utf8";
import { getBaseName } from "@/core/remote/remote-path";
import { useFormatters } from "@/hooks/use-formatters";
import { useServer } from "@/hooks/use-server";
import { useStores } from "@/hooks/use-stores";
import { cn } from "@/lib/cn";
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
    <Pressable
      role="button"
      onPress={() => openEditor(server.id, entry.path)}
      className={cn(CARD_CLASS, "mx-5 mb-2 flex-row items-center gap-3 py-2.5 active:bg-muted")}
    >
      <IconTile icon={FilePen} size="small" tone="warning" />
      <View className="flex-1 gap-0.5">
        <Text numberOfLines={2} className="text-left">
          {t("editor.draft.reminder", { name: toDisplayText(getBaseName(entry.path)) })}
        </Text>
        <Text variant="meta" numberOfLines={1} className="text-left">
          {`${server.name} · ${formatDateTime(entry.updatedAt)}`}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="muted-foreground" />
    </Pressable>
  );
}
