import { type ReactNode, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { Image, ScrollView, View } from "react-native";
import { KeyboardController, KeyboardEvents } from "react-native-keyboard-controller";
import { useStore } from "zustand";
import { Button } from "@/components/ui/button";
import { ErrorBanner } from "@/components/ui/error-views";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useServices } from "@/hooks/use-services";
import { useStores } from "@/hooks/use-stores";
import { useTheme } from "@/theme/theme";

const LOGOS = { light: require("../../../assets/splash.png"), dark: require("../../../assets/splash-dark.png") };
const LOGO_SIZE_PT = 128;

/** A covered field or web view can have the focus, or take it when a prompt opens. */
function useSuppressedKeyboard(): void {
  useEffect(() => {
    void KeyboardController.dismiss();
    const subscription = KeyboardEvents.addListener("keyboardDidShow", () => KeyboardController.dismiss());
    return () => subscription.remove();
  }, []);
}

export function LockScreen(): ReactNode {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const { appLock } = useStores();
  const needsPrompt = useStore(appLock, (state) => state.needsPrompt);
  const isForeground = useStore(useServices().deviceStatus, (status) => status.isForeground);
  const unlocking = useAsyncAction(() => appLock.unlock(t("lock.prompt.unlock")));
  const startUnlocking = useEffectEvent(unlocking.run);
  const shouldPrompt = needsPrompt && isForeground && !unlocking.isPending;
  useEffect(() => {
    if (shouldPrompt) void startUnlocking();
  }, [shouldPrompt]);
  useSuppressedKeyboard();

  return (
    <Screen>
      <ScrollView contentContainerClassName="grow items-center justify-center p-5">
        <View className="w-full max-w-[320px] items-center gap-3">
          <Image aria-hidden source={LOGOS[scheme]} style={{ width: LOGO_SIZE_PT, height: LOGO_SIZE_PT }} />
          <Text variant="tabTitle" role="heading" className="text-center">
            {t("lock.locked.title")}
          </Text>
          <Text className="text-center text-muted-foreground">{t("lock.locked.message")}</Text>
          {unlocking.error !== undefined && <ErrorBanner error={unlocking.error} className="self-stretch" />}
          <Button
            label={t("lock.unlock")}
            isBusy={unlocking.isPending}
            onPress={unlocking.run}
            className="mt-3 self-stretch"
          />
        </View>
      </ScrollView>
    </Screen>
  );
}
