import { router } from "expo-router";
import Activity from "lucide-react-native/icons/activity";
import PackageSearch from "lucide-react-native/icons/package-search";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { ConnectionErrorBanner } from "@/components/connection/connection-error-banner";
import { ConnectionErrorPanel } from "@/components/connection/connection-error-panel";
import type { ShellScreenProps } from "@/components/console/shell-route";
import { Button, IconButton } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { StatePanel } from "@/components/ui/state-panel";
import { Pm2NotFoundError } from "@/core/processes/pm2-client";
import { isPermanentFailure } from "@/core/processes/process-monitor";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useStores } from "@/hooks/use-stores";
import { encodePathParameter } from "@/lib/path-parameter";
import { ProcessList } from "./process-list";
import { ProcessListSkeleton } from "./process-list-skeleton";
import { useIsVisible } from "./use-is-visible";
import { useProcessCommands } from "./use-process-commands";

const SUMMARY_STATUSES = ["online", "stopped", "errored"] as const;
const INSTALL_COMMAND = "npm install --global pm2";

export function ProcessesScreen({ server, directory }: ShellScreenProps): ReactNode {
  const { t } = useTranslation();
  const { connections, getProcessMonitor } = useStores();
  const [monitor] = useState(() => getProcessMonitor(server.id));
  const { processes: lastProcesses, error } = useStore(monitor);
  const processes = isPermanentFailure(error) ? undefined : lastProcesses;
  const commands = useProcessCommands(server.id);
  const isVisible = useIsVisible();
  const retryAction = useAsyncAction(() => {
    connections.allowRetry(server.id);
    return monitor.refresh();
  });

  useEffect(() => connections.allowRetry(server.id), [connections, server.id]);
  useEffect(() => (isVisible ? monitor.startPolling() : undefined), [monitor, isVisible]);

  function openStartForm(): void {
    router.push({
      pathname: "/servers/[serverId]/start-process",
      params: { serverId: server.id, directory: directory && encodePathParameter(directory) },
    });
  }

  function renderContent(): ReactNode {
    if (processes?.length) return <ProcessList monitor={monitor} commands={commands} />;
    if (processes) {
      return (
        <StatePanel icon={Activity} title={t("processes.empty.title")} message={t("processes.empty.message")}>
          <Button label={t("processes.start.title")} onPress={openStartForm} />
        </StatePanel>
      );
    }
    if (error === undefined || retryAction.isPending) return <ProcessListSkeleton />;
    if (!(error instanceof Pm2NotFoundError))
      return <ConnectionErrorPanel server={server} error={error} onRetry={retryAction.run} />;
    return (
      <StatePanel
        icon={PackageSearch}
        tone="warning"
        title={t("processes.notFound.title")}
        message={t("processes.notFound.message")}
      >
        <Button label={t("processes.openConsole")} onPress={() => commands.proposeCommand(INSTALL_COMMAND)} />
        <Button variant="secondary" label={t("common.retry")} onPress={retryAction.run} />
      </StatePanel>
    );
  }

  const summary = SUMMARY_STATUSES.flatMap((status) => {
    const count = processes?.filter((process) => process.status === status).length;
    return count ? [t(`processes.summary.${status}`, { count })] : [];
  });

  return (
    <Screen>
      <ScreenHeader
        title={t("processes.title")}
        subtitle={summary.join(" · ") || server.name}
        navigation="back"
        actions={
          Boolean(processes?.length) && (
            <IconButton variant="primary" icon={Plus} label={t("processes.start.title")} onPress={openStartForm} />
          )
        }
      />
      {processes && error !== undefined && (
        <ConnectionErrorBanner serverId={server.id} error={error} onRetry={retryAction.run} className="mx-5 mb-2" />
      )}
      {renderContent()}
    </Screen>
  );
}
