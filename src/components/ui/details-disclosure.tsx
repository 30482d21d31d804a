import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Copy from "lucide-react-native/icons/copy";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useCopyText } from "@/hooks/use-copy-text";
import { cn } from "@/lib/cn";
import { IconButton } from "./button";
import { Icon } from "./icon";
import { Text } from "./text";

const MAX_VISIBLE_LINES = 12;

/** Shows a server's own reply on request, with a button that copies it. */
export function DetailsDisclosure({ details, isCentered }: { details: string; isCentered?: boolean }): ReactNode {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View className={cn(!isExpanded && "-mb-2.5")}>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className={cn("min-h-11 flex-row items-center gap-1 active:opacity-70", isCentered && "justify-center")}
      >
        <Text variant="subtitle" className="font-medium">
          {t("common.details")}
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={16} color="muted-foreground" />
      </Pressable>
      {isExpanded && (
        <View className="flex-row items-start rounded-[10px] border border-border bg-background pl-3">
          <Text variant="mono" selectable numberOfLines={MAX_VISIBLE_LINES} className="my-3.5 flex-1">
            {details}
          </Text>
          <IconButton variant="ghost" icon={Copy} label={t("common.copy")} onPress={() => copyText(details)} />
        </View>
      )}
    </View>
  );
}
