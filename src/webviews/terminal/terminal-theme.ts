import type { ITheme } from "@xterm/xterm";
import { COLORS, type ColorScheme } from "@/theme/tokens";

/** The ANSI colors and the background, for which the app has no token. */
const EXTRA_COLORS = {
  light: { background: "#fbfdfd", black: "#0b1620", white: "#b9c7cc", brightWhite: "#ffffff", magenta: "#86198f" },
  dark: { background: "#0b1418", black: "#17252b", white: "#cfdde1", brightWhite: "#ffffff", magenta: "#e0a3f5" },
};

/**
 * Programs such as htop and tmux put black text on green, yellow and cyan, so these are bright in both schemes. As text
 * on a light background, xterm.js darkens them to its minimumContrastRatio.
 */
const HIGHLIGHT_COLORS = {
  light: { green: "#4cc97c", yellow: "#f5b02e", cyan: "#4cc7d6" },
  dark: { green: COLORS.dark["success-text"], yellow: COLORS.dark["warning-text"], cyan: COLORS.dark["primary-text"] },
};

export function getTerminalTheme(scheme: ColorScheme): ITheme {
  const colors = COLORS[scheme];
  const { "destructive-text": red, "info-text": blue } = colors;
  const { green, yellow, cyan } = HIGHLIGHT_COLORS[scheme];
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
