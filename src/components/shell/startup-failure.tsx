import { reloadAppAsync } from "expo";
import type { i18n } from "i18next";
import { type ReactNode, useMemo } from "react";
import { I18nextProvider } from "react-i18next";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { ErrorPanel } from "@/components/ui/error-views";
import { Screen } from "@/components/ui/screen";
import { resolveLocale } from "@/core/settings/languages";
import { useServices } from "@/hooks/use-services";
import { applyLocale, createI18n } from "@/i18n/create-i18n";
import { AppThemeProvider } from "@/theme/theme";

function createDeviceI18n(languageTags: string[]): i18n {
  const instance = createI18n();
  applyLocale(instance, resolveLocale("system", languageTags));
  return instance;
}

/** Shown when the stored state cannot be read, so it follows the device's language and appearance. */
export function StartupFailure({ error }: { error: unknown }): ReactNode {
  const languageTags = useStore(useServices().deviceStatus, (status) => status.languageTags);
  const instance = useMemo(() => createDeviceI18n(languageTags), [languageTags]);
  return (
    <I18nextProvider i18n={instance}>
      <AppThemeProvider appearance="system">
        <SafeAreaProvider>
          <Screen>
            <ErrorPanel error={error} onRetry={() => reloadAppAsync()} />
          </Screen>
        </SafeAreaProvider>
      </AppThemeProvider>
    </I18nextProvider>
  );
}
