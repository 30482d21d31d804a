import ChevronRight from "lucide-react-native/icons/chevron-right";
import House from "lucide-react-native/icons/house";
import { Fragment, type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { toDisplayText } from "@/core/encoding/lossless-utf8";
import { splitPath } from "@/core/remote/remote-path";
import { cn } from "@/lib/cn";
import { EdgeFade } from "./edge-fade";

const SEGMENT_CLASS = "min-h-11 min-w-11 items-center justify-center active:opacity-70";

export function Breadcrumb({ path, onSelect }: { path: string; onSelect(path: string): void }): ReactNode {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const names = splitPath(path);

  function scrollToEnd(): void {
    scrollRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <View className="flex-1">
      <ScrollView
        ref={scrollRef}
        horizontal
        role="navigation"
        aria-label={t("browser.path")}
        showsHorizontalScrollIndicator={false}
        onLayout={scrollToEnd}
        onContentSizeChange={scrollToEnd}
        contentContainerClassName="items-center"
      >
        <Pressable role="button" aria-label={t("browser.root")} onPress={() => onSelect("/")} className={SEGMENT_CLASS}>
          <Icon icon={House} size={16} color={names.length === 0 ? "foreground" : "muted-foreground"} />
        </Pressable>
        {names.map((name, index) => {
          const segmentPath = `/${names.slice(0, index + 1).join("/")}`;
          const isCurrent = index === names.length - 1;
          return (
            <Fragment key={segmentPath}>
              <Icon icon={ChevronRight} size={14} color="muted-foreground" />
              <Pressable role="button" onPress={() => onSelect(segmentPath)} className={cn(SEGMENT_CLASS, "px-1")}>
                <View className={cn("max-w-[200px] rounded-lg py-1", isCurrent && "bg-muted px-2.5")}>
                  <Text
                    variant="mono"
                    numberOfLines={1}
                    ellipsizeMode="middle"
                    className={cn("text-[13px]", !isCurrent && "text-muted-foreground")}
                  >
                    {toDisplayText(name)}
                  </Text>
                </View>
              </Pressable>
            </Fragment>
          );
        })}
      </ScrollView>
      <EdgeFade />
    </View>
  );
}
