import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RadioRow, SwitchRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { Sheet } from "@/components/ui/sheet";
import { SheetTitle } from "@/components/ui/sheet-title";
import { SORT_KEYS } from "@/core/settings/settings";
import { useSettings } from "@/hooks/use-settings";

/** Separate from SortSheet, so that a change of the settings does not render the sheet. */
function SortOptions(): ReactNode {
  const { t } = useTranslation();
  const [settings, changeSettings] = useSettings();
  return (
    <>
      <ListSection>
        {SORT_KEYS.map((sortKey) => (
          <RadioRow
            key={sortKey}
            label={t(`browser.sort.${sortKey}`)}
            isSelected={sortKey === settings.sortKey}
            onSelect={() => changeSettings({ sortKey, sortsDescending: sortKey !== "name" })}
          />
        ))}
      </ListSection>
      <ListSection>
        <SwitchRow
          label={t("browser.sort.descending")}
          isOn={settings.sortsDescending}
          onChange={(sortsDescending) => changeSettings({ sortsDescending })}
        />
        <SwitchRow
          label={t("browser.sort.showHidden")}
          isOn={settings.showsHiddenFiles}
          onChange={(showsHiddenFiles) => changeSettings({ showsHiddenFiles })}
        />
      </ListSection>
    </>
  );
}

export function SortSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet label={t("browser.sort.title")} onClose={onClose}>
      <SheetTitle title={t("browser.sort.title")} />
      <SortOptions />
    </Sheet>
  );
}
