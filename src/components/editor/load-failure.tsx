import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { ConnectionErrorPanel } from "@/components/connection/connection-error-panel";
import { Button } from "@/components/ui/button";
import type { EditorSession } from "@/core/editor/editor-session";
import type { Server } from "@/core/servers/server";
import { useAsyncAction } from "@/hooks/use-async-action";
import type { EditorCommands } from "./use-editor-commands";

interface LoadFailureProps {
  server: Server;
  session: EditorSession;
  commands: EditorCommands;
}

/** Says why the file did not load, and offers sudo for another user's file. */
export function LoadFailure({ server, session, commands }: LoadFailureProps): ReactNode {
  const { t } = useTranslation();
  const { loadError, permission } = useStore(session);
  const sudoAction = useAsyncAction(commands.enableSudo);
  return (
    <ConnectionErrorPanel server={server} error={loadError} onRetry={session.open}>
      {permission === "requires-sudo" && (
        <Button
          variant="secondary"
          icon={ShieldCheck}
          label={t("editor.sudo.open")}
          isBusy={sudoAction.isPending}
          onPress={sudoAction.run}
        />
      )}
    </ConnectionErrorPanel>
  );
}
