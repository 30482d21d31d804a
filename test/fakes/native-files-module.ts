const FUNCTION_NAMES = [
  "setModifiedAt",
  "persistAccess",
  "restoreAccess",
  "statDocument",
  "listDocuments",
  "openDocument",
  "readDocument",
  "closeDocument",
  "acquireWakeLock",
];

/** Replaces src/adapters/files/native-files-module.ts, whose native code cannot run in Jest. */
export const nativeFilesModule: Record<string, jest.Mock> = Object.fromEntries(
  FUNCTION_NAMES.map((name) => [name, jest.fn(() => Promise.resolve())]),
);

export function createNativeError(code: string): Error {
  return Object.assign(new Error(`Native failure ${code}`), { code });
}
