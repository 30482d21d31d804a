import Ellipsis from "lucide-react-native/icons/ellipsis";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { IconButton } from "@/components/ui/button";
import { HideKeyboardButton } from "@/components/ui/hide-keyboard-button";
import { Text } from "@/components/ui/text";
import { useHasLargeText } from "@/components/ui/use-has-large-text";
import type { FileWindow } from "@/core/editor/file-window";
import { useFormatters } from "@/hooks/use-formatters";
import type { PageStatus } from "@/webviews/editor/messages";

function WindowRange({ window: { offset, endOffset, fileSize } }: { window: FileWindow }): ReactNode {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const range = { position: formatBytes(endOffset), size: formatBytes(fileSize) };
  return (
    <Text variant="mono" numberOfLines={1} className="shrink pl-5 text-muted-foreground">
      {endOffset - offset < fileSize ? t("editor.status.window", range) : range.size}
    </Text>
  );
}

interface StatusRowProps {
  status: PageStatus;
  window?: FileWindow;
  onGoToLine(): void;
  onOpenMenu(): void;
}

export function StatusRow({ status, window, onGoToLine, onOpenMenu }: StatusRowProps): ReactNode {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const hasLargeText = useHasLargeText();
  const position = t("editor.status.position", { line: status.line, column: status.column });
  const language = status.language ?? t("editor.status.plainText");
  const encoding = t(`editor.status.encoding.${status.encoding}`);
  const lineEndings = t(`editor.status.lineEndings.${status.lineEndings}`);
  const textFormat = isKeyboardVisible || hasLargeText ? language : `${language} · ${encoding} · ${lineEndings}`;

  return (
    <View className="flex-row items-center border-t border-border bg-card pr-2.5">
      {window ? (
        <WindowRange window={window} />
      ) : (
        <Pressable
          role="button"
          aria-label={`${position}, ${t("editor.goToLine.title")}`}
          onPress={() => onGoToLine()}
          className="min-h-11 justify-center pl-5 pr-3 active:opacity-70"
        >
          <Text variant="mono" className="text-muted-foreground">
            {position}
          </Text>
        </Pressable>
      )}
      <Text variant="mono" numberOfLines={2} className="flex-1 text-right text-muted-foreground">
        {window ? window.isBinary && t("editor.status.hex") : textFormat}
      </Text>
      <HideKeyboardButton />
      <IconButton variant="link" icon={Ellipsis} label={t("common.more")} onPress={onOpenMenu} />
    </View>
  );
}
