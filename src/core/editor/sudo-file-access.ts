import { decodeLosslessUtf8 } from "@/core/encoding/lossless-utf8";
import type { RemoteClient } from "@/core/remote/remote-client";
import { RemoteError, type RemoteErrorCode } from "@/core/remote/remote-error";
import { getShell } from "@/core/remote/run-script";
import { readAfterRecovery } from "@/core/replacement/read-after-recovery";
import type { FileAccess, FileAccessDependencies, FileLocation } from "./file-access";
import { computePosixChecksum } from "./posix-checksum";
import { runSudoScript, type SudoScript } from "./run-sudo-script";

/** The exit codes of the scripts below. */
const ERROR_CODES = new Map<number | null, RemoteErrorCode>([
  [65, "size-mismatch"],
  [66, "not-found"],
  [69, "unsupported"],
]);

const REQUIRE_REGULAR_FILE = '[ -e "$1" ] || exit 66; [ -f "$1" ] || exit 69';
const SIZE_SCRIPT = `${REQUIRE_REGULAR_FILE}; wc -c < "$1"`;
/** Parameters: path, 1-based offset, length. */
const READ_SCRIPT = `${REQUIRE_REGULAR_FILE}; exec < "$1"; tail -c "+$2" | head -c "$3"`;
/** Parameters: path, checksum, length. The content is on standard input. */
const REPLACE_SCRIPT = [
  "set -e",
  // Gives a recreated file mode 0644. The directory from mktemp is private whatever the umask.
  "umask 022",
  // The dot protects a name that ends in a newline from the command substitution.
  'target=$(readlink -f "$1" && echo .)',
  `target=\${target%??}`,
  `staging=$(mktemp -d "\${target%/*}/.siteskiff-XXXXXX")`,
  `trap 'rm -rf "$staging"' EXIT`,
  'trap "" HUP PIPE',
  // The copy carries the owner, mode, ACL and security context over to the new content.
  'if [ -e "$target" ]; then cp -a "$target" "$staging/new"; fi',
  'cat > "$staging/new"',
  '[ "$(echo $(cksum < "$staging/new"))" = "$2 $3" ] || exit 65',
  // A rename would separate hard links, and it fails on a bind mount. Both are overwritten from the verified copy.
  '[ -z "$(find "$target" -prune -links +1 2>/dev/null)" ] && mv -f "$staging/new" "$target" && exit 0',
  'cp "$target" "$staging/original"',
  'cat "$staging/new" > "$target" && exit 0',
  'cmp -s "$staging/original" "$target" || cat "$staging/original" > "$target" || trap - EXIT',
  "exit 1",
].join("; ");

/** `password` is undefined for an account that sudo does not ask for one. */
export function createSudoFileAccess(
  dependencies: FileAccessDependencies,
  location: FileLocation,
  password: string | undefined,
): FileAccess {
  const { connections } = dependencies;
  const { serverId, path } = location;

  async function runScript(client: RemoteClient, script: SudoScript): Promise<Uint8Array> {
    const { exitCode, stdout, stderr } = await runSudoScript(getShell(client), script, password);
    if (exitCode === 0) return stdout;
    throw new RemoteError(ERROR_CODES.get(exitCode) ?? "operation-failed", { path, details: stderr });
  }

  function runReadOnlyScript(script: string, ...numbers: number[]): Promise<Uint8Array> {
    const args = [path, ...numbers.map(String)];
    return readAfterRecovery(dependencies, location, (client) => runScript(client, { script, args }));
  }

  return {
    getSize: async () => Number(decodeLosslessUtf8(await runReadOnlyScript(SIZE_SCRIPT))),
    readRange: (offset, endOffset) => runReadOnlyScript(READ_SCRIPT, offset + 1, endOffset - offset),
    async replaceContent(content, beforeCommit) {
      const args = [path, String(computePosixChecksum(content)), String(content.length)];
      await beforeCommit();
      await runScript(await connections.getClient(serverId), { script: REPLACE_SCRIPT, args, input: content });
    },
  };
}
