import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import Redo2 from "lucide-react-native/icons/redo-2";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyBar, type KeyBarKey } from "@/components/ui/key-bar";
import type { EditorCommand, PageAction } from "@/webviews/editor/messages";

const FREQUENT_SYMBOLS = [..."{};/$"];
const OTHER_SYMBOLS = [..."#=\"'-_:()[]<>\\|&*!?~^%@+`"];

interface SymbolBarProps {
  canUndo: boolean;
  canRedo: boolean;
  sendCommand(command: EditorCommand): void;
}

export function SymbolBar({ canUndo, canRedo, sendCommand }: SymbolBarProps): ReactNode {
  const { t } = useTranslation();

  function runAction(action: PageAction): void {
    sendCommand({ type: "runAction", action });
  }

  /** The cursor is visible only while the text has the focus. */
  function sendAtCursor(command: EditorCommand): void {
    runAction("focus");
    sendCommand(command);
  }

  function createSymbolKey(text: string): KeyBarKey {
    return { label: text, onPress: () => sendAtCursor({ type: "insertText", text }) };
  }

  function createArrowKey(action: "cursorLeft" | "cursorRight", icon: KeyBarKey["icon"]): KeyBarKey {
    const onPress = (): void => sendAtCursor({ type: "runAction", action });
    return { label: t(`editor.keys.${action}`), icon, isRepeatable: true, onPress };
  }

  const keys: KeyBarKey[] = [
    { label: t("editor.keys.undo"), icon: Undo2, isDisabled: !canUndo, onPress: () => runAction("undo") },
    { label: t("editor.keys.redo"), icon: Redo2, isDisabled: !canRedo, onPress: () => runAction("redo") },
    { label: t("editor.keys.tab"), onPress: () => sendAtCursor({ type: "runAction", action: "indent" }) },
    ...FREQUENT_SYMBOLS.map(createSymbolKey),
    createArrowKey("cursorLeft", ArrowLeft),
    createArrowKey("cursorRight", ArrowRight),
    ...OTHER_SYMBOLS.map(createSymbolKey),
  ];
  return <KeyBar label={t("editor.keys.label")} keys={keys} />;
}
