import { type ReactNode, useRef, useState } from "react";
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

function DirectoryNavigator({ server, initialPath }: { server: Server; initialPath: string }): ReactNode {
  const [history, setHistory] = useState([{ path: initialPath, scrollOffset: 0 }]);
  const { path, scrollOffset } = history[history.length - 1];
  const currentScrollOffsetRef = useRef(0);
  const [viewKey, setViewKey] = useState(0);

  function recordScrollOffset(offset: number): void {
    currentScrollOffsetRef.current = offset;
  }

  function openDirectory(nextPath: string): void {
    if (nextPath === path) return;
    const index = history.findIndex((entry) => entry.path === nextPath);
    if (index === -1) {
      const currentEntry = { path, scrollOffset: currentScrollOffsetRef.current };
      setHistory([...history.slice(0, -1), currentEntry, { path: nextPath, scrollOffset: 0 }]);
    } else {
      setHistory(history.slice(0, index + 1));
    }
    // Only a new view applies a scroll offset. Between two unscrolled directories it stays mounted and recycles its rows.
    const nextScrollOffset = index === -1 ? 0 : history[index].scrollOffset;
    if (currentScrollOffsetRef.current > 0 || nextScrollOffset > 0) setViewKey(viewKey + 1);
    recordScrollOffset(0);
  }

  return (
    <DirectoryView
      key={viewKey}
      server={server}
      path={path}
      initialScrollOffset={scrollOffset}
      onScrollOffsetChange={recordScrollOffset}
      onOpenDirectory={openDirectory}
      onBack={history.length > 1 ? () => openDirectory(history[history.length - 2].path) : undefined}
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
