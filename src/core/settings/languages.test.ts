import { resolveLocale } from "./languages";

test.each([
  [["pt-BR"], { language: "pt", languageTag: "pt-BR" }],
  [["zh-Hans-CN"], { language: "zh", languageTag: "zh-Hans-CN" }],
  [["de-DE", "fr-CH", "en-US"], { language: "fr", languageTag: "fr-CH" }],
  [["de-DE"], { language: "en", languageTag: "en" }],
])("follows the device languages %j", (deviceLanguageTags, expected) => {
  expect(resolveLocale("system", deviceLanguageTags)).toEqual(expected);
});

test("the user's choice overrides the device language", () => {
  expect(resolveLocale("ja", ["en-GB"]).language).toBe("ja");
});
