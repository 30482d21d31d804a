import { type ReactNode, type RefObject, useState } from "react";
import { ConnectionErrorPanel } from "@/components/connection/connection-error-panel";
import { Screen } from "@/components/ui/screen";
import { resolveInitialPath } from "@/core/servers/initial-path";
import { formatServerAddress, type Server } from "@/core/servers/server";
import { useAsyncValue } from "@/hooks/use-async-value";
import { useStores } from "@/hooks/use-stores";
import { BrowserHeader } from "./browser-header";
import { DirectoryView } from "./directory-view";
import { EntryListSkeleton } from "./entry-list-skeleton";
import { useOnRefocus } from "./use-on-refocus";

function createHistoryEntry(path: string): { path: string; scrollOffsetRef: RefObject<number> } {
  return { path, scrollOffsetRef: { current: 0 } };
}

function DirectoryNavigator({ server, initialPath }: { server: Server; initialPath: string }): ReactNode {
  const [history, setHistory] = useState([createHistoryEntry(initialPath)]);
  const { path, scrollOffsetRef } = history[history.length - 1];

  function openDirectory(nextPath: string): void {
    const index = history.findIndex((entry) => entry.path === nextPath);
    setHistory(index === -1 ? [...history, createHistoryEntry(nextPath)] : history.slice(0, index + 1));
  }

  return (
    <DirectoryView
      key={path}
      server={server}
      path={path}
      scrollOffsetRef={scrollOffsetRef}
      onOpenDirectory={openDirectory}
      onBack={history.length > 1 ? () => setHistory(history.slice(0, -1)) : undefined}
    />
  );
}

/** Connects and finds the first directory. It starts over when an edit points the server somewhere else. */
export function BrowserScreen({ server }: { server: Server }): ReactNode {
  const { connections } = useStores();
  const locationKey = `${server.protocol}://${formatServerAddress(server)}/${server.initialPath}`;
  const {
    value: initialPath,
    error,
    reload,
  } = useAsyncValue(locationKey, () => {
    connections.allowRetry(server.id);
    return connections.runIdempotent(server.id, (client) => resolveInitialPath(client, server.initialPath));
  });
  const [attemptedVersion, setAttemptedVersion] = useState(server.updatedAt);
  useOnRefocus(() => {
    if (error && attemptedVersion !== server.updatedAt) reload();
    setAttemptedVersion(server.updatedAt);
  });

  if (initialPath) return <DirectoryNavigator server={server} initialPath={initialPath} />;
  return (
    <Screen>
      <BrowserHeader server={server} />
      {error ? <ConnectionErrorPanel server={server} error={error} onRetry={reload} /> : <EntryListSkeleton />}
    </Screen>
  );
}
