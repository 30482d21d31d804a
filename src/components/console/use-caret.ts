import { useState } from "react";
import type { TextInputProps } from "react-native";

interface Caret {
  inputProps: Pick<TextInputProps, "selection" | "onSelectionChange">;
  moveCaret(direction: "left" | "right"): void;
  /** Replaces the selection. */
  insertText(insertedText: string): void;
}

/** Lets keys outside the keyboard edit a TextInput whose value is `text`. */
export function useCaret(text: string, onChangeText: (text: string) => void): Caret {
  // A permanently controlled selection would make the caret jump during fast typing on Android.
  const [selection, setSelection] = useState({ start: text.length, end: text.length, isControlled: false });
  const textBefore = text.slice(0, selection.start);
  const textAfter = text.slice(selection.end);

  function setCaretIndex(index: number): void {
    setSelection({ start: index, end: index, isControlled: true });
  }

  return {
    inputProps: {
      selection: selection.isControlled ? { start: textBefore.length, end: textBefore.length } : undefined,
      onSelectionChange: ({ nativeEvent }) => setSelection({ ...nativeEvent.selection, isControlled: false }),
    },
    moveCaret(direction) {
      // Stepping by code point keeps a surrogate pair whole.
      if (direction === "left") setCaretIndex(Array.from(textBefore).slice(0, -1).join("").length);
      else setCaretIndex(text.length - Array.from(textAfter).slice(1).join("").length);
    },
    insertText(insertedText) {
      onChangeText(textBefore + insertedText + textAfter);
      setCaretIndex(textBefore.length + insertedText.length);
    },
  };
}
