import FolderOpen from "lucide-react-native/icons/folder-open";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl } from "react-native";
import { ConnectionErrorBanner } from "@/components/connection/connection-error-banner";
import { ConnectionErrorPanel } from "@/components/connection/connection-error-panel";
import { Button } from "@/components/ui/button";
import { ScreenList } from "@/components/ui/screen-list";
import { StatePanel } from "@/components/ui/state-panel";
import type { BrowserEntry } from "@/core/browser/browser-entry";
import { isNetworkError } from "@/core/remote/remote-error";
import type { Server } from "@/core/servers/server";
import { useSettings } from "@/hooks/use-settings";
import { useTheme } from "@/theme/theme";
import { EntryListSkeleton } from "./entry-list-skeleton";
import type { VisibleListing } from "./use-listing";

/** More rows are sorted this far before the end, so that a fling does not stop there. */
const PRESORTED_SCREEN_COUNT = 10;

interface EntryListProps {
  server: Server;
  listing: VisibleListing;
  initialScrollOffset: number;
  onScrollOffsetChange(offset: number): void;
  renderEntry(entry: BrowserEntry): ReactElement;
  onClearQuery(): void;
  onCreateDirectory(): void;
}

/** A directory's rows, or its loading, failed, empty or filtered-out state. */
export function EntryList({
  server,
  listing,
  initialScrollOffset,
  onScrollOffsetChange,
  renderEntry,
  onClearQuery,
  onCreateDirectory,
}: EntryListProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [, changeSettings] = useSettings();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { entries, sortedEntries, sortMoreEntries, error, refresh } = listing;

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await refresh();
    setIsRefreshing(false);
  }

  function showAllEntries(): void {
    onClearQuery();
    changeSettings({ showsHiddenFiles: true });
  }

  // Cached entries stay visible while the network is down, but not once the server has refused the directory.
  if (error && !(entries && isNetworkError(error)))
    return <ConnectionErrorPanel server={server} error={error} onRetry={refresh} />;
  if (!entries) return <EntryListSkeleton />;

  return (
    <>
      {error ? (
        <ConnectionErrorBanner serverId={server.id} error={error} onRetry={refresh} className="mx-5 my-3" />
      ) : null}
      {entries.length === 0 && (
        <StatePanel icon={FolderOpen} title={t("browser.empty.title")} message={t("browser.empty.message")}>
          <Button variant="secondary" label={t("browser.actions.newDirectory")} onPress={onCreateDirectory} />
        </StatePanel>
      )}
      {entries.length > 0 && sortedEntries.length === 0 && (
        <StatePanel
          icon={SearchX}
          tone="neutral"
          title={t("browser.noMatches.title")}
          message={t("browser.noMatches.message")}
        >
          <Button variant="secondary" label={t("browser.noMatches.action")} onPress={showAllEntries} />
        </StatePanel>
      )}
      {sortedEntries.length > 0 && (
        <ScreenList
          orderKey={listing.orderKey}
          initialScrollOffset={initialScrollOffset}
          onScrollOffsetChange={onScrollOffsetChange}
          data={sortedEntries}
          onEndReached={sortMoreEntries}
          onEndReachedThreshold={PRESORTED_SCREEN_COUNT}
          renderItem={({ item }) => renderEntry(item)}
          keyExtractor={(entry) => entry.path}
          refreshControl={
            <RefreshControl
              refreshing={isRefreshing}
              onRefresh={handleRefresh}
              tintColor={colors.primary}
              colors={[colors.primary]}
              progressBackgroundColor={colors.card}
            />
          }
        />
      )}
    </>
  );
}
