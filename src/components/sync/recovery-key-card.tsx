import Copy from "lucide-react-native/icons/copy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { GROUP_SEPARATOR } from "@/core/sync/recovery-key";
import { useCopyText } from "@/hooks/use-copy-text";

const GROUPS_PER_LINE = 4;

export function RecoveryKeyCard({ recoveryKey }: { recoveryKey: string }): ReactNode {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const groups = recoveryKey.split(GROUP_SEPARATOR);
  const lines = [groups.slice(0, GROUPS_PER_LINE).join(" "), groups.slice(GROUPS_PER_LINE).join(" ")];
  return (
    <Card className="gap-4 pt-5">
      <Text variant="mono" selectable className="text-center text-[20px] leading-9">
        {lines.join("\n")}
      </Text>
      <Button variant="secondary" icon={Copy} label={t("common.copy")} onPress={() => copyText(recoveryKey)} />
    </Card>
  );
}
