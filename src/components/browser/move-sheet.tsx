import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Folder from "lucide-react-native/icons/folder";
import FolderOpen from "lucide-react-native/icons/folder-open";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Button } from "@/components/ui/button";
import { ErrorPanel } from "@/components/ui/error-views";
import { Icon, IconTile } from "@/components/ui/icon";
import { BottomBar } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Sheet } from "@/components/ui/sheet";
import { StatePanel } from "@/components/ui/state-panel";
import { Text } from "@/components/ui/text";
import { type BrowserEntry, opensAsDirectory } from "@/core/browser/browser-entry";
import { toDisplayText } from "@/core/encoding/lossless-utf8";
import { Breadcrumb } from "./breadcrumb";
import { EntryListSkeleton } from "./entry-list-skeleton";
import { useListing } from "./use-listing";

function SubdirectoryRow({ name, onPress }: { name: string; onPress(): void }): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 border-b border-border/60 px-5 py-2 active:bg-muted"
    >
      <IconTile icon={Folder} tone="primary" />
      <Text variant="label" numberOfLines={1} ellipsizeMode="middle" className="flex-1 text-left">
        {name}
      </Text>
      <Icon icon={ChevronRight} color="muted-foreground" />
    </Pressable>
  );
}

interface SubdirectoryListProps {
  serverId: string;
  path: string;
  excludedPaths: Set<string>;
  onSelect(path: string): void;
}

function SubdirectoryList({ serverId, path, excludedPaths, onSelect }: SubdirectoryListProps): ReactNode {
  const { t } = useTranslation();
  const { entries, sortedEntries, sortMoreEntries, error, refresh } = useListing(serverId, path);
  if (error) return <ErrorPanel error={error} onRetry={refresh} />;
  if (!entries) return <EntryListSkeleton />;

  const subdirectories = sortedEntries.filter((entry) => opensAsDirectory(entry) && !excludedPaths.has(entry.path));
  if (subdirectories.length === 0) {
    return (
      <StatePanel
        icon={FolderOpen}
        tone="neutral"
        title={t("browser.move.noDirectories")}
        message={t("browser.move.noDirectoriesHint")}
      />
    );
  }
  return (
    <BottomSheetFlatList<BrowserEntry>
      onEndReached={sortMoreEntries}
      data={subdirectories}
      keyExtractor={(entry) => entry.path}
      renderItem={({ item }) => <SubdirectoryRow name={toDisplayText(item.name)} onPress={() => onSelect(item.path)} />}
      style={{ flex: 1 }}
    />
  );
}

interface MoveSheetProps {
  serverId: string;
  sourceDirectory: string;
  entries: BrowserEntry[];
  onMove(destinationDirectory: string): void;
  onClose(): void;
}

export function MoveSheet({ serverId, sourceDirectory, entries, onMove, onClose }: MoveSheetProps): ReactNode {
  const { t } = useTranslation();
  const [path, setPath] = useState(sourceDirectory);
  const subtitle =
    entries.length === 1 ? toDisplayText(entries[0].name) : t("browser.selection.count", { count: entries.length });

  function confirmMove(): void {
    onClose();
    onMove(path);
  }

  return (
    <Sheet size="tall" label={t("browser.move.title")} onClose={onClose}>
      <ScreenHeader title={t("browser.move.title")} subtitle={subtitle} navigation="close" onNavigate={onClose} />
      <View className="flex-row border-b border-border pl-1.5 pr-4">
        <Breadcrumb path={path} onSelect={setPath} />
      </View>
      <SubdirectoryList
        key={path}
        serverId={serverId}
        path={path}
        excludedPaths={new Set(entries.map((entry) => entry.path))}
        onSelect={setPath}
      />
      <BottomBar>
        <Button
          className="flex-1"
          label={t("browser.move.confirm")}
          isDisabled={path === sourceDirectory}
          onPress={confirmMove}
        />
      </BottomBar>
    </Sheet>
  );
}
