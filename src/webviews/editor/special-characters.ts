import { highlightSpecialChars } from "@codemirror/view";
import { ESCAPED_BYTE } from "@/core/encoding/lossless-utf8";

/** Shows "E9" for a byte that is not UTF-8, and "U+200B" for an invisible character. */
function renderSpecialCharacter(code: number): HTMLElement {
  const hex = code.toString(16).toUpperCase().padStart(4, "0");
  const isSingleByte = code < 0x80 || ESCAPED_BYTE.test(String.fromCharCode(code));
  const element = document.createElement("span");
  element.className = "cm-specialChar";
  element.textContent = isSingleByte ? hex.slice(-2) : `U+${hex}`;
  return element;
}

export const specialCharacters = highlightSpecialChars({
  addSpecialChars: ESCAPED_BYTE,
  render: renderSpecialCharacter,
});
