import "@/global.css";
import { renderRouter } from "expo-router/testing-library";
import type { ReactNode } from "react";
import { Dimensions } from "react-native";
import { StoreProviders } from "@/components/shell/app-providers";
import { ServicesContext } from "@/hooks/use-services";
import type { TestDevice } from "./test-device";

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** Renders the real routes with native styles on a phone-sized window. It switches Jest to fake timers. */
export function renderApp({ services, stores }: TestDevice, initialUrl = "/"): ReturnType<typeof renderRouter> {
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
  function Providers({ children }: { children: ReactNode }): ReactNode {
    return (
      <ServicesContext value={services}>
        <StoreProviders stores={stores}>{children}</StoreProviders>
      </ServicesContext>
    );
  }
  return renderRouter("./src/app", { initialUrl, wrapper: Providers });
}
