import "./global.css";
import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";
import { AppProviders } from "@/components/shell/app-providers";
import type { Services } from "@/services/services";

const routeContext = require.context("./app");

export function AppRoot({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
