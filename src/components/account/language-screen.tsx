import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FormScreen } from "@/components/ui/form-screen";
import { RadioRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { LANGUAGE_NAMES, LANGUAGES } from "@/core/settings/languages";
import { useSettings } from "@/hooks/use-settings";

export function LanguageScreen(): ReactNode {
  const { t } = useTranslation();
  const [settings, changeSettings] = useSettings();
  return (
    <FormScreen title={t("account.language")} navigation="back">
      <View role="radiogroup" aria-label={t("account.language")}>
        <ListSection>
          <RadioRow
            label={t("account.followSystem")}
            description={t("account.followSystemHint")}
            isSelected={settings.language === "system"}
            onSelect={() => changeSettings({ language: "system" })}
          />
          {LANGUAGES.map((language) => (
            <RadioRow
              key={language}
              label={LANGUAGE_NAMES[language]}
              isSelected={settings.language === language}
              onSelect={() => changeSettings({ language })}
            />
          ))}
        </ListSection>
      </View>
    </FormScreen>
  );
}
