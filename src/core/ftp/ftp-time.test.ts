import fc from "fast-check";
import { formatTimeValue, parseListingDate, parseTimeValue } from "./ftp-time";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };
const MINUTE_MS = 60_000;
const DAY_MINUTES = 24 * 60;
const wholeMinute = fc.integer({ min: 0, max: Date.UTC(2069, 0) / MINUTE_MS }).map((minutes) => minutes * MINUTE_MS);

function getUtcParts(timestamp) {
  // "Tue, 09 Jan 2024 17:21:00 GMT"
  const [, day, monthName, year, hour, minute] = new Date(timestamp).toUTCString().split(/[ :]/);
  return { day, monthName, month: new Date(timestamp).toISOString().slice(5, 7), year, hour, minute };
}

function formatIisTime({ hour, minute }) {
  return `${String(hour % 12 || 12).padStart(2, "0")}:${minute}${hour < 12 ? "AM" : "PM"}`;
}

test("any time survives formatting and parsing, to the second", () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: Date.UTC(9999, 0) }), (timestamp) => {
      expect(parseTimeValue(formatTimeValue(timestamp))).toBe(timestamp - (timestamp % 1000));
    }),
    PROPERTY_OPTIONS,
  );
});

test("infers the year of any Unix date from six months ago until tomorrow", () => {
  fc.assert(
    fc.property(wholeMinute, fc.integer({ min: -DAY_MINUTES, max: 184 * DAY_MINUTES }), (timestamp, ageMinutes) => {
      const { monthName, day, hour, minute } = getUtcParts(timestamp);
      const now = timestamp + ageMinutes * MINUTE_MS;

      expect(parseListingDate(`${monthName} ${day} ${hour}:${minute}`, now)).toBe(timestamp);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ["IIS", (parts) => `${parts.month}-${parts.day}-${parts.year.slice(2)} ${formatIisTime(parts)}`],
  ["IIS with a full year", (parts) => `${parts.month}-${parts.day}-${parts.year} ${formatIisTime(parts)}`],
  ["ISO", ({ year, month, day, hour, minute }) => `${year}-${month}-${day} ${hour}:${minute}`],
])("parses any date in the format of %s", (_name, formatDate) => {
  fc.assert(
    fc.property(wholeMinute, (timestamp) => {
      expect(parseListingDate(formatDate(getUtcParts(timestamp)), 0)).toBe(timestamp);
    }),
    PROPERTY_OPTIONS,
  );
});

test("parses a Unix date with a year", () => {
  expect(parseListingDate("Feb  9  2020", 0)).toBe(Date.UTC(2020, 1, 9));
});

test.each(["Feb 30 2020", "Mai 10 2020", "13-01-24 10:00AM", "Jan 10 25:00", ""])("has no time for %j", (text) => {
  expect(parseListingDate(text, Date.UTC(2024, 5))).toBeUndefined();
});
