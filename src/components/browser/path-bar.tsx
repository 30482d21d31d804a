import ArrowDownAZ from "lucide-react-native/icons/arrow-down-a-z";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/components/ui/button";
import { SearchField } from "@/components/ui/search-field";
import { useKeyedState } from "@/hooks/use-keyed-state";
import { Breadcrumb } from "./breadcrumb";
import { SortSheet } from "./sort-sheet";

interface PathBarProps {
  path: string;
  query: string;
  onChangeQuery(query: string): void;
  onSelectPath(path: string): void;
  /** Content between the path and the buttons. */
  children?: ReactNode;
}

export function PathBar({ path, query, onChangeQuery, onSelectPath, children }: PathBarProps): ReactNode {
  const { t } = useTranslation();
  const [isFiltering, setIsFiltering] = useKeyedState(path, false);
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);

  function toggleFilter(): void {
    setIsFiltering(!isFiltering);
    onChangeQuery("");
  }

  return (
    <View className="border-b border-border">
      <View className="flex-row items-center pl-1.5 pr-3">
        <Breadcrumb path={path} onSelect={onSelectPath} />
        {children}
        <IconButton
          variant="ghost"
          icon={isFiltering ? X : Search}
          label={isFiltering ? t("browser.closeFilter") : t("browser.filter")}
          onPress={toggleFilter}
        />
        <IconButton
          variant="ghost"
          icon={ArrowDownAZ}
          label={t("browser.sort.title")}
          onPress={() => setIsSortSheetOpen(true)}
        />
      </View>
      {isFiltering && (
        <SearchField
          autoFocus
          label={t("browser.filter")}
          value={query}
          onChangeText={onChangeQuery}
          className="mx-5 mb-3"
        />
      )}
      {isSortSheetOpen && <SortSheet onClose={() => setIsSortSheetOpen(false)} />}
    </View>
  );
}
