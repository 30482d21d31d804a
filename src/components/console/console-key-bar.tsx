import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { KeyBar, type KeyBarKey } from "@/components/ui/key-bar";
import type { InputLine } from "@/core/console/input-line";
import { type ArrowDirection, ESCAPE, INTERRUPT } from "@/core/console/key-encoding";

const ARROWS = [
  { direction: "left", icon: ArrowLeft },
  { direction: "up", icon: ArrowUp },
  { direction: "down", icon: ArrowDown },
  { direction: "right", icon: ArrowRight },
] as const;
const SYMBOLS = ["|", "/", "-", "~"];

interface ConsoleKeyBarProps {
  inputLine: InputLine;
  isDisabled: boolean;
  onControl(): void;
  onArrow(direction: ArrowDirection): void;
  onSymbol(symbol: string): void;
}

export function ConsoleKeyBar({ inputLine, isDisabled, onControl, onArrow, onSymbol }: ConsoleKeyBarProps): ReactNode {
  const { t } = useTranslation();
  const isControlActive = useStore(inputLine, (state) => state.isControlActive);
  const keys: KeyBarKey[] = [
    { label: t("console.keys.escape"), onPress: () => inputLine.sendKey(ESCAPE) },
    { label: t("console.keys.tab"), onPress: inputLine.pressTab },
    { label: t("console.keys.control"), isActive: isControlActive, onPress: onControl },
    ...ARROWS.map(({ direction, icon }) => ({
      label: t(`console.keys.${direction}`),
      icon,
      isRepeatable: true,
      onPress: () => onArrow(direction),
    })),
    { label: t("console.keys.interrupt"), text: "^C", onPress: () => inputLine.sendKey(INTERRUPT) },
    ...SYMBOLS.map((symbol) => ({ label: symbol, onPress: () => onSymbol(symbol) })),
  ];
  return <KeyBar label={t("console.keys.label")} keys={keys.map((key) => ({ ...key, isDisabled }))} />;
}
