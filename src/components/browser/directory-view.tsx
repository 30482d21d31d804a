import Ellipsis from "lucide-react-native/icons/ellipsis";
import FolderPlus from "lucide-react-native/icons/folder-plus";
import Upload from "lucide-react-native/icons/upload";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TransferSummary } from "@/components/transfers/transfer-summary";
import { Button, IconButton } from "@/components/ui/button";
import { BottomBar, Screen } from "@/components/ui/screen";
import { StatusLine } from "@/components/ui/status-line";
import { Text } from "@/components/ui/text";
import type { BrowserEntry } from "@/core/browser/browser-entry";
import { getOpenAction } from "@/core/browser/open-action";
import type { Server } from "@/core/servers/server";
import { useIsCompact } from "@/hooks/use-is-compact";
import { useIsTwoPane } from "@/hooks/use-is-two-pane";
import { useKeyedState } from "@/hooks/use-keyed-state";
import { useScreenBack } from "@/hooks/use-screen-back";
import { useStores } from "@/hooks/use-stores";
import { openEditor } from "@/lib/server-routes";
import { BrowserHeader } from "./browser-header";
import { DirectoryOverlays } from "./directory-overlays";
import { EntryList } from "./entry-list";
import { EntryRow } from "./entry-row";
import type { Overlay } from "./overlay";
import { PathBar } from "./path-bar";
import { SelectionBar, SelectionHeader } from "./selection-bars";
import { useDirectoryCommands } from "./use-directory-commands";
import { useEntryActions } from "./use-entry-actions";
import { useListing } from "./use-listing";
import { useOnRefocus } from "./use-on-refocus";
import { useSelection } from "./use-selection";

/** From this window width, Upload fits in the header and there is no bottom bar. */
const WIDE_MIN_WIDTH_PT = 1000;

interface DirectoryViewProps {
  server: Server;
  path: string;
  initialScrollOffset: number;
  onScrollOffsetChange(offset: number): void;
  onOpenDirectory(path: string): void;
  /** Returns to the previous directory. Absent in the first one. */
  onBack?(): void;
}

export function DirectoryView({
  server,
  path,
  initialScrollOffset,
  onScrollOffsetChange,
  onOpenDirectory,
  onBack,
}: DirectoryViewProps): ReactNode {
  const { t } = useTranslation();
  const { directories } = useStores();
  const [query, setQuery] = useKeyedState(path, "");
  const [overlay, showOverlay] = useKeyedState<Overlay | undefined>(path, undefined);
  const listing = useListing(server.id, path, query, initialScrollOffset);
  const selection = useSelection(path, listing.visibleEntries);
  const { paths: selectedPaths, toggle: toggleSelection } = selection;
  const commands = useDirectoryCommands(server.id, path);
  const { getSwipeActions, getMenuActions } = useEntryActions({
    serverId: server.id,
    commands,
    showOverlay,
    startSelection: toggleSelection,
  });
  const isTwoPane = useIsTwoPane();
  const isCompact = useIsCompact();
  const isWide = !useIsCompact(WIDE_MIN_WIDTH_PT) && isTwoPane;
  useScreenBack(selectedPaths ? selection.end : onBack);
  useOnRefocus(() => directories.refresh(server.id, path));

  function openEntry(entry: BrowserEntry): void {
    const action = getOpenAction(entry);
    if (action === "browse") onOpenDirectory(entry.path);
    else if (action === "edit") openEditor(server.id, entry.path);
    else showOverlay({ type: action === "preview" ? "preview" : "entry-menu", entry });
  }

  function renderEntry(entry: BrowserEntry): ReactElement {
    if (!selectedPaths) {
      return (
        <EntryRow
          entry={entry}
          isCompact={isCompact}
          hasMenuButton={isTwoPane}
          swipeActions={getSwipeActions(entry)}
          onPress={() => openEntry(entry)}
          onLongPress={() => showOverlay({ type: "entry-menu", entry })}
        />
      );
    }
    const toggleEntry = (): void => toggleSelection(entry);
    return (
      <EntryRow
        entry={entry}
        isSelected={selectedPaths.has(entry.path)}
        isCompact={isCompact}
        swipeActions={[]}
        onPress={toggleEntry}
        onLongPress={toggleEntry}
      />
    );
  }

  const entryCount = listing.visibleEntries.length;
  const entryCountText = entryCount > 0 && <Text variant="meta">{t("browser.entryCount", { count: entryCount })}</Text>;
  const activity = commands.pendingOperation ? (
    <StatusLine tone="info" label={t(`browser.${commands.pendingOperation}.pending`)} />
  ) : (
    <TransferSummary serverId={server.id} fallback={entryCountText} />
  );
  const uploadButton = (
    <Button icon={Upload} label={t("browser.upload")} onPress={() => showOverlay({ type: "upload-menu" })} />
  );

  return (
    <Screen>
      {selectedPaths ? (
        <SelectionHeader selection={selection} visibleEntries={listing.visibleEntries} />
      ) : (
        <BrowserHeader server={server} path={path} onBack={onBack}>
          <IconButton
            icon={Ellipsis}
            label={t("common.more")}
            onPress={() => showOverlay({ type: "directory-menu" })}
          />
          {isWide && uploadButton}
        </BrowserHeader>
      )}
      <PathBar
        path={path}
        query={query}
        onChangeQuery={setQuery}
        onSelectPath={(selectedPath) =>
          selectedPath === path ? showOverlay({ type: "go-to" }) : onOpenDirectory(selectedPath)
        }
      >
        {isWide && <View className="px-3">{activity}</View>}
      </PathBar>
      <EntryList
        server={server}
        path={path}
        listing={listing}
        initialScrollOffset={initialScrollOffset}
        onScrollOffsetChange={onScrollOffsetChange}
        renderEntry={renderEntry}
        onClearQuery={() => setQuery("")}
        onCreateDirectory={() => showOverlay({ type: "new-directory" })}
      />
      {selectedPaths && (
        <SelectionBar serverId={server.id} selection={selection} commands={commands} showOverlay={showOverlay} />
      )}
      {!selectedPaths && !isWide && (
        <BottomBar>
          <View className="flex-1">{activity}</View>
          {!isCompact && (
            <IconButton
              icon={FolderPlus}
              label={t("browser.actions.newDirectory")}
              onPress={() => showOverlay({ type: "new-directory" })}
            />
          )}
          {uploadButton}
        </BottomBar>
      )}
      {overlay && (
        <DirectoryOverlays
          key={overlay.type}
          server={server}
          path={path}
          overlay={overlay}
          showOverlay={showOverlay}
          commands={commands}
          getMenuActions={getMenuActions}
          onOpenDirectory={onOpenDirectory}
        />
      )}
    </Screen>
  );
}
