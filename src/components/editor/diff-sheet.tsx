import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import FileDiff from "lucide-react-native/icons/file-diff";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "@/components/ui/badge";
import { BottomBar } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Sheet } from "@/components/ui/sheet";
import { StatePanel } from "@/components/ui/state-panel";
import { Text } from "@/components/ui/text";
import { type DiffRow, getDiffRows } from "@/core/editor/text-diff";
import { toDisplayText } from "@/core/encoding/lossless-utf8";
import { cn } from "@/lib/cn";
import { TONES } from "@/theme/tones";

/** A minified file is one line, which a native text view would take seconds to lay out. */
const MAX_SHOWN_LINE_LENGTH = 1000;
const CHANGE_STYLES = { removed: { sign: "-", ...TONES.destructive }, added: { sign: "+", ...TONES.success } };

function formatLine(line: string): string {
  const shownLine = line.length > MAX_SHOWN_LINE_LENGTH ? `${line.slice(0, MAX_SHOWN_LINE_LENGTH)}…` : line;
  return toDisplayText(shownLine.replace(/\r$/, "").replaceAll("\t", "    "));
}

function DiffLine({ row: { type, lineNumber, text } }: { row: DiffRow }): ReactNode {
  const { t } = useTranslation();
  if (type === "hunk") {
    return (
      <Text variant="meta" className="bg-card px-5 py-1.5 font-medium">
        {t("editor.differences.hunk", { line: lineNumber })}
      </Text>
    );
  }

  const line = formatLine(text);
  const change = type === "context" ? undefined : { ...CHANGE_STYLES[type], label: t(`editor.differences.${type}`) };
  return (
    <View
      accessible
      role="group"
      aria-label={change ? `${change.label}: ${line}` : line}
      className={cn("flex-row gap-2 py-0.5 pr-5", change?.tintClass)}
    >
      <Text variant="mono" className="min-w-10 text-right text-muted-foreground">
        {lineNumber}
      </Text>
      <Text variant="mono" className={cn("min-w-2", change?.textClass)}>
        {change?.sign}
      </Text>
      <Text variant="mono" selectable className={cn("min-w-0 flex-1", change?.textClass)}>
        {line}
      </Text>
    </View>
  );
}

interface DiffSheetProps {
  name: string;
  serverText: string;
  text: string;
  actions: ReactNode;
  onClose(): void;
}

/** Shows what saving `text` would change on the server. */
export function DiffSheet({ name, serverText, text, actions, onClose }: DiffSheetProps): ReactNode {
  const { t } = useTranslation();
  const rows = getDiffRows(serverText, text);
  return (
    <Sheet size="tall" label={t("editor.differences.title")} onClose={onClose}>
      <ScreenHeader title={t("editor.differences.title")} subtitle={name} navigation="close" onNavigate={onClose} />
      {rows && (
        <View className="flex-row flex-wrap gap-2 border-b border-border px-5 pb-3">
          <Badge tone="destructive" icon={Minus} label={t("editor.differences.removed")} />
          <Badge tone="success" icon={Plus} label={t("editor.differences.added")} />
        </View>
      )}
      {rows ? (
        <BottomSheetFlatList<DiffRow>
          tabIndex={0}
          data={rows}
          initialNumToRender={40}
          keyExtractor={({ type, lineNumber }) => `${type}:${lineNumber}`}
          renderItem={({ item }) => <DiffLine row={item} />}
          style={{ flex: 1 }}
        />
      ) : (
        <StatePanel
          icon={FileDiff}
          tone="neutral"
          title={t("editor.differences.tooMany.title")}
          message={t("editor.differences.tooMany.message")}
        />
      )}
      <BottomBar>{actions}</BottomBar>
    </Sheet>
  );
}
