import { resolveLocale } from "@/core/settings/languages";
import { applyLocale, createI18n } from "./create-i18n";

function createDeviceI18n(languageTag) {
  const i18n = createI18n();
  applyLocale(i18n, resolveLocale("system", [languageTag]));
  return i18n;
}

test.each([
  ["pt-BR", "2 arquivos"],
  ["pt-PT", "2 arquivos"],
  ["zh-Hans-CN", "2 个文件"],
  ["es-419", "2 archivos"],
  // Android appends the user's regional preferences.
  ["fr-FR-u-fw-mon-mu-celsius", "2 fichiers"],
])("translates for the device language %s", (languageTag, expected) => {
  expect(createDeviceI18n(languageTag).t("transfers.files.total", { count: 2 })).toBe(expected);
});

test.each([
  ["en-GB", "12,000 files"],
  ["fr-FR", "12\u202f000 fichiers"],
])("groups the digits of a count in %s", (languageTag, expected) => {
  expect(createDeviceI18n(languageTag).t("transfers.files.total", { count: 12_000 })).toBe(expected);
});

test("applies another locale synchronously", () => {
  const i18n = createDeviceI18n("en-GB");

  applyLocale(i18n, { language: "ja", languageTag: "ja" });

  expect(i18n.t("common.save")).toBe("保存");
});

test.each(["<b>&'.txt", "{{name}}", "$t(common.save)", "$&"])("interpolates the file name %s verbatim", (name) => {
  expect(createDeviceI18n("en-GB").t("browser.delete.title", { name })).toBe(`Delete ${name}?`);
});

describe("start-up", () => {
  afterEach(() => jest.dontMock("@/locales/nl.json"));

  test("registers only the catalog in use", () => {
    expect(Object.keys(createDeviceI18n("ja-JP").store.data)).toEqual(["ja"]);
  });

  test("evaluates a catalog module only when its language is applied", () => {
    const evaluateDutchCatalog = jest.fn(() => ({}));
    jest.resetModules();
    jest.doMock("@/locales/nl.json", evaluateDutchCatalog);
    const reloadedModule = require("./create-i18n");
    const i18n = reloadedModule.createI18n();

    reloadedModule.applyLocale(i18n, { language: "ja", languageTag: "ja-JP" });
    expect(evaluateDutchCatalog).not.toHaveBeenCalled();

    reloadedModule.applyLocale(i18n, { language: "nl", languageTag: "nl-NL" });
    expect(evaluateDutchCatalog).toHaveBeenCalledTimes(1);
  });
});
