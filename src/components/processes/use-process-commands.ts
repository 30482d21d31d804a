import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import type { NodeProcess } from "@/core/processes/node-process";
import type { ProcessAction } from "@/core/processes/pm2-client";
import { useDialogs } from "@/hooks/use-dialogs";
import { useStores } from "@/hooks/use-stores";
import { playHaptic, showToast } from "@/lib/feedback";
import { openConsole } from "@/lib/server-routes";
import { getProcessTitle } from "./process-title";

/** Each command reports its own failure. */
export interface ProcessCommands {
  runAction(action: ProcessAction, process: NodeProcess): Promise<void>;
  saveProcessList(): Promise<void>;
  openLogs(process: NodeProcess): void;
  /** Opens the Console with `command` in its input line. */
  proposeCommand(command: string): void;
}

export function useProcessCommands(serverId: string): ProcessCommands {
  const { t } = useTranslation();
  const { getProcessMonitor, getConsoleSession } = useStores();
  const { askConfirmation, askChoice, showError } = useDialogs();

  function proposeCommand(command: string): void {
    getConsoleSession(serverId).inputLine.replaceText(command);
    openConsole(serverId);
  }

  async function confirmAction(action: ProcessAction, process: NodeProcess): Promise<boolean> {
    if (action !== "stop" && action !== "delete") return true;
    return askConfirmation({
      title: t(`processes.confirm.${action}.title`, { name: getProcessTitle(process) }),
      message: t(`processes.confirm.${action}.message`),
      confirmLabel: t(`processes.actions.${action}`),
      isDestructive: true,
    });
  }

  async function explainStartup(): Promise<void> {
    const choice = await askChoice({
      title: t("processes.save.startupTitle"),
      message: t("processes.save.startupMessage"),
      choices: [{ value: "console", label: t("processes.openConsole"), variant: "primary" }],
      dismissLabel: t("common.close"),
    });
    if (choice) proposeCommand("pm2 startup");
  }

  return {
    proposeCommand,
    async runAction(action, process) {
      if (!(await confirmAction(action, process))) return;
      await getProcessMonitor(serverId)
        .runAction(action, process)
        .then(() => playHaptic("success"), showError);
    },
    saveProcessList: () =>
      getProcessMonitor(serverId)
        .saveProcessList()
        .then(({ hasStartupService }) => {
          if (hasStartupService) showToast(t("processes.save.done"));
          else void explainStartup();
        }, showError),
    openLogs: ({ id }) =>
      router.push({ pathname: "/servers/[serverId]/process-logs", params: { serverId, processId: id } }),
  };
}
