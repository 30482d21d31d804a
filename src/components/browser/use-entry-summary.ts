import { useTranslation } from "react-i18next";
import type { BrowserEntry } from "@/core/browser/browser-entry";
import { toDisplayText } from "@/core/encoding/lossless-utf8";
import { useFormatters } from "@/hooks/use-formatters";

export function useEntrySummary({ type, size, modifiedAt, linkText, linkTarget }: BrowserEntry): string {
  const { t } = useTranslation();
  const { formatBytes, formatDateTime } = useFormatters();
  const parts = linkText
    ? [!linkTarget && t("browser.brokenLink"), `→ ${toDisplayText(linkText)}`]
    : [type === "file" && formatBytes(size), modifiedAt !== undefined && formatDateTime(modifiedAt)];
  return parts.filter(Boolean).join(" · ");
}
