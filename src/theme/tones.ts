import type { ColorToken } from "./tokens";

export type Tone = "neutral" | "primary" | "success" | "warning" | "destructive" | "info";

interface ToneStyle {
  tintClass: string;
  solidClass: string;
  textClass: string;
  iconColor: ColorToken;
}

export const TONES: Record<Tone, ToneStyle> = {
  neutral: {
    tintClass: "bg-muted",
    solidClass: "bg-muted-foreground",
    textClass: "text-muted-foreground",
    iconColor: "muted-foreground",
  },
  primary: {
    tintClass: "bg-primary/[0.14]",
    solidClass: "bg-primary",
    textClass: "text-primary-text",
    iconColor: "primary-text",
  },
  success: {
    tintClass: "bg-success/[0.14]",
    solidClass: "bg-success",
    textClass: "text-success-text",
    iconColor: "success-text",
  },
  warning: {
    tintClass: "bg-warning/[0.14]",
    solidClass: "bg-warning",
    textClass: "text-warning-text",
    iconColor: "warning-text",
  },
  destructive: {
    tintClass: "bg-destructive/[0.14]",
    solidClass: "bg-destructive",
    textClass: "text-destructive-text",
    iconColor: "destructive-text",
  },
  info: { tintClass: "bg-info/[0.14]", solidClass: "bg-info", textClass: "text-info-text", iconColor: "info-text" },
};
