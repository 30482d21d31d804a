import Ban from "lucide-react-native/icons/ban";
import Check from "lucide-react-native/icons/check";
import KeyRound from "lucide-react-native/icons/key-round";
import Lock from "lucide-react-native/icons/lock";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PROTOCOL_BADGES } from "@/components/servers/protocol-badges";
import { Badge } from "@/components/ui/badge";
import { IconTile } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useHasLargeText } from "@/components/ui/use-has-large-text";
import type { ImportedServer } from "@/core/import/site-servers";
import { hasLoginSecret } from "@/core/servers/login-options";
import { formatServerAddress } from "@/core/servers/server";
import { cn } from "@/lib/cn";
import type { EntryRow } from "./preview-rows";

const SECTION_TILES = {
  added: { icon: Plus, tone: "success" },
  locked: { icon: Lock, tone: "warning" },
  completed: { icon: KeyRound, tone: "success" },
  existing: { icon: Check, tone: "neutral" },
  skipped: { icon: Ban, tone: "neutral" },
} as const;

function ServerDetails({ server, isNew }: { server: ImportedServer; isNew: boolean }): ReactNode {
  const { t } = useTranslation();
  const { settings, credential } = server;
  return (
    <>
      <Text variant="mono" numberOfLines={1} className="text-muted-foreground">
        {formatServerAddress(settings)}
      </Text>
      {isNew && !hasLoginSecret(settings, credential) && (
        <Text variant="meta">{t(`import.preview.asksFor.${settings.authMethod}`)}</Text>
      )}
    </>
  );
}

export function PreviewEntry({ section, entry, isFirst, isLast }: EntryRow): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const isSkipped = "skipped" in entry;
  const { name, group } = isSkipped ? entry : entry.settings;
  return (
    <View
      accessible
      className={cn(
        "flex-row items-center gap-3 border-x border-t border-border bg-card px-3.5 py-2.5",
        isFirst && "rounded-t-xl",
        isLast && "rounded-b-xl border-b",
      )}
    >
      <IconTile size="small" {...SECTION_TILES[section]} />
      <View className="flex-1 gap-0.5">
        <View className={hasLargeText ? "items-start gap-1" : "flex-row items-center justify-between gap-2"}>
          <Text variant="label" numberOfLines={1} className="max-w-full shrink">
            {name}
            {group ? <Text variant="meta">{` · ${group}`}</Text> : null}
          </Text>
          {!isSkipped && <Badge {...PROTOCOL_BADGES[entry.settings.protocol]} />}
        </View>
        {isSkipped ? (
          <Text variant="meta">{t(`import.reasons.${entry.reason}`)}</Text>
        ) : (
          <ServerDetails server={entry} isNew={section === "added" || section === "locked"} />
        )}
      </View>
    </View>
  );
}
