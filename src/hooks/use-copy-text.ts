import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { showToast } from "@/lib/feedback";

/** Returns a function that copies text to the clipboard and confirms it. */
export function useCopyText(): (text: string) => Promise<void> {
  const { t } = useTranslation();
  return async (text) => {
    if (await setStringAsync(text)) showToast(t("common.copied"));
  };
}
