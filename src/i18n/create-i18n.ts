import { createInstance, type i18n } from "i18next";
import type { Language, Locale } from "@/core/settings/languages";
import { getFormatters } from "./formatters";

// `require` inside a function defers evaluation, so start-up loads only the language in use.
const CATALOG_LOADERS: Record<Language, () => object> = {
  en: () => require("@/locales/en.json"),
  fr: () => require("@/locales/fr.json"),
  es: () => require("@/locales/es.json"),
  it: () => require("@/locales/it.json"),
  pt: () => require("@/locales/pt.json"),
  nl: () => require("@/locales/nl.json"),
  ja: () => require("@/locales/ja.json"),
  zh: () => require("@/locales/zh.json"),
};

export function applyLocale(instance: i18n, { language, languageTag }: Locale): void {
  if (instance.language === languageTag) return;
  instance.addResourceBundle(language, "translation", CATALOG_LOADERS[language]());
  void instance.changeLanguage(languageTag);
}

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    resources: {},
    initAsync: false,
    // catalogs.test.ts ensures that each catalog is complete, so no second catalog is loaded.
    fallbackLng: false,
    // React renders strings as text, so HTML escaping would only corrupt paths.
    interpolation: { escapeValue: false },
  });
  // The built-in formatter constructs and keeps an Intl.NumberFormat for each combination of a text's other values.
  instance.services.formatter?.add("number", (value: number) =>
    getFormatters(instance.getFixedT(instance.language), instance.language).formatNumber(value),
  );
  return instance;
}
