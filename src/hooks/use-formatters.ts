import { useTranslation } from "react-i18next";
import { type Formatters, getFormatters } from "@/i18n/formatters";

export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  return getFormatters(t, i18n.language);
}
