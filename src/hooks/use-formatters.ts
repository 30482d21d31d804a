import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { createFormatters, type Formatters } from "@/i18n/formatters";

const formattersByLanguageTag = new Map<string, Formatters>();

function getFormatters(t: TFunction, languageTag: string): Formatters {
  const formatters = formattersByLanguageTag.get(languageTag) ?? createFormatters(t, languageTag);
  formattersByLanguageTag.set(languageTag, formatters);
  return formatters;
}

export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  return getFormatters(t, i18n.language);
}
