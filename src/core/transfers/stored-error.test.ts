import { LocalFileError } from "@/core/files/local-files";
import { RemoteError } from "@/core/remote/remote-error";
import { StorageError } from "@/core/storage/storage-error";
import { describeError } from "@/i18n/describe-error";
import { fromStoredError, toStoredError } from "./stored-error";

const translate = (key, values) => JSON.stringify([key, values]);

test.each([
  new RemoteError("permission-denied", { path: "/etc/shadow", details: "Permission denied" }),
  new LocalFileError("disk-full", "ENOSPC"),
  new StorageError("write-failed", "transfers.0", "database or disk is full"),
  new TypeError("undefined is not a function"),
])("%s has the same description after storage", (error) => {
  const restoredError = fromStoredError(JSON.parse(JSON.stringify(toStoredError(error))));

  expect(describeError(restoredError, translate)).toEqual(describeError(error, translate));
});
