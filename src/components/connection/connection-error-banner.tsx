import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Unplug from "lucide-react-native/icons/unplug";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/banner";
import { IconButton } from "@/components/ui/button";
import { useHasLargeText } from "@/components/ui/use-has-large-text";
import { describeError } from "@/i18n/describe-error";
import { useConnectionRetry } from "./use-connection-retry";

interface ConnectionErrorBannerProps {
  serverId: string;
  /** A network error. */
  error: unknown;
  onRetry(): void;
  className?: string;
}

/** Goes above rows that were loaded before the connection failed, and leaves most of the screen to them. */
export function ConnectionErrorBanner({ serverId, error, onRetry, className }: ConnectionErrorBannerProps): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { isOffline, retryConnection } = useConnectionRetry(serverId, error, onRetry);
  return (
    <Banner
      tone="warning"
      icon={isOffline ? WifiOff : Unplug}
      title={isOffline ? t("connection.offline.title") : describeError(error, t).title}
      message={hasLargeText ? undefined : t("connection.outdated")}
      accessory={
        <IconButton icon={RefreshCw} label={t("common.retry")} onPress={retryConnection} className="bg-background" />
      }
      className={className}
    />
  );
}
