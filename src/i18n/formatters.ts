import type { TFunction } from "i18next";

const BYTE_UNITS = ["byte", "kilobyte", "megabyte", "gigabyte", "terabyte"] as const;
const BYTES_PER_UNIT = 1000;
const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

export interface Formatters {
  /** "1,234.5" */
  formatNumber(value: number): string;
  /** 0.63 is "63%". */
  formatPercent(fraction: number): string;
  /** "1.8 MB" */
  formatBytes(byteCount: number): string;
  /** "10 s", "4 min", "2 h 5 min" or "6 d 4 h" */
  formatDuration(durationMs: number): string;
  /** "Today, 09:40", "8 Jan, 18:02" or "3 Nov 2026" */
  formatDateTime(timestamp: number): string;
  /** "3 Nov 2026" */
  formatDate(timestamp: number): string;
  /** "3 Nov 2026, 18:02:11" */
  formatFullDateTime(timestamp: number): string;
  /** "now", "2 h ago", "Yesterday" or "12 Dec" */
  formatRelativeTime(timestamp: number): string;
}

function getCalendarDayDifference(timestamp: number): number {
  return Math.round((new Date().setHours(0, 0, 0, 0) - new Date(timestamp).setHours(0, 0, 0, 0)) / DAY_MS);
}

function isCurrentYear(timestamp: number): boolean {
  return new Date(timestamp).getFullYear() === new Date().getFullYear();
}

function createFormatters(t: TFunction, languageTag: string): Formatters {
  const decimalFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 1 });
  const percentFormat = new Intl.NumberFormat(languageTag, { style: "percent" });
  const timeFormat = new Intl.DateTimeFormat(languageTag, { hour: "numeric", minute: "2-digit" });
  const preciseTimeFormat = new Intl.DateTimeFormat(languageTag, {
    hour: "numeric",
    minute: "2-digit",
    second: "2-digit",
  });
  const dayFormat = new Intl.DateTimeFormat(languageTag, { day: "numeric", month: "short" });
  const dateFormat = new Intl.DateTimeFormat(languageTag, { day: "numeric", month: "short", year: "numeric" });
  // Each row of a listing needs these texts, and `t` resolves the language and the key again in each call.
  const templateOptions = { lng: languageTag, skipInterpolation: true };
  const unitTemplates = BYTE_UNITS.map((unit) => t(`common.units.${unit}`, templateOptions));
  const dayAndTimeTemplate = t("common.time.dayAndTime", templateOptions);
  const todayText = t("common.time.today", templateOptions);
  const yesterdayText = t("common.time.yesterday", templateOptions);

  function joinDayAndTime(day: string, time: string): string {
    return dayAndTimeTemplate.replace("{{day}}", day).replace("{{time}}", time);
  }

  function formatDay(timestamp: number): string {
    const dayDifference = getCalendarDayDifference(timestamp);
    if (dayDifference === 0) return todayText;
    if (dayDifference === 1) return yesterdayText;
    return (isCurrentYear(timestamp) ? dayFormat : dateFormat).format(timestamp);
  }

  return {
    formatNumber: (value) => decimalFormat.format(value),
    formatPercent: (fraction) => percentFormat.format(fraction),
    formatBytes(byteCount) {
      let value = byteCount;
      let unitIndex = 0;
      while (Math.round(value) >= BYTES_PER_UNIT && unitIndex < BYTE_UNITS.length - 1) {
        value /= BYTES_PER_UNIT;
        unitIndex += 1;
      }
      return unitTemplates[unitIndex].replace(
        "{{value}}",
        decimalFormat.format(value < 100 ? value : Math.round(value)),
      );
    },
    formatDuration(durationMs) {
      const days = Math.floor(durationMs / DAY_MS);
      const hours = Math.floor((durationMs % DAY_MS) / HOUR_MS);
      const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
      if (days > 0) return t("common.duration.days", { days, hours });
      if (hours > 0) return t("common.duration.hours", { hours, minutes });
      if (minutes > 0) return t("common.duration.minutes", { minutes });
      return t("common.duration.seconds", { seconds: Math.ceil(durationMs / 1000) });
    },
    formatDateTime(timestamp) {
      const day = formatDay(timestamp);
      return isCurrentYear(timestamp) ? joinDayAndTime(day, timeFormat.format(timestamp)) : day;
    },
    formatDate: (timestamp) => dateFormat.format(timestamp),
    formatFullDateTime: (timestamp) =>
      joinDayAndTime(dateFormat.format(timestamp), preciseTimeFormat.format(timestamp)),
    formatRelativeTime(timestamp) {
      const elapsedMs = Date.now() - timestamp;
      if (elapsedMs < MINUTE_MS) return t("common.time.now");
      if (elapsedMs < HOUR_MS) return t("common.time.minutesAgo", { minutes: Math.floor(elapsedMs / MINUTE_MS) });
      if (getCalendarDayDifference(timestamp) > 0) return formatDay(timestamp);
      return t("common.time.hoursAgo", { hours: Math.floor(elapsedMs / HOUR_MS) });
    },
  };
}

const formattersByLanguageTag = new Map<string, Formatters>();

/** Constructing Intl formatters is slow on Hermes, so they are cached for each language. */
export function getFormatters(t: TFunction, languageTag: string): Formatters {
  const formatters = formattersByLanguageTag.get(languageTag) ?? createFormatters(t, languageTag);
  formattersByLanguageTag.set(languageTag, formatters);
  return formatters;
}
