import "./browser/install-buffer";
import "@expo/metro-runtime";
import "./browser/covered-screens.css";
import "./browser/focus-ring.css";
import { Toaster } from "burnt/web";
import { registerRootComponent } from "expo";
import { type ReactNode, Suspense, use } from "react";
import { AppRoot } from "@/app-root";
import type { Services } from "@/services/services";
import { getStores } from "@/stores/stores";
import { createBrowserServices } from "./browser/browser-services";
import { loadFonts } from "./browser/load-fonts";
import { installSheetFocusTrap } from "./browser/sheet-focus-trap";
import { PREVIEW_CONFIG_FILE_NAME, type PreviewConfig } from "./preview-config";

async function seedServers(services: Services, config: PreviewConfig): Promise<void> {
  const { servers } = await getStores(services);
  if (servers.getState().length > 0) return;
  await servers.addServers(config.seedServers);
}

async function prepareServices(): Promise<Services> {
  const response = await fetch(`/${PREVIEW_CONFIG_FILE_NAME}`, { cache: "no-store" });
  const config: PreviewConfig = await response.json();
  const [services] = await Promise.all([createBrowserServices(config), loadFonts()]);
  if (new URLSearchParams(location.search).has("seed")) await seedServers(services, config);
  return services;
}

installSheetFocusTrap();
const pendingServices = prepareServices();

function Preview(): ReactNode {
  return (
    <>
      <AppRoot services={use(pendingServices)} />
      <Toaster position="top-center" toastOptions={{ style: { pointerEvents: "none" } }} />
    </>
  );
}

registerRootComponent(() => (
  <Suspense>
    <Preview />
  </Suspense>
));
