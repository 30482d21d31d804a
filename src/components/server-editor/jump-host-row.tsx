import { type ReactNode, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { ListRow, RadioRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { Sheet } from "@/components/ui/sheet";
import { SheetTitle } from "@/components/ui/sheet-title";
import { sortByName } from "@/core/browser/sort-entries";
import { formatServerAddress } from "@/core/servers/server";
import type { ServerForm } from "@/core/servers/server-form";
import { omitTombstones } from "@/core/servers/server-store";
import { useServer } from "@/hooks/use-server";
import { useStores } from "@/hooks/use-stores";

export function JumpHostRow({ serverId }: { serverId?: string }): ReactNode {
  const { t } = useTranslation();
  const servers = useStore(useStores().servers);
  const { value: jumpServerId, onChange } = useController<ServerForm, "jumpServerId">({ name: "jumpServerId" }).field;
  const jumpServer = useServer(jumpServerId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const candidates = sortByName(omitTombstones(servers)).filter(
    ({ id, protocol }) => protocol === "sftp" && id !== serverId,
  );
  const label = t("serverEditor.jumpHost.label");
  const description = t("serverEditor.jumpHost.description");
  const jumpServerName = jumpServer?.name ?? t("errors.remote.jump-host-missing.title");

  function selectJumpHost(selectedId: string): void {
    onChange(selectedId);
    setIsPickerOpen(false);
  }

  return (
    <>
      <ListRow
        label={label}
        description={jumpServerId ? jumpServerName : description}
        value={jumpServerId ? undefined : t("serverEditor.jumpHost.none")}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <Sheet label={label} onClose={() => setIsPickerOpen(false)}>
          <SheetTitle title={label} subtitle={description} />
          <ListSection>
            <RadioRow
              label={t("serverEditor.jumpHost.none")}
              isSelected={!jumpServerId}
              onSelect={() => selectJumpHost("")}
            />
            {candidates.map((server) => (
              <RadioRow
                key={server.id}
                label={server.name}
                location={formatServerAddress(server)}
                isSelected={server.id === jumpServerId}
                onSelect={() => selectJumpHost(server.id)}
              />
            ))}
          </ListSection>
        </Sheet>
      )}
    </>
  );
}
