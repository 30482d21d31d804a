import { useTranslation } from "react-i18next";
import { describeError } from "@/i18n/describe-error";
import { playHaptic } from "@/lib/feedback";
import type { DialogRequest } from "@/stores/dialog-queue";
import { useStores } from "./use-stores";

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  dismissLabel?: string;
  isDestructive?: boolean;
}

interface Dialogs {
  /** Resolves with the chosen value, or null if the user dismissed the dialog. */
  askChoice<Value extends string>(request: DialogRequest<Value>): Promise<Value | null>;
  askConfirmation(confirmation: Confirmation): Promise<boolean>;
  showError(error: unknown): void;
}

export function useDialogs(): Dialogs {
  const { t } = useTranslation();
  const { dialogs } = useStores();

  return {
    async askChoice(request) {
      const answer = await dialogs.ask(request);
      return request.choices.find((choice) => choice.value === answer)?.value ?? null;
    },
    async askConfirmation({ confirmLabel, isDestructive, ...texts }) {
      const variant = isDestructive ? "destructive" : "primary";
      const answer = await dialogs.ask({ ...texts, choices: [{ value: "confirm", label: confirmLabel, variant }] });
      if (answer && isDestructive) playHaptic("warning");
      return answer !== null;
    },
    showError(error) {
      const { title, hint, details } = describeError(error, t);
      playHaptic("error");
      void dialogs.ask({ title, message: hint, details, choices: [], dismissLabel: t("common.ok") });
    },
  };
}
