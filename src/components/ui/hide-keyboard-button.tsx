import KeyboardOff from "lucide-react-native/icons/keyboard-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardController, useKeyboardState } from "react-native-keyboard-controller";
import { IconButton } from "./button";

/** For a screen that has no free area to tap. An iPhone's keyboard has no key that hides it. */
export function HideKeyboardButton(): ReactNode {
  const { t } = useTranslation();
  if (!useKeyboardState(({ isVisible }) => isVisible)) return null;
  return (
    <IconButton
      variant="ghost"
      icon={KeyboardOff}
      label={t("common.hideKeyboard")}
      // Unlike React Native's Keyboard.dismiss, this also reaches a keyboard that a web view opened.
      onPress={KeyboardController.dismiss}
    />
  );
}
