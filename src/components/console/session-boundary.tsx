import type { ReactNode } from "react";
import { useStore } from "zustand";
import { ConnectionErrorPanel } from "@/components/connection/connection-error-panel";
import type { TerminalSession } from "@/core/console/terminal-session";
import { hasErrorCode } from "@/core/remote/remote-error";
import type { Server } from "@/core/servers/server";
import { useStores } from "@/hooks/use-stores";
import { ReconnectBar } from "./reconnect-bar";
import { useHasSessionEnded } from "./use-has-session-ended";

interface SessionBoundaryProps {
  server: Server;
  terminal: TerminalSession;
  onReconnect(): void;
  /** Shown below `children` until the session ends. */
  controls?: ReactNode;
  children: ReactNode;
}

/** Offers to reconnect an ended session: below its scrollback if it has one, and otherwise in a panel. */
export function SessionBoundary({
  server,
  terminal,
  onReconnect,
  controls,
  children,
}: SessionBoundaryProps): ReactNode {
  const { connections } = useStores();
  const { status, error, hasOutput } = useStore(terminal);
  const hasEnded = useHasSessionEnded(terminal);
  if (status === "failed" && (!hasOutput || hasErrorCode(error, "shell-unavailable"))) {
    return <ConnectionErrorPanel server={server} error={error} onRetry={onReconnect} />;
  }

  function reconnectSession(): void {
    connections.allowRetry(server.id);
    onReconnect();
  }

  return (
    <>
      {children}
      {hasEnded ? <ReconnectBar error={error} onReconnect={reconnectSession} /> : controls}
    </>
  );
}
