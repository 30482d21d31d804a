import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/banner";
import { ErrorBanner } from "@/components/ui/error-views";
import { ListSection } from "@/components/ui/list-section";
import { hasErrorCode } from "@/core/remote/remote-error";
import { fromServerForm, type ServerForm } from "@/core/servers/server-form";
import { testConnection } from "@/core/servers/test-connection";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useFormatters } from "@/hooks/use-formatters";
import { useStores } from "@/hooks/use-stores";
import { playHaptic } from "@/lib/feedback";
import { LegacyAlgorithmsRow } from "./option-fields";

const MIN_SHOWN_SECONDS = 0.1;

interface ConnectionTest {
  run(values: ServerForm): Promise<void>;
  isPending: boolean;
  error: unknown;
  durationMs?: number;
}

/** The result is cleared as soon as the form changes. */
export function useConnectionTest(form: UseFormReturn<ServerForm>): ConnectionTest {
  const stores = useStores();
  const [durationMs, setDurationMs] = useState<number>();
  const { clearError, ...action } = useAsyncAction(async (values: ServerForm) => {
    const { settings, credential } = fromServerForm(values);
    setDurationMs(undefined);
    setDurationMs(await testConnection(stores, { ...settings, bookmarks: [] }, credential));
    playHaptic("success");
  });

  const clearResult = useEffectEvent(() => {
    setDurationMs(undefined);
    if (action.error) clearError();
  });
  useEffect(() => form.subscribe({ formState: { values: true }, callback: clearResult }), [form]);
  return { ...action, durationMs };
}

export function ConnectionTestResult({ error, durationMs = 0 }: ConnectionTest): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  if (error) {
    return (
      <>
        <ErrorBanner error={error} />
        {hasErrorCode(error, "no-common-algorithm") && (
          <ListSection>
            <LegacyAlgorithmsRow />
          </ListSection>
        )}
      </>
    );
  }
  const seconds = formatNumber(Math.max(MIN_SHOWN_SECONDS, durationMs / 1000));
  return <Banner tone="success" title={t("serverEditor.testSucceeded", { seconds })} />;
}
