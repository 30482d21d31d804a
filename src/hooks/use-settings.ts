import { useStore } from "zustand";
import type { Settings } from "@/core/settings/settings";
import { useDialogs } from "./use-dialogs";
import { useStores } from "./use-stores";

/** Returns the settings and a function that changes them and reports a failed write. */
export function useSettings(): [Settings, (changes: Partial<Settings>) => void] {
  const { settings } = useStores();
  const { showError } = useDialogs();
  function changeSettings(changes: Partial<Settings>): void {
    settings.update((current) => ({ ...current, ...changes })).catch(showError);
  }
  return [useStore(settings), changeSettings];
}
