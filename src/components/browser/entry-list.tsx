import FolderOpen from "lucide-react-native/icons/folder-open";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl, View } from "react-native";
import { ConnectionErrorBanner } from "@/components/connection/connection-error-banner";
import { ConnectionErrorPanel } from "@/components/connection/connection-error-panel";
import { Button } from "@/components/ui/button";
import { KeepMounted } from "@/components/ui/keep-mounted";
import { ScreenList } from "@/components/ui/screen-list";
import { StatePanel } from "@/components/ui/state-panel";
import type { BrowserEntry } from "@/core/browser/browser-entry";
import { isNetworkError } from "@/core/remote/remote-error";
import type { Server } from "@/core/servers/server";
import { useKeyedState } from "@/hooks/use-keyed-state";
import { useSettings } from "@/hooks/use-settings";
import { useTheme } from "@/theme/theme";
import { DeferredRow } from "./deferred-row";
import { EntryListSkeleton } from "./entry-list-skeleton";
import type { VisibleListing } from "./use-listing";
import { useSpareEntries } from "./use-spare-entries";

/** More rows are sorted this far before the end, so that a fling does not stop there. */
const PRESORTED_SCREEN_COUNT = 10;

interface EntryListProps {
  server: Server;
  path: string;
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
  path,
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
  const [isRefreshing, setIsRefreshing] = useKeyedState(path, false);
  const spareEntries = useSpareEntries();
  const { entries, sortedEntries, orderKey, isSettled, sortMoreEntries, error, refresh } = listing;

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
  const hasErrorBanner = entries !== undefined && isNetworkError(error);

  function renderPanel(): ReactElement | undefined {
    if (error && !hasErrorBanner) return <ConnectionErrorPanel server={server} error={error} onRetry={refresh} />;
    if (!entries) return <EntryListSkeleton />;
    if (sortedEntries.length > 0) return undefined;
    if (entries.length === 0) {
      return (
        <StatePanel icon={FolderOpen} title={t("browser.empty.title")} message={t("browser.empty.message")}>
          <Button variant="secondary" label={t("browser.actions.newDirectory")} onPress={onCreateDirectory} />
        </StatePanel>
      );
    }
    return (
      <StatePanel
        icon={SearchX}
        tone="neutral"
        title={t("browser.noMatches.title")}
        message={t("browser.noMatches.message")}
      >
        <Button variant="secondary" label={t("browser.noMatches.action")} onPress={showAllEntries} />
      </StatePanel>
    );
  }

  const panel = renderPanel();
  // A list applies `initialScrollOffset` only to its first rows.
  const isOffsetPending = initialScrollOffset > 0 && !entries;
  const hiddenEntries = isOffsetPending ? undefined : spareEntries;
  const listEntries = panel ? hiddenEntries : sortedEntries;
  return (
    <>
      {hasErrorBanner && (
        <ConnectionErrorBanner serverId={server.id} error={error} onRetry={refresh} className="mx-5 my-3" />
      )}
      <View className="flex-1">
        {listEntries && (
          <KeepMounted isHidden={panel !== undefined}>
            <ScreenList
              orderKey={orderKey}
              isOverscanDelayed={!isSettled}
              initialScrollOffset={initialScrollOffset}
              onScrollOffsetChange={onScrollOffsetChange}
              data={listEntries}
              onEndReached={sortMoreEntries}
              onEndReachedThreshold={PRESORTED_SCREEN_COUNT}
              renderItem={({ item, index }) => (
                <DeferredRow index={index} orderKey={orderKey}>
                  {renderEntry(item)}
                </DeferredRow>
              )}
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
          </KeepMounted>
        )}
        {panel}
      </View>
    </>
  );
}
