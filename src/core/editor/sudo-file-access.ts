import { decodeLosslessUtf8, encodeLosslessUtf8 } from "@/core/encoding/lossless-utf8";
import { getShell } from "@/core/remote/run-script";
import { readAfterRecovery } from "@/core/replacement/read-after-recovery";
import type { FileAccess, FileAccessDependencies, FileLocation } from "./file-access";
import { runSudoScript, type SudoScript } from "./run-sudo-script";
import {
  createReadScript,
  createReplaceScript,
  createSizeScript,
  requireScriptSuccess,
  TARGET_CHANGED_EXIT_CODE,
} from "./sudo-scripts";

/** `password` is undefined for an account that sudo does not ask for one. */
export function createSudoFileAccess(
  dependencies: FileAccessDependencies,
  location: FileLocation,
  password: string | undefined,
): FileAccess {
  const { serverId, path } = location;

  function runReadOnlyScript(script: SudoScript): Promise<Uint8Array> {
    return readAfterRecovery(dependencies, location, async (client) =>
      requireScriptSuccess(await runSudoScript(getShell(client), script, password), path),
    );
  }

  return {
    getSize: async () => Number(decodeLosslessUtf8(await runReadOnlyScript(createSizeScript(path)))),
    readRange: (offset, endOffset) => runReadOnlyScript(createReadScript(path, offset, endOffset)),
    async replaceContent(content, checkForConflict) {
      const expectedText = await checkForConflict();
      const expectedContent = expectedText === undefined ? undefined : encodeLosslessUtf8(expectedText);
      const shell = getShell(await dependencies.connections.getClient(serverId));
      const result = await runSudoScript(shell, createReplaceScript(path, content, expectedContent), password);
      if (result.exitCode === TARGET_CHANGED_EXIT_CODE) await checkForConflict();
      requireScriptSuccess(result, path);
    },
  };
}
