import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import type { NodeProcess } from "@/core/processes/node-process";
import { useFormatters } from "@/hooks/use-formatters";
import { useIsCompact } from "@/hooks/use-is-compact";
import { cn } from "@/lib/cn";

export const NO_VALUE = "–";
const METRIC_COLUMN_CLASSES = ["min-w-[23%] pr-2", "min-w-[26%] pr-2", "min-w-[30%] pr-2", ""];

export function ProcessMetrics({ process }: { process: NodeProcess }): ReactNode {
  const { t } = useTranslation();
  const { formatBytes, formatDuration, formatNumber } = useFormatters();
  const isCompact = useIsCompact();
  const isOnline = process.status === "online";
  const metrics = [
    {
      label: t("processes.metrics.cpu"),
      value: isOnline && t("processes.metrics.percent", { value: formatNumber(process.cpuPercent) }),
    },
    { label: t("processes.metrics.memory"), value: isOnline && formatBytes(process.memoryBytes) },
    { label: t("processes.metrics.uptime"), value: isOnline && formatDuration(process.uptimeMs) },
    { label: t("processes.metrics.restarts"), value: formatNumber(process.restartCount) },
  ];
  return (
    <View className="flex-row flex-wrap gap-y-2">
      {metrics.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value || NO_VALUE}`}
          className={cn("gap-0.5", isCompact ? "w-1/2 pr-2" : METRIC_COLUMN_CLASSES[index])}
        >
          <Text variant="meta">{label}</Text>
          <Text variant="mono" className="text-[13px] leading-[18px]">
            {value || NO_VALUE}
          </Text>
        </View>
      ))}
    </View>
  );
}
