import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { ErrorPanel } from "@/components/ui/error-views";
import { FormScreen } from "@/components/ui/form-screen";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { hasErrorCode } from "@/core/remote/remote-error";
import { DEFAULT_SERVER_SETTINGS } from "@/core/servers/server";
import { type ServerForm, toServerForm } from "@/core/servers/server-form";
import { useAsyncValue } from "@/hooks/use-async-value";
import { useStores } from "@/hooks/use-stores";
import { navigateBack } from "@/lib/navigation";
import { ServerEditor } from "./server-editor";

interface ServerEditorScreenProps {
  editedServerId?: string;
  /** The server whose values a new one starts with. */
  copiedServerId?: string;
}

/** Loads the initial values, whose credential is in the secure store. */
export function ServerEditorScreen({ editedServerId, copiedServerId }: ServerEditorScreenProps): ReactNode {
  const { t } = useTranslation();
  const { servers, credentials } = useStores();
  const sourceServerId = editedServerId ?? copiedServerId;
  const title = editedServerId ? t("serverEditor.editTitle") : t("serverEditor.addTitle");

  async function loadInitialValues(): Promise<ServerForm> {
    if (!sourceServerId) return toServerForm(DEFAULT_SERVER_SETTINGS, {});
    const server = servers.getServer(sourceServerId);
    const name = editedServerId ? server.name : t("serverEditor.copyName", { name: server.name });
    return toServerForm({ ...server, name }, (await credentials.getCredential(server.id)) ?? {});
  }

  const { value: initialValues, error, reload } = useAsyncValue(sourceServerId ?? "", loadInitialValues);
  if (initialValues) return <ServerEditor title={title} serverId={editedServerId} initialValues={initialValues} />;
  const isDeleted = hasErrorCode(error, "server-missing");
  return (
    <FormScreen title={title} navigation="close">
      {error ? (
        <ErrorPanel error={error} onRetry={isDeleted ? undefined : reload}>
          {isDeleted && <Button label={t("common.close")} onPress={navigateBack} />}
        </ErrorPanel>
      ) : (
        <Skeleton className="gap-9">
          <SkeletonBlock className="h-11 rounded-xl" />
          <SkeletonBlock className="h-11 rounded-xl" />
          <SkeletonBlock className="h-11 rounded-xl" />
        </Skeleton>
      )}
    </FormScreen>
  );
}
