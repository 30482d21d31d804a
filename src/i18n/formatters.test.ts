import { applyLocale, createI18n } from "./create-i18n";
import { getFormatters } from "./formatters";

function createFormattersFor(language, languageTag) {
  const i18n = createI18n();
  applyLocale(i18n, { language, languageTag });
  return getFormatters(i18n.t, languageTag);
}

const { formatBytes, formatDuration, formatDateTime, formatRelativeTime } = createFormattersFor("en", "en-GB");

beforeAll(() => jest.useFakeTimers({ now: new Date("2027-01-09T12:00") }));

test.each([
  [914, "914 B"],
  [1_840_000, "1.8 MB"],
  [482_300_000, "482 MB"],
  [999_999, "1 MB"],
])("formats %d bytes as %s", (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

test.each([
  [9_500, "10 s"],
  [7_500_000, "2 h 5 min"],
  [532_800_000, "6 d 4 h"],
])("formats %d ms as %s", (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  ["2027-01-09T10:40", "Today, 10:40"],
  ["2027-01-04T18:02", "4 Jan, 18:02"],
  ["2026-11-03T18:02", "3 Nov 2026"],
])("formats the date %s as %s", (date, expected) => {
  expect(formatDateTime(Date.parse(date))).toBe(expected);
});

test.each([
  ["2027-01-09T11:59:30", "now"],
  ["2027-01-09T09:45", "2 h ago"],
  ["2027-01-08T23:00", "Yesterday"],
])("formats the relative time %s as %s", (date, expected) => {
  expect(formatRelativeTime(Date.parse(date))).toBe(expected);
});

test.each([
  ["fr", "fr-FR", "1,8\u00a0Mo"],
  ["pt", "pt-BR", "1,8 MB"],
  ["es", "es-MX", "1.8 MB"],
])("formats a size with the unit of %s and the decimal separator of %s", (language, languageTag, expected) => {
  expect(createFormattersFor(language, languageTag).formatBytes(1_840_000)).toBe(expected);
});

test.each([
  ["fr", "fr-FR", "4 janv., 18:02"],
  ["ja", "ja-JP", "1月4日 18:02"],
  ["zh", "zh-Hans-CN", "1月4日 18:02"],
])("formats a date in %s (%s) as %s", (language, languageTag, expected) => {
  expect(createFormattersFor(language, languageTag).formatDateTime(Date.parse("2027-01-04T18:02"))).toBe(expected);
});

test("formats a duration with the units of the language", () => {
  expect(createFormattersFor("ja", "ja-JP").formatDuration(7_500_000)).toBe("2時間5分");
});
