import type { ITheme } from "@xterm/xterm";
import { COLORS, type ColorScheme } from "@/theme/tokens";

/** The ANSI colors and the background, for which the app has no token. */
const EXTRA_COLORS = {
  light: { background: "#fbfdfd", black: "#0b1620", white: "#b9c7cc", brightWhite: "#ffffff", magenta: "#86198f" },
  dark: { background: "#0b1418", black: "#17252b", white: "#cfdde1", brightWhite: "#ffffff", magenta: "#e0a3f5" },
};

export function getTerminalTheme(scheme: ColorScheme): ITheme {
  const colors = COLORS[scheme];
  const {
    "destructive-text": red,
    "success-text": green,
    "warning-text": yellow,
    "info-text": blue,
    "primary-text": cyan,
  } = colors;
  return {
    ...EXTRA_COLORS[scheme],
    foreground: colors.foreground,
    cursor: colors.primary,
    cursorAccent: colors["primary-foreground"],
    selectionBackground: `${colors.primary}55`,
    scrollbarSliderBackground: `${colors["muted-foreground"]}66`,
    overviewRulerBorder: EXTRA_COLORS[scheme].background,
    red,
    green,
    yellow,
    blue,
    cyan,
    brightBlack: colors["muted-foreground"],
    brightRed: red,
    brightGreen: green,
    brightYellow: yellow,
    brightBlue: blue,
    brightMagenta: EXTRA_COLORS[scheme].magenta,
    brightCyan: cyan,
  };
}
