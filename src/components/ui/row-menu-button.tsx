import Ellipsis from "lucide-react-native/icons/ellipsis";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { cn } from "@/lib/cn";
import { IconButton } from "./button";

interface RowMenuButtonProps {
  name: string;
  onPress(): void;
  /** Positions the button over its row. */
  className: string;
}

/** Opens a row's long-press menu with a pointer or a keyboard. */
export function RowMenuButton({ name, onPress, className }: RowMenuButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className={cn("absolute justify-center", className)}>
      <IconButton variant="ghost" icon={Ellipsis} label={t("common.actionsFor", { name })} onPress={onPress} />
    </View>
  );
}
