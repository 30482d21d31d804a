import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { RemoteClient } from "@/core/remote/remote-client";
import { getParentPath, toAbsolutePath } from "@/core/remote/remote-path";
import { resolveInitialPath } from "@/core/servers/initial-path";
import { useStores } from "@/hooks/use-stores";
import { NameDialog } from "./name-dialog";

/** A path to a file leads to the directory that contains it. */
async function findDirectory(client: RemoteClient, currentPath: string, typedPath: string): Promise<string> {
  const path = typedPath.startsWith("~")
    ? await resolveInitialPath(client, typedPath)
    : toAbsolutePath(currentPath, typedPath);
  return (await client.stat(path)).type === "directory" ? path : getParentPath(path);
}

interface GoToDialogProps {
  serverId: string;
  path: string;
  onOpenDirectory(path: string): void;
  onClose(): void;
}

export function GoToDialog({ serverId, path, onOpenDirectory, onClose }: GoToDialogProps): ReactNode {
  const { t } = useTranslation();
  const { connections } = useStores();

  async function openTypedPath(typedPath: string): Promise<void> {
    onOpenDirectory(await connections.runIdempotent(serverId, (client) => findDirectory(client, path, typedPath)));
  }

  return (
    <NameDialog
      title={t("browser.actions.goTo")}
      fieldLabel={t("browser.path")}
      submitLabel={t("browser.goTo.submit")}
      initialValue={path}
      onSubmit={openTypedPath}
      onClose={onClose}
    />
  );
}
