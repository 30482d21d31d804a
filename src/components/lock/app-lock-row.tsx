import FingerprintPattern from "lucide-react-native/icons/fingerprint-pattern";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { SwitchRow } from "@/components/ui/list-row";
import { useDialogs } from "@/hooks/use-dialogs";
import { useStores } from "@/hooks/use-stores";

export function AppLockRow(): ReactNode {
  const { t } = useTranslation();
  const { appLock } = useStores();
  const { askChoice, showError } = useDialogs();
  const isEnabled = useStore(appLock, (state) => state.isEnabled);

  async function changeSetting(isOn: boolean): Promise<void> {
    const result = await appLock.setEnabled(isOn, isOn ? t("lock.prompt.enable") : t("lock.prompt.disable"));
    if (!isOn || result !== "no-passcode") return;
    await askChoice({
      title: t("lock.noPasscode.title"),
      message: t("lock.noPasscode.message"),
      choices: [],
      dismissLabel: t("common.ok"),
    });
  }

  return (
    <SwitchRow
      icon={FingerprintPattern}
      label={t("lock.setting.label")}
      description={t("lock.setting.description")}
      isOn={isEnabled}
      onChange={(isOn) => changeSetting(isOn).catch(showError)}
    />
  );
}
