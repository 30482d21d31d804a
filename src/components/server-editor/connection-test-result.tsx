import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/banner";
import { ErrorBanner } from "@/components/ui/error-views";
import { ListSection } from "@/components/ui/list-section";
import { hasErrorCode } from "@/core/remote/remote-error";
import { useFormatters } from "@/hooks/use-formatters";
import { LegacyAlgorithmsRow } from "./option-fields";
import type { ConnectionTest } from "./use-connection-test";

const MIN_SHOWN_SECONDS = 0.1;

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
