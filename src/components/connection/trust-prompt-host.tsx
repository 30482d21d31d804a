import ShieldAlert from "lucide-react-native/icons/shield-alert";
import ShieldQuestionMark from "lucide-react-native/icons/shield-question-mark";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import type { PendingPrompt } from "@/core/async/prompt-queue";
import { formatFingerprint, formatKeyType } from "@/core/servers/fingerprint";
import { CERTIFICATE_KEY_TYPE, type HostIdentity } from "@/core/servers/known-hosts";
import type { TrustRequest } from "@/core/servers/login-options";
import { useFormatters } from "@/hooks/use-formatters";
import { useIsCompact } from "@/hooks/use-is-compact";
import { useStores } from "@/hooks/use-stores";
import { cn } from "@/lib/cn";

interface FingerprintCardProps {
  caption: string;
  identity: HostIdentity;
  className?: string;
}

function FingerprintCard({ caption, identity, className }: FingerprintCardProps): ReactNode {
  return (
    <Card className={cn("gap-1", className)}>
      <Text variant="meta">{caption}</Text>
      <Text variant="mono" selectable className="text-[13px] leading-5">
        {formatFingerprint(identity)}
      </Text>
    </Card>
  );
}

function TrustPrompt({ request, respond }: PendingPrompt<TrustRequest, boolean>): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isCompact = useIsCompact();
  const { address, identity, previousHost } = request;
  const subject = identity.keyType === CERTIFICATE_KEY_TYPE ? "certificate" : "key";
  const identityStatus = previousHost ? "changed" : "new";
  const title = t(`connection.trust.${subject}.${identityStatus}Title`);
  const keyType = formatKeyType(identity.keyType);

  return (
    <Sheet label={title} onClose={() => respond(false)}>
      <View className="items-center gap-2 pb-1 pt-3">
        {!isCompact && (
          <IconTile
            size="hero"
            icon={previousHost ? ShieldAlert : ShieldQuestionMark}
            tone={previousHost ? "destructive" : "primary"}
          />
        )}
        <Text
          variant="screenTitle"
          role="heading"
          className={cn("text-center", previousHost && "text-destructive-text")}
        >
          {title}
        </Text>
        <Text className="max-w-full text-center text-muted-foreground">
          {t(`connection.trust.${subject}.${identityStatus}Message`, { host: address.host })}
        </Text>
      </View>
      {previousHost ? (
        <>
          <FingerprintCard
            identity={previousHost}
            caption={t("connection.trust.trustedOn", {
              date: formatDate(previousHost.trustedAt),
              keyType: formatKeyType(previousHost.keyType),
            })}
          />
          <FingerprintCard
            identity={identity}
            caption={t("connection.trust.offeredNow", { keyType })}
            className="border-destructive"
          />
          <Button label={t("common.cancel")} onPress={() => respond(false)} />
          <Button
            variant="destructiveLink"
            label={t(`connection.trust.${subject}.trustChanged`)}
            onPress={() => respond(true)}
          />
        </>
      ) : (
        <>
          <FingerprintCard identity={identity} caption={t("connection.trust.fingerprint", { keyType })} />
          <Button label={t("connection.trust.trust")} onPress={() => respond(true)} />
          <Button variant="secondary" label={t("common.cancel")} onPress={() => respond(false)} />
        </>
      )}
    </Sheet>
  );
}

/** Asks about an unknown or changed host key or certificate. */
export function TrustPromptHost(): ReactNode {
  const prompt = useStore(useStores().loginPrompts.trust, (prompts) => prompts.at(0));
  return prompt && <TrustPrompt key={prompt.id} {...prompt} />;
}
