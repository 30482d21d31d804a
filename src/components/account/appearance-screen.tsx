import Moon from "lucide-react-native/icons/moon";
import Sun from "lucide-react-native/icons/sun";
import SunMoon from "lucide-react-native/icons/sun-moon";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FormScreen } from "@/components/ui/form-screen";
import { RadioRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { APPEARANCES } from "@/core/settings/settings";
import { useSettings } from "@/hooks/use-settings";

const APPEARANCE_ICONS = { system: SunMoon, light: Sun, dark: Moon };

export function AppearanceScreen(): ReactNode {
  const { t } = useTranslation();
  const [settings, changeSettings] = useSettings();
  return (
    <FormScreen title={t("account.appearance.title")} navigation="back">
      <View role="radiogroup" aria-label={t("account.appearance.title")}>
        <ListSection>
          {APPEARANCES.map((appearance) => (
            <RadioRow
              key={appearance}
              icon={APPEARANCE_ICONS[appearance]}
              label={appearance === "system" ? t("account.followSystem") : t(`account.appearance.${appearance}`)}
              description={appearance === "system" ? t("account.followSystemHint") : undefined}
              isSelected={settings.appearance === appearance}
              onSelect={() => changeSettings({ appearance })}
            />
          ))}
        </ListSection>
      </View>
    </FormScreen>
  );
}
