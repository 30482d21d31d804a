import Save from "lucide-react-native/icons/save";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, FlatList, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import type { ProcessMonitor } from "@/core/processes/process-monitor";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useTheme } from "@/theme/theme";
import { ProcessCard } from "./process-card";
import type { ProcessCommands } from "./use-process-commands";

export function ProcessList({ monitor, commands }: { monitor: ProcessMonitor; commands: ProcessCommands }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { processes, cpuSamples, pendingActions } = useStore(monitor);
  const refreshAction = useAsyncAction(monitor.refresh);
  const saveAction = useAsyncAction(commands.saveProcessList);
  return (
    <FlatList
      data={processes}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item }) => (
        <ProcessCard
          process={item}
          cpuSamples={cpuSamples[item.id]}
          pendingAction={pendingActions[item.id]}
          commands={commands}
        />
      )}
      refreshing={refreshAction.isPending}
      onRefresh={refreshAction.run}
      initialNumToRender={5}
      windowSize={3}
      contentContainerClassName="gap-2 px-5 pb-4"
      ListFooterComponent={
        <View className="pt-2" style={{ paddingBottom: bottom }}>
          <ListSection>
            <ListRow
              icon={Save}
              label={t("processes.save.action")}
              description={t("processes.save.description")}
              accessory={saveAction.isPending ? <ActivityIndicator aria-hidden color={colors.primary} /> : null}
              onPress={saveAction.run}
            />
          </ListSection>
        </View>
      }
    />
  );
}
