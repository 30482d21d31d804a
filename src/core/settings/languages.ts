export const LANGUAGES = ["en", "fr", "es", "it", "pt", "nl", "ja", "zh"] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  fr: "Français",
  es: "Español",
  it: "Italiano",
  pt: "Português",
  nl: "Nederlands",
  ja: "日本語",
  zh: "简体中文",
};

export interface Locale {
  language: Language;
  /** A BCP 47 tag such as "pt-BR", for formatting dates and numbers. */
  languageTag: string;
}

/** Selects `preference`, or the first supported language in `deviceLanguageTags`, or English. */
export function resolveLocale(preference: Language | "system", deviceLanguageTags: string[]): Locale {
  for (const languageTag of deviceLanguageTags) {
    const language = LANGUAGES.find((candidate) => candidate === languageTag.split("-")[0].toLowerCase());
    if (language && (preference === "system" || preference === language)) return { language, languageTag };
  }
  const language = preference === "system" ? "en" : preference;
  return { language, languageTag: language };
}
