import { StatusBar } from "expo-status-bar";
import { createContext, type ReactNode, use, useLayoutEffect } from "react";
import { useColorScheme } from "react-native";
import type { Appearance } from "@/core/settings/settings";
import { useServices } from "@/hooks/use-services";
import { COLORS, type ColorScheme, type ThemeColors } from "./tokens";

const SchemeContext = createContext<ColorScheme>("light");

/** Token values for props that take no className: icons, sheets, navigators and web views. */
export function useTheme(): { scheme: ColorScheme; colors: ThemeColors } {
  const scheme = use(SchemeContext);
  return { scheme, colors: COLORS[scheme] };
}

export function AppThemeProvider({ appearance, children }: { appearance: Appearance; children: ReactNode }): ReactNode {
  const { applyAppearance } = useServices();
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = appearance === "system" ? systemScheme : appearance;
  useLayoutEffect(() => {
    applyAppearance(appearance, scheme);
  }, [applyAppearance, appearance, scheme]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      {children}
    </SchemeContext>
  );
}
