import { createInstance, type i18n } from "i18next";
import type { Language, Locale } from "@/core/settings/languages";

// `require` inside a function defers evaluation, so start-up loads only the language in use.
const CATALOG_LOADERS: Partial<Record<Language, () => object>> = {
  en: () => require("@/locales/en").default,
  fr: () => require("@/locales/fr.json"),
  ja: () => require("@/locales/ja.json"),
};

export function applyLocale(instance: i18n, { language, languageTag }: Locale): void {
  if (instance.language === languageTag) return;
  instance.addResourceBundle(language, "translation", (CATALOG_LOADERS[language] ?? CATALOG_LOADERS.en)?.());
  void instance.changeLanguage(languageTag);
}

export function createI18n(): i18n {
  const instance = createInstance();
  // React renders strings as text, so HTML escaping would only corrupt paths.
  void instance.init({ resources: {}, initAsync: false, fallbackLng: false, interpolation: { escapeValue: false } });
  return instance;
}
