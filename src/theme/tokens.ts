// The only source of color values (#rrggbb). tailwind.config.js generates the CSS variables from this module.
const LIGHT_COLORS = {
  background: "#ffffff",
  foreground: "#0b1620",
  card: "#f3f8f9",
  border: "#d9e5e8",
  muted: "#e8f1f3",
  "muted-foreground": "#526570",
  primary: "#087684",
  "primary-foreground": "#ffffff",
  "primary-text": "#06636f",
  success: "#16a34a",
  "success-text": "#136b35",
  warning: "#f59e0b",
  "warning-text": "#9a4708",
  destructive: "#d92d2d",
  "destructive-foreground": "#ffffff",
  "destructive-text": "#ab1c1c",
  info: "#0ea5e9",
  "info-text": "#075985",
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorToken = keyof ThemeColors;
export type ColorScheme = "light" | "dark";

const DARK_COLORS: ThemeColors = {
  background: "#101b20",
  foreground: "#e8f1f3",
  card: "#17252b",
  border: "#263b43",
  muted: "#1f3239",
  "muted-foreground": "#9bb0b7",
  primary: "#2cc0d0",
  "primary-foreground": "#06181c",
  "primary-text": "#62d8e5",
  success: "#22c55e",
  "success-text": "#56de8a",
  warning: "#facc15",
  "warning-text": "#fbc94a",
  destructive: "#d92d2d",
  "destructive-foreground": "#ffffff",
  "destructive-text": "#fb8a8a",
  info: "#38bdf8",
  "info-text": "#6fcdfa",
};

export const COLORS: Record<ColorScheme, ThemeColors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Each value must equal the family name inside the font files (iOS) and the fontFamily in app.json (Android). */
export const FONT_FAMILIES = { sans: "Inter", mono: "JetBrains Mono" };

export const SCREEN_GUTTER_PT = 20;
export const MAX_CONTENT_WIDTH_PT = 600;
export const TWO_PANE_MIN_WIDTH_PT = 700;
export const TWO_PANE_MIN_HEIGHT_PT = 480;
