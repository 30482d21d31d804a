import LogOut from "lucide-react-native/icons/log-out";
import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useStore } from "zustand";
import type { IconComponent } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useDialogs } from "@/hooks/use-dialogs";
import { useStores } from "@/hooks/use-stores";
import { showToast } from "@/lib/feedback";
import { useTheme } from "@/theme/theme";

interface ConfirmedActionRowProps {
  icon: IconComponent;
  label: string;
  isDestructive?: boolean;
  confirmation: { title: string; message: string; confirmLabel?: string };
  onConfirm(): Promise<void>;
}

function ConfirmedActionRow({ confirmation, onConfirm, ...rowProps }: ConfirmedActionRowProps): ReactNode {
  const { colors } = useTheme();
  const { askConfirmation, showError } = useDialogs();
  const action = useAsyncAction(() => onConfirm().catch(showError));

  async function confirmAction(): Promise<void> {
    const { label, isDestructive } = rowProps;
    if (await askConfirmation({ confirmLabel: label, isDestructive, ...confirmation })) await action.run();
  }

  const spinner = <ActivityIndicator aria-hidden color={colors["muted-foreground"]} />;
  return <ListRow {...rowProps} accessory={action.isPending && spinner} onPress={confirmAction} />;
}

export function SessionSection({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const { session, sync } = useStores();
  const hasPendingChanges = useStore(sync, (status) => status.progress === "pending");

  return (
    <ListSection title={t("account.sections.session")}>
      <ConfirmedActionRow
        icon={LogOut}
        label={t("account.signOut.label")}
        confirmation={{
          title: t("account.signOut.title"),
          message: hasPendingChanges ? t("account.signOut.pendingMessage") : t("account.signOut.message"),
        }}
        onConfirm={session.signOut}
      />
      <ConfirmedActionRow
        icon={MonitorSmartphone}
        label={t("account.signOutOthers.label")}
        confirmation={{
          title: t("account.signOutOthers.title"),
          message: t("account.signOutOthers.message"),
          confirmLabel: t("account.signOutOthers.confirm"),
        }}
        onConfirm={() => session.signOutOtherDevices().then(() => showToast(t("account.signOutOthers.done")))}
      />
      <ConfirmedActionRow
        icon={Trash}
        label={t("account.delete.label")}
        isDestructive
        confirmation={{ title: t("account.delete.title"), message: t("account.delete.message", { email }) }}
        onConfirm={() => session.deleteAccount().then(() => showToast(t("account.delete.done")))}
      />
    </ListSection>
  );
}
