import { reloadAppAsync } from "expo";
import type { i18n } from "i18next";
import { type ReactNode, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { View } from "react-native";
import { ErrorPanel } from "@/components/ui/error-views";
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
  const { deviceStatus } = useServices();
  const [instance] = useState(() => createDeviceI18n(deviceStatus.getState().languageTags));
  return (
    <I18nextProvider i18n={instance}>
      <AppThemeProvider appearance="system">
        <View className="flex-1 bg-background">
          <ErrorPanel error={error} onRetry={() => reloadAppAsync()} />
        </View>
      </AppThemeProvider>
    </I18nextProvider>
  );
}
