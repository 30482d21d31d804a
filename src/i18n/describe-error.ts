import type { TFunction } from "i18next";
import { BillingError } from "@/core/account/billing-error";
import { ApiError } from "@/core/api/api-error";
import { SudoError } from "@/core/editor/sudo-error";
import { toDisplayText } from "@/core/encoding/lossless-utf8";
import { LocalFileError } from "@/core/files/local-files";
import { ImportError } from "@/core/import/import-error";
import { KeyError } from "@/core/keys/key-error";
import { getErrorMessage, RemoteError } from "@/core/remote/remote-error";
import { StorageError } from "@/core/storage/storage-error";
import { SyncError } from "@/core/sync/sync-error";

export interface ErrorDescription {
  /** What happened. */
  title: string;
  /** What to do next. */
  hint: string;
  /** The server's or the system's own words. */
  details?: string;
}

function describeApiError({ code, message, retryAfterSeconds }: ApiError, t: TFunction): ErrorDescription {
  switch (code) {
    case "rateLimited":
      return {
        title: t("account.errors.rateLimited.title"),
        hint: t("account.errors.rateLimited.hint", { count: Math.max(1, Math.ceil(retryAfterSeconds / 60)) }),
      };
    case "codeIncorrect":
    case "codeExpired":
    case "unauthorized":
    case "tierRequired":
    case "purchaseClaimed":
    case "bodyTooLarge":
    case "mailUnavailable":
      return { title: t(`account.errors.${code}.title`), hint: t(`account.errors.${code}.hint`) };
    case "unreachable":
      return { title: t(`account.errors.${code}.title`), hint: t(`account.errors.${code}.hint`), details: message };
    case "receiptInvalid":
    case "storeNotConfigured":
      return { title: t("plans.errors.unverified.title"), hint: t("plans.errors.unverified.hint"), details: message };
    default:
      return { title: t("account.errors.refused.title"), hint: t("account.errors.refused.hint"), details: message };
  }
}

export function describeError(error: unknown, t: TFunction): ErrorDescription {
  if (error instanceof RemoteError) {
    const path = toDisplayText(error.path ?? "/");
    return {
      title: t(`errors.remote.${error.code}.title`, { path }),
      hint: t(`errors.remote.${error.code}.hint`, { path }),
      details: error.details,
    };
  }
  const details = getErrorMessage(error);
  if (error instanceof LocalFileError) {
    return { title: t(`errors.local.${error.code}.title`), hint: t(`errors.local.${error.code}.hint`), details };
  }
  if (error instanceof StorageError) {
    return { title: t(`errors.storage.${error.code}.title`), hint: t(`errors.storage.${error.code}.hint`), details };
  }
  if (error instanceof KeyError) {
    return { title: t(`keys.errors.${error.code}.title`), hint: t(`keys.errors.${error.code}.hint`) };
  }
  if (error instanceof ImportError) {
    return { title: t(`import.reasons.${error.code}`), hint: t(`import.hints.${error.code}`), details: error.details };
  }
  if (error instanceof SudoError) {
    return {
      title: t(`editor.sudo.errors.${error.code}.title`),
      hint: t(`editor.sudo.errors.${error.code}.hint`),
      details: error.details,
    };
  }
  if (error instanceof ApiError) return describeApiError(error, t);
  if (error instanceof BillingError) {
    return { title: t("plans.errors.store.title"), hint: t("plans.errors.store.hint"), details };
  }
  if (error instanceof SyncError) {
    return { title: t(`sync.errors.${error.code}.title`), hint: t(`sync.errors.${error.code}.hint`) };
  }
  return { title: t("errors.unexpected.title"), hint: t("errors.unexpected.hint"), details };
}
