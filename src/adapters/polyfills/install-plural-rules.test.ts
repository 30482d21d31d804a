import { LANGUAGES, resolveLocale } from "@/core/settings/languages";
import { applyLocale, createI18n } from "@/i18n/create-i18n";

const COUNTS = [0, 1, 2, 21, 1000, 1001, 1_000_000];
const NodePluralRules = Intl.PluralRules;

function translateCounts(languageTag) {
  const i18n = createI18n();
  applyLocale(i18n, resolveLocale("system", [languageTag]));
  return COUNTS.map((count) => i18n.t("transfers.files.total", { count }));
}

afterEach(() => {
  Intl.PluralRules = NodePluralRules;
});

test.each([...LANGUAGES, "pt-BR", "pt-PT", "zh-Hans-CN", "fr-FR-u-mu-celsius"])(
  "pluralizes %s as the Intl.PluralRules of Node does",
  (languageTag) => {
    const expected = translateCounts(languageTag);
    Intl.PluralRules = undefined;

    jest.isolateModules(() => require("./install-plural-rules"));

    expect(translateCounts(languageTag)).toEqual(expected);
  },
);
