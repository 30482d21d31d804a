import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { SessionBoundary } from "@/components/console/session-boundary";
import { SessionStatusLine } from "@/components/console/session-status-line";
import { TerminalMenu } from "@/components/console/terminal-menu";
import { TerminalView } from "@/components/console/terminal-view";
import { KeyboardScreen } from "@/components/ui/keyboard-screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { createTerminalSession } from "@/core/console/terminal-session";
import { getPm2Client, LOG_STREAMS, type LogStream } from "@/core/processes/pm2-client";
import { getShell } from "@/core/remote/run-script";
import type { Server } from "@/core/servers/server";
import { useStores } from "@/hooks/use-stores";
import { getProcessTitle } from "./process-title";
import { useIsVisible } from "./use-is-visible";

/** Streams the logs of one process into a read-only terminal, while the screen is visible. */
export function ProcessLogsScreen({ server, processId }: { server: Server; processId: number }): ReactNode {
  const { t } = useTranslation();
  const { connections, getProcessMonitor } = useStores();
  const process = useStore(getProcessMonitor(server.id), ({ processes }) =>
    processes?.find(({ id }) => id === processId),
  );
  const [terminal] = useState(createTerminalSession);
  const [stream, setStream] = useState<LogStream>("all");
  const isVisible = useIsVisible();

  function followLogs(logStream: LogStream): void {
    terminal.start(async ({ runOnTerminal }) => {
      const client = await connections.getVerifiedClient(server.id);
      await runOnTerminal(getShell(client), (await getPm2Client(client)).getLogsCommand(processId, logStream));
    });
  }

  const handleVisible = useEffectEvent(followLogs);
  useEffect(() => {
    if (!isVisible) return;
    handleVisible(stream);
    return terminal.stop;
  }, [terminal, isVisible, stream]);

  return (
    <KeyboardScreen>
      <ScreenHeader
        title={t("processes.actions.logs")}
        subtitle={
          <SessionStatusLine
            terminal={terminal}
            connectedLabel={t("processes.logs.live")}
            detail={process ? getProcessTitle(process) : server.name}
          />
        }
        navigation="back"
        actions={<TerminalMenu title={t("processes.actions.logs")} terminal={terminal} />}
      />
      <View className="px-5 pb-3">
        <SegmentedControl<LogStream>
          label={t("processes.logs.filter")}
          value={stream}
          options={LOG_STREAMS.map((value) => ({ value, label: t(`processes.logs.streams.${value}`) }))}
          onChange={setStream}
        />
      </View>
      <SessionBoundary server={server} terminal={terminal} onReconnect={() => followLogs(stream)}>
        <TerminalView terminal={terminal} onEvent={terminal.handleEvent} />
      </SessionBoundary>
    </KeyboardScreen>
  );
}
