import type { TFunction } from "i18next";
import { toDisplayText } from "@/core/encoding/lossless-utf8";
import { LocalFileError } from "@/core/files/local-files";
import { KeyError } from "@/core/keys/key-error";
import { getErrorMessage, RemoteError } from "@/core/remote/remote-error";
import { StorageError } from "@/core/storage/storage-error";

export interface ErrorDescription {
  /** What happened. */
  title: string;
  /** What to do next. */
  hint: string;
  /** The server's or the system's own words. */
  details?: string;
}

export function describeError(error: unknown, t: TFunction): ErrorDescription {
  if (error instanceof RemoteError) {
    return {
      title: t(`errors.remote.${error.code}.title`, { path: toDisplayText(error.path ?? "/") }),
      hint: t(`errors.remote.${error.code}.hint`),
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
  return { title: t("errors.unexpected.title"), hint: t("errors.unexpected.hint"), details };
}
