import CircleAlert from "lucide-react-native/icons/circle-alert";
import KeyRound from "lucide-react-native/icons/key-round";
import Lock from "lucide-react-native/icons/lock";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import Unplug from "lucide-react-native/icons/unplug";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { hasErrorCode, isNetworkError, RemoteError, type RemoteErrorCode } from "@/core/remote/remote-error";
import { describeError } from "@/i18n/describe-error";
import { Banner } from "./banner";
import { Button } from "./button";
import { DetailsDisclosure } from "./details-disclosure";
import type { IconComponent } from "./icon";
import { StatePanel } from "./state-panel";

const ERROR_ICONS: Partial<Record<RemoteErrorCode, IconComponent>> = {
  "host-untrusted": ShieldAlert,
  "host-identity-changed": ShieldAlert,
  "no-common-algorithm": ShieldAlert,
  "tls-unavailable": ShieldAlert,
  "tls-required": ShieldAlert,
  "tls-failed": ShieldAlert,
  "login-refused": KeyRound,
  "permission-denied": Lock,
  "server-locked": Lock,
};

function getErrorIcon(error: unknown): IconComponent {
  if (isNetworkError(error)) return Unplug;
  return (error instanceof RemoteError && ERROR_ICONS[error.code]) || CircleAlert;
}

interface ErrorPanelProps {
  error: unknown;
  onRetry?(): void;
  /** Further actions. */
  children?: ReactNode;
}

export function ErrorPanel({ error, onRetry, children }: ErrorPanelProps): ReactNode {
  const { t } = useTranslation();
  const { title, hint, details } = describeError(error, t);
  const tone = hasErrorCode(error, "cancelled", "server-missing") ? "neutral" : "destructive";
  return (
    <StatePanel icon={getErrorIcon(error)} tone={tone} title={title} message={hint}>
      {onRetry && <Button label={t("common.retry")} onPress={onRetry} />}
      {children}
      {details ? <DetailsDisclosure details={details} isCentered /> : null}
    </StatePanel>
  );
}

export function ErrorBanner({
  error,
  className,
  children,
}: {
  error: unknown;
  className?: string;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { title, hint, details } = describeError(error, t);
  return (
    <Banner tone="destructive" title={title} message={hint} className={className}>
      {children}
      {details ? <DetailsDisclosure details={details} /> : null}
    </Banner>
  );
}
