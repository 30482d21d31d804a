import Ellipsis from "lucide-react-native/icons/ellipsis";
import Play from "lucide-react-native/icons/play";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import ScrollText from "lucide-react-native/icons/scroll-text";
import Square from "lucide-react-native/icons/square";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActionSheet } from "@/components/ui/action-sheet";
import { Badge } from "@/components/ui/badge";
import { Button, IconButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import type { IconComponent } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { Text } from "@/components/ui/text";
import { useHasLargeText } from "@/components/ui/use-has-large-text";
import { toDisplayText } from "@/core/encoding/lossless-utf8";
import type { NodeProcess, ProcessStatus } from "@/core/processes/node-process";
import type { ProcessAction } from "@/core/processes/pm2-client";
import { useIsCompact } from "@/hooks/use-is-compact";
import type { Tone } from "@/theme/tones";
import { CpuSparkline } from "./cpu-sparkline";
import { NO_VALUE, ProcessMetrics } from "./process-metrics";
import { getProcessTitle } from "./process-title";
import type { ProcessCommands } from "./use-process-commands";

const ACTION_BUTTON_CLASS = "min-w-[26%] grow gap-1.5 px-1.5";

const STATUS_TONES: Record<ProcessStatus, Tone> = {
  online: "success",
  launching: "info",
  waiting: "warning",
  stopping: "warning",
  stopped: "neutral",
  errored: "destructive",
  unknown: "neutral",
};

const ACTION_ICONS: Record<ProcessAction, IconComponent> = {
  start: Play,
  restart: RotateCw,
  reload: RefreshCw,
  stop: Square,
  delete: Trash,
};

interface ProcessCardProps {
  process: NodeProcess;
  cpuSamples?: number[];
  pendingAction?: ProcessAction;
  commands: ProcessCommands;
}

export function ProcessCard({ process, cpuSamples, pendingAction, commands }: ProcessCardProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const name = getProcessTitle(process);
  const isInactive = process.status === "stopped" || process.status === "errored";
  const buttonActions: ProcessAction[] = isInactive ? ["start"] : ["restart", "stop"];
  const menuActions: ProcessAction[] = isInactive ? ["delete"] : ["reload", "delete"];
  const getAccessibilityLabel = (action: string): string => t("processes.actions.label", { action, name });
  const badge = <Badge hasDot tone={STATUS_TONES[process.status]} label={t(`processes.status.${process.status}`)} />;

  return (
    <Card role="group" aria-label={name} className="gap-2.5">
      <View className="-my-2 -mr-2.5 flex-row items-center">
        <Text variant="cardTitle" role="heading" numberOfLines={2} className="my-2 min-w-0 flex-1 pr-2">
          {name}
        </Text>
        {!hasLargeText && badge}
        <IconButton
          variant="ghost"
          icon={Ellipsis}
          label={getAccessibilityLabel(t("common.more"))}
          isBusy={menuActions.some((action) => action === pendingAction)}
          onPress={() => setIsMenuOpen(true)}
        />
      </View>
      {hasLargeText && <View className="flex-row">{badge}</View>}
      <ProcessMetrics process={process} />
      {process.status === "online" && <CpuSparkline samples={cpuSamples ?? [process.cpuPercent]} />}
      <View className="flex-row flex-wrap gap-2">
        {buttonActions.map((action) => (
          <Button
            key={action}
            variant="secondary"
            className={ACTION_BUTTON_CLASS}
            icon={isCompact ? undefined : ACTION_ICONS[action]}
            label={t(`processes.actions.${action}`)}
            accessibilityLabel={getAccessibilityLabel(t(`processes.actions.${action}`))}
            isBusy={pendingAction === action}
            isDisabled={pendingAction !== undefined && pendingAction !== action}
            onPress={() => commands.runAction(action, process)}
          />
        ))}
        <Button
          variant="secondary"
          className={ACTION_BUTTON_CLASS}
          icon={isCompact ? undefined : ScrollText}
          label={t("processes.actions.logs")}
          accessibilityLabel={getAccessibilityLabel(t("processes.actions.logs"))}
          onPress={() => commands.openLogs(process)}
        />
      </View>
      {isMenuOpen && (
        <ActionSheet
          title={name}
          location={toDisplayText(process.scriptPath ?? "")}
          actions={menuActions.map((action) => ({
            label: t(`processes.actions.${action}`),
            icon: ACTION_ICONS[action],
            isDestructive: action === "delete",
            onSelect: () => commands.runAction(action, process),
          }))}
          onClose={() => setIsMenuOpen(false)}
        >
          <ListSection>
            <ListRow label={t("processes.details.id")} value={String(process.id)} />
            <ListRow label={t("processes.details.pid")} value={String(process.pid ?? NO_VALUE)} />
          </ListSection>
        </ActionSheet>
      )}
    </Card>
  );
}
