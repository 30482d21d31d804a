import { useState } from "react";
import type { TextInputProps } from "react-native";
import { useStore } from "zustand";
import type { InputLine } from "@/core/console/input-line";

interface Caret {
  inputProps: Pick<TextInputProps, "selection" | "onSelectionChange" | "onChangeText">;
  moveCaret(direction: "left" | "right"): void;
  /** Replaces the selection. */
  insertText(insertedText: string): void;
}

/** Lets the key bar edit the TextInput of `inputLine`. */
export function useCaret(inputLine: InputLine): Caret {
  const text = useStore(inputLine, (state) => state.text);
  // A permanently controlled selection would make the caret jump during fast typing on Android.
  const [selection, setSelection] = useState({ text: "", start: 0, end: 0, isControlled: false });
  // An input without the focus reports no selection for text that a suggestion or a completion has set.
  const isCurrent = selection.text === text;
  const textBefore = isCurrent ? text.slice(0, selection.start) : text;
  const textAfter = isCurrent ? text.slice(selection.end) : "";

  function setCaretIndex(index: number): void {
    setSelection({ text: inputLine.getState().text, start: index, end: index, isControlled: true });
  }

  return {
    inputProps: {
      selection: isCurrent && selection.isControlled ? { start: selection.start, end: selection.end } : undefined,
      onSelectionChange: ({ nativeEvent }) =>
        setSelection({ ...nativeEvent.selection, text: inputLine.getState().text, isControlled: false }),
      onChangeText(typedText) {
        inputLine.typeText(typedText);
        // iOS reports the selection before the text.
        setSelection((current) => ({ ...current, text: typedText, isControlled: false }));
      },
    },
    moveCaret(direction) {
      // Stepping by code point keeps a surrogate pair whole.
      if (direction === "left") setCaretIndex(Array.from(textBefore).slice(0, -1).join("").length);
      else setCaretIndex(text.length - Array.from(textAfter).slice(1).join("").length);
    },
    insertText(insertedText) {
      inputLine.replaceText(textBefore + insertedText + textAfter);
      setCaretIndex(textBefore.length + insertedText.length);
    },
  };
}
