import * as SplashScreen from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { I18nextProvider } from "react-i18next";
import { useStore } from "zustand";
import { useAsyncValue } from "@/hooks/use-async-value";
import { ServicesContext } from "@/hooks/use-services";
import { StoresContext } from "@/hooks/use-stores";
import type { Services } from "@/services/services";
import { getStores, type Stores } from "@/stores/stores";
import { AppThemeProvider } from "@/theme/theme";
import { StartupFailure } from "./startup-failure";

export function StoreProviders({ stores, children }: { stores: Stores; children: ReactNode }): ReactNode {
  const appearance = useStore(stores.settings, (settings) => settings.appearance);
  return (
    <StoresContext value={stores}>
      <I18nextProvider i18n={stores.i18n}>
        <AppThemeProvider appearance={appearance}>{children}</AppThemeProvider>
      </I18nextProvider>
    </StoresContext>
  );
}

/** Keeps the splash screen up until the stored state has loaded or failed to. */
export function AppProviders({ services, children }: { services: Services; children: ReactNode }): ReactNode {
  const { value: stores, error } = useAsyncValue("stores", () => getStores(services));
  const isSettled = stores !== undefined || error !== undefined;
  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);

  return (
    <ServicesContext value={services}>
      {stores && <StoreProviders stores={stores}>{children}</StoreProviders>}
      {error !== undefined && <StartupFailure error={error} />}
    </ServicesContext>
  );
}
