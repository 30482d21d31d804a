import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ListSection } from "@/components/ui/list-section";
import { Sheet } from "@/components/ui/sheet";
import { SheetTitle } from "@/components/ui/sheet-title";
import { Text } from "@/components/ui/text";
import type { BrowserEntry } from "@/core/browser/browser-entry";
import { formatOctalMode, formatSymbolicMode } from "@/core/browser/permissions";
import { toDisplayText } from "@/core/encoding/lossless-utf8";
import { useFormatters } from "@/hooks/use-formatters";

export function DetailsSheet({ entry, onClose }: { entry: BrowserEntry; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { formatBytes, formatNumber, formatFullDateTime } = useFormatters();
  const { name, path, type, size, modifiedAt, mode, owner, group, linkText } = entry;
  const rows = [
    { label: t("browser.path"), value: path },
    { label: t("browser.details.target"), value: linkText },
    {
      label: t("browser.details.size"),
      value:
        type === "file" && t("browser.details.exactSize", { size: formatBytes(size), byteCount: formatNumber(size) }),
    },
    { label: t("browser.details.modified"), value: modifiedAt !== undefined && formatFullDateTime(modifiedAt) },
    {
      label: t("browser.actions.permissions"),
      value: mode !== undefined && `${formatSymbolicMode(mode)} (${formatOctalMode(mode)})`,
    },
    { label: t("browser.details.owner"), value: owner && `${owner}:${group ?? ""}` },
  ];

  return (
    <Sheet label={t("common.details")} onClose={onClose}>
      <SheetTitle title={toDisplayText(name)} subtitle={t(`browser.types.${type}`)} />
      <ListSection>
        {rows.map(({ label, value }) =>
          value ? (
            <View key={label} accessible className="gap-0.5 px-3.5 py-2.5">
              <Text variant="meta">{label}</Text>
              <Text variant="mono" selectable className="text-[13px] leading-5">
                {toDisplayText(value)}
              </Text>
            </View>
          ) : null,
        )}
      </ListSection>
    </Sheet>
  );
}
