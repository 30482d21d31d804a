import Eye from "lucide-react-native/icons/eye";
import KeyRound from "lucide-react-native/icons/key-round";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useImperativeHandle, useState } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActionSheet } from "@/components/ui/action-sheet";
import { Banner } from "@/components/ui/banner";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { FieldError } from "@/components/ui/text-field";
import type { ServerForm } from "@/core/servers/server-form";
import { useDialogs } from "@/hooks/use-dialogs";
import { useServices } from "@/hooks/use-services";
import { InstallKeyDialog } from "./install-key-dialog";
import { KeyCard } from "./key-card";
import { PublicKeySheet } from "./public-key-sheet";
import { useKeySources } from "./use-key-sources";

/** The `privateKey` field of the server form. */
export function KeyField(): ReactNode {
  const { t } = useTranslation();
  const { keys } = useServices();
  const { showError } = useDialogs();
  const form = useFormContext<ServerForm>();
  const {
    field: { ref, value: privateKey, onChange },
    fieldState,
  } = useController<ServerForm, "privateKey">({ name: "privateKey" });
  const keySources = useKeySources(onChange);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [shownPublicKey, setShownPublicKey] = useState<string>();
  const [installValues, setInstallValues] = useState<ServerForm>();
  const [installedKey, setInstalledKey] = useState<string>();
  // A submission focuses its first invalid field, whose error can be out of view.
  useImperativeHandle(ref, () => ({ focus: () => setIsMenuOpen(true) }), []);

  function showPublicKey(key: string): void {
    keys.describePrivateKey(key).then(({ publicKey }) => setShownPublicKey(publicKey), showError);
  }

  async function generateKey(): Promise<void> {
    const generatedKey = await keys.generatePrivateKey();
    onChange(generatedKey);
    showPublicKey(generatedKey);
  }

  function startInstallation(): void {
    setShownPublicKey(undefined);
    void form.handleSubmit((values) => setInstallValues(values))();
  }

  const menuActions = [
    ...keySources.actions,
    { label: t("keys.generate"), icon: Plus, onSelect: () => generateKey().catch(showError) },
    ...(privateKey ? [{ label: t("keys.public.show"), icon: Eye, onSelect: () => showPublicKey(privateKey) }] : []),
  ];

  return (
    <View className="gap-2">
      {installedKey === privateKey && (
        <Banner tone="success" title={t("keys.install.doneTitle")} message={t("keys.install.doneMessage")} />
      )}
      {privateKey ? (
        <KeyCard
          privateKey={privateKey}
          onPress={() => showPublicKey(privateKey)}
          onChange={() => setIsMenuOpen(true)}
        />
      ) : (
        <ListSection>
          <ListRow icon={KeyRound} label={t("keys.add")} onPress={() => setIsMenuOpen(true)} />
        </ListSection>
      )}
      {fieldState.error && <FieldError message={t("serverEditor.errors.keyRequired")} />}
      {isMenuOpen && <ActionSheet title={t("keys.title")} actions={menuActions} onClose={() => setIsMenuOpen(false)} />}
      {keySources.dialog}
      {shownPublicKey !== undefined && (
        <PublicKeySheet
          publicKey={shownPublicKey}
          onInstall={startInstallation}
          onClose={() => setShownPublicKey(undefined)}
        />
      )}
      {installValues && (
        <InstallKeyDialog
          values={installValues}
          onInstalled={setInstalledKey}
          onClose={() => setInstallValues(undefined)}
        />
      )}
    </View>
  );
}
