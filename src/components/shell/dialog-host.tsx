import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { Button } from "@/components/ui/button";
import { DetailsDisclosure } from "@/components/ui/details-disclosure";
import { Dialog } from "@/components/ui/dialog";
import { useStores } from "@/hooks/use-stores";

/** Shows the oldest pending request of useDialogs. */
export function DialogHost(): ReactNode {
  const { t } = useTranslation();
  const prompt = useStore(useStores().dialogs, (prompts) => prompts.at(0));
  if (!prompt) return null;

  const { title, message, details, choices, dismissLabel } = prompt.request;
  return (
    <Dialog key={prompt.id} title={title} message={message} onClose={() => prompt.respond(null)}>
      {details ? <DetailsDisclosure details={details} /> : null}
      <View className="gap-2">
        {choices.map(({ value, label, variant }) => (
          <Button key={value} label={label} variant={variant} onPress={() => prompt.respond(value)} />
        ))}
        <Button
          variant={choices.length > 1 ? "ghost" : "secondary"}
          label={dismissLabel ?? t("common.cancel")}
          onPress={() => prompt.respond(null)}
        />
      </View>
    </Dialog>
  );
}
