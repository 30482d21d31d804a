import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionSheet } from "@/components/ui/action-sheet";
import { BannerButton } from "@/components/ui/banner";
import { ErrorBanner } from "@/components/ui/error-views";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { toDisplayText } from "@/core/encoding/lossless-utf8";
import { getBaseName } from "@/core/remote/remote-path";
import { fromStoredError, type StoredError } from "@/core/transfers/stored-error";
import type { TransferJob } from "@/core/transfers/transfer-job";
import { useAsyncValue } from "@/hooks/use-async-value";
import { useServices } from "@/hooks/use-services";
import { useStores } from "@/hooks/use-stores";
import { describeError } from "@/i18n/describe-error";
import { isLocalPermissionError } from "./use-file-error-dialog";
import { useJobActions } from "./use-job-actions";
import { useServerName } from "./use-job-description";

function JobError({ storedError }: { storedError: StoredError }): ReactNode {
  const { t } = useTranslation();
  const { openAppSettings } = useServices();
  const error = fromStoredError(storedError);
  return (
    <ErrorBanner error={error}>
      {isLocalPermissionError(error) && <BannerButton label={t("transfers.openSettings")} onPress={openAppSettings} />}
    </ErrorBanner>
  );
}

function omitDirectory(error: StoredError): StoredError {
  return { ...error, path: error.path && getBaseName(error.path) };
}

function FileFailures({ job }: { job: TransferJob }): ReactNode {
  const { t } = useTranslation();
  const { transfers } = useStores();
  const { value: failures, error } = useAsyncValue(`${job.id}:${job.failedFileCount}`, () =>
    transfers.getFileFailures(job.id),
  );
  if (!failures) return error !== undefined && <ErrorBanner error={error} />;

  const omittedCount = job.failedFileCount - failures.length;
  return (
    <ListSection title={t("transfers.files.failed", { count: job.failedFileCount })}>
      {failures.map((failure) => (
        <ListRow
          key={failure.relativePath}
          label={toDisplayText(failure.relativePath)}
          description={describeError(fromStoredError(omitDirectory(failure.error)), t).title}
        />
      ))}
      {omittedCount > 0 && <ListRow label={t("transfers.files.more", { count: omittedCount })} />}
    </ListSection>
  );
}

/** A job's actions, and the details of its failure. */
export function JobSheet({ job, onClose }: { job: TransferJob; onClose(): void }): ReactNode {
  const serverName = useServerName(job.serverId);
  const { getMenuActions } = useJobActions();
  const hasFileFailures = job.isDirectory && job.failedFileCount > 0;
  return (
    <ActionSheet
      title={toDisplayText(job.name)}
      subtitle={serverName}
      location={toDisplayText(job.remotePath)}
      notice={job.error && <JobError storedError={job.error} />}
      actions={getMenuActions(job)}
      onClose={onClose}
    >
      {hasFileFailures && <FileFailures job={job} />}
    </ActionSheet>
  );
}
