export function captureBrowserEscapeKey(onPress: () => void): () => void {
  function handleKeyDown(event: KeyboardEvent): void {
    // An input method and a stand-in for a system screen receive the key first, as they do on the phone.
    if (event.key !== "Escape" || event.isComposing || document.querySelector("dialog[open]")) return;
    event.stopPropagation();
    if (!event.repeat) onPress();
  }

  window.addEventListener("keydown", handleKeyDown, { capture: true });
  return () => window.removeEventListener("keydown", handleKeyDown, { capture: true });
}
