import { readdirSync, readFileSync } from "node:fs";
import { LANGUAGES } from "@/core/settings/languages";
import { applyLocale, createI18n } from "./create-i18n";

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function flattenEntries(node, keyPrefix = "") {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === "string" ? [[keyPrefix + name, value]] : flattenEntries(value, `${keyPrefix}${name}.`),
  );
}

/** Returns the catalog that the app loads for `language`, with keys such as "common.tabs.servers". */
function loadFlatCatalog(language) {
  const i18n = createI18n();
  applyLocale(i18n, { language, languageTag: language });
  return Object.fromEntries(flattenEntries(i18n.getResourceBundle(language, "translation")));
}

const englishCatalog = loadFlatCatalog("en");

/** Returns the English keys, with each plural key in every plural category of `language`. */
function getExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = Object.keys(englishCatalog).flatMap((key) =>
    pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`)),
  );
  return new Set(keys);
}

function getPlaceholders(text) {
  return (text.match(/{{.*?}}/g) ?? []).sort().join();
}

function readAppSource() {
  return readdirSync("src", { recursive: true })
    .filter((filePath) => /(?<!\.test)\.tsx?$/.test(filePath))
    .map((filePath) => readFileSync(`src/${filePath}`, "utf8"))
    .join("\n");
}

/** Returns a pattern for each key literal in `source`. A substitution matches within one segment of a key. */
function findKeyPatterns(source) {
  // "common.save" or `errors.remote.${error.code}.title`
  const literals = new Set(source.match(/"\w+(\.[\w-]+)+"|`\w+\.([\w.-]|\${[^}]+})+`/g));
  return [...literals].map((literal) => {
    const constantParts = literal.slice(1, -1).split(/\${[^}]+}/);
    return new RegExp(`^${constantParts.map((part) => part.replaceAll(".", "\\.")).join("[^.]+")}$`);
  });
}

test("the source uses each English key", () => {
  const keyPatterns = findKeyPatterns(readAppSource());
  const keys = Object.keys(englishCatalog).map((key) => key.replace(PLURAL_SUFFIX_PATTERN, ""));

  expect(keys.filter((key) => !keyPatterns.some((pattern) => pattern.test(key)))).toEqual([]);
});

describe.each(LANGUAGES)("the %s catalog", (language) => {
  const catalog = loadFlatCatalog(language);
  const expectedKeys = getExpectedKeys(language);

  test("has a text for each key and plural category", () => {
    expect([...expectedKeys].filter((key) => !catalog[key])).toEqual([]);
  });

  test("has no extra key", () => {
    expect(Object.keys(catalog).filter((key) => !expectedKeys.has(key))).toEqual([]);
  });

  test("has the placeholders of the English texts", () => {
    const mismatchedEntries = Object.entries(catalog).filter(([key, text]) => {
      const englishText = englishCatalog[key.replace(PLURAL_SUFFIX_PATTERN, "_other")] ?? "";
      return getPlaceholders(text) !== getPlaceholders(englishText);
    });

    expect(mismatchedEntries).toEqual([]);
  });
});
