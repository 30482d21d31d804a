import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { ErrorPanel } from "@/components/ui/error-views";
import { Screen } from "@/components/ui/screen";
import { RemoteError } from "@/core/remote/remote-error";
import type { Server } from "@/core/servers/server";
import { useServer } from "@/hooks/use-server";

/** Renders `children` with the server that the route's `serverId` names, or says that it was deleted. */
export function RouteServer({ children }: { children: (server: Server) => ReactNode }): ReactNode {
  const { t } = useTranslation();
  const server = useServer(useLocalSearchParams<{ serverId: string }>().serverId);
  if (server) return children(server);
  return (
    <Screen>
      <ErrorPanel error={new RemoteError("server-missing")}>
        <Button label={t("common.close")} onPress={() => router.dismissTo("/")} />
      </ErrorPanel>
    </Screen>
  );
}
