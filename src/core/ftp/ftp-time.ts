export const MONTH_NAMES = ["Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec"];
/** Covers time zones and clocks that run ahead. */
const MAX_FUTURE_MS = 2 * 24 * 60 * 60 * 1000;
const TWO_DIGIT_YEAR_PIVOT = 70;

// "20240131235959" or "20240131235959.123"
const TIME_VALUE = /^(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)(?:\.\d+)?$/;
// "Jan  9 17:21" or "Jan  9  2024"
const UNIX_DATE = /^(\w{3}) +(\d{1,2}) +(?:(\d{4})|(\d{1,2}):(\d\d))$/;
// "2024-01-09 17:21"
const ISO_DATE = /^(\d{4})-(\d\d)-(\d\d) (\d\d):(\d\d)$/;
// "01-09-24 05:21PM" or "01-09-2024 17:21"
const IIS_DATE = /^(\d\d)-(\d\d)-(\d\d|\d{4}) (\d\d):(\d\d)([AP]M)?$/;

/** Returns undefined for a date that does not exist. `month` starts at 1. */
function toTimestamp([year, month, day, hour = 0, minute = 0, second = 0]: number[]): number | undefined {
  const date = new Date(Date.UTC(year, month - 1, day, hour, minute, second));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day && date.getUTCMinutes() === minute;
  return exists ? date.getTime() : undefined;
}

/** Parses the UTC time of MDTM and MLSD (RFC 3659, section 2.3), to whole seconds. */
export function parseTimeValue(text: string): number | undefined {
  const match = TIME_VALUE.exec(text);
  return match ? toTimestamp(match.slice(1).map(Number)) : undefined;
}

export function formatTimeValue(timestamp: number): string {
  return new Date(timestamp).toISOString().replace(/\D/g, "").slice(0, 14);
}

function parseUnixDate([, monthName, day, year, hour, minute]: string[], now: number): number | undefined {
  const monthAndDay = [MONTH_NAMES.indexOf(monthName) + 1, Number(day)];
  if (year) return toTimestamp([Number(year), ...monthAndDay]);
  // ls omits the year of a recent date.
  const currentYear = new Date(now).getUTCFullYear();
  return [currentYear + 1, currentYear, currentYear - 1]
    .map((candidateYear) => toTimestamp([candidateYear, ...monthAndDay, Number(hour), Number(minute)]))
    .find((timestamp) => timestamp !== undefined && timestamp <= now + MAX_FUTURE_MS);
}

function parseIisDate(match: string[]): number | undefined {
  const [month, day, year, hour, minute] = match.slice(1, 6).map(Number);
  const meridiem = match[6];
  const century = year < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900;
  const hourOfDay = meridiem ? (hour % 12) + (meridiem === "PM" ? 12 : 0) : hour;
  return toTimestamp([year < 100 ? century + year : year, month, day, hourOfDay, minute]);
}

/** Parses a date of LIST. It has no time zone and is read as UTC, which is the default of most servers. */
export function parseListingDate(text: string, now: number): number | undefined {
  const unixMatch = UNIX_DATE.exec(text);
  if (unixMatch) return parseUnixDate(unixMatch, now);
  const iisMatch = IIS_DATE.exec(text);
  if (iisMatch) return parseIisDate(iisMatch);
  const isoMatch = ISO_DATE.exec(text);
  return isoMatch ? toTimestamp(isoMatch.slice(1).map(Number)) : undefined;
}
