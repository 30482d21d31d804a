import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Checkbox } from "@/components/ui/checkbox";
import { Dialog } from "@/components/ui/dialog";
import { ListSection } from "@/components/ui/list-section";
import { Text } from "@/components/ui/text";
import { toDisplayText } from "@/core/encoding/lossless-utf8";
import { getBaseName, getParentPath } from "@/core/remote/remote-path";
import type { ConflictAnswer, ConflictChoice, ConflictRequest, ConflictSide } from "@/core/transfers/transfer-queue";
import { useFormatters } from "@/hooks/use-formatters";
import { useServerName } from "./use-job-description";

/** Servers report whole seconds. */
const TIME_RESOLUTION_MS = 1000;

function isNewer(side: ConflictSide, otherSide: ConflictSide): boolean {
  if (side.modifiedAt === undefined || otherSide.modifiedAt === undefined) return false;
  return side.modifiedAt - otherSide.modifiedAt >= TIME_RESOLUTION_MS;
}

function SideRow({
  label,
  side,
  otherSide,
}: {
  label: string;
  side: ConflictSide;
  otherSide: ConflictSide;
}): ReactNode {
  const { t } = useTranslation();
  const { formatBytes, formatDateTime } = useFormatters();
  const size = side.isDirectory ? t("transfers.conflict.directory") : formatBytes(side.size);
  return (
    <View accessible className="gap-0.5 px-3.5 py-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text className="max-w-full">{label}</Text>
        {isNewer(side, otherSide) && <Badge tone="info" label={t("transfers.conflict.newer")} />}
      </View>
      <Text variant="meta">
        {side.modifiedAt === undefined ? size : `${size} · ${formatDateTime(side.modifiedAt)}`}
      </Text>
    </View>
  );
}

interface ConflictDialogProps {
  request: ConflictRequest;
  onAnswer(answer: ConflictAnswer): void;
}

export function ConflictDialog({ request, onAnswer }: ConflictDialogProps): ReactNode {
  const { t } = useTranslation();
  const { remotePath, existing, incoming, canReplace, remainingCount } = request;
  const serverName = useServerName(request.serverId);
  const [appliesToAll, setAppliesToAll] = useState(false);
  const choices: ConflictChoice[] = canReplace ? ["replace", "keep-both", "skip"] : ["keep-both", "skip"];

  return (
    <Dialog
      title={t("transfers.conflict.title", { name: toDisplayText(getBaseName(remotePath)) })}
      message={serverName}
      location={toDisplayText(getParentPath(remotePath))}
      onClose={() => onAnswer({ choice: "skip", appliesToAll: false })}
    >
      <ListSection>
        <SideRow label={t("transfers.conflict.existing")} side={existing} otherSide={incoming} />
        <SideRow label={t("transfers.conflict.incoming")} side={incoming} otherSide={existing} />
      </ListSection>
      {!canReplace && <Text variant="subtitle">{t("transfers.conflict.typeMismatchHint")}</Text>}
      {canReplace && incoming.isDirectory && <Text variant="subtitle">{t("transfers.conflict.mergeHint")}</Text>}
      <View className="gap-2">
        {remainingCount > 0 && (
          <Checkbox
            label={t("transfers.conflict.applyToAll")}
            isChecked={appliesToAll}
            onChange={setAppliesToAll}
            className="-mt-2"
          />
        )}
        {choices.map((choice, index) => (
          <Button
            key={choice}
            variant={index === 0 ? "primary" : "secondary"}
            label={t(`transfers.conflict.${choice}`)}
            onPress={() => onAnswer({ choice, appliesToAll })}
          />
        ))}
      </View>
    </Dialog>
  );
}
