// The scripts that read and replace a file as root, and the meaning of their exit codes.
import { decodeLosslessUtf8 } from "@/core/encoding/lossless-utf8";
import { RemoteError, type RemoteErrorCode } from "@/core/remote/remote-error";
import { computePosixChecksum } from "./posix-checksum";
import type { SudoResult, SudoScript } from "./run-sudo-script";

export const TARGET_CHANGED_EXIT_CODE = 75;
const ROLLBACK_FAILED_EXIT_CODE = 74;
const ERROR_CODES_BY_EXIT_CODE = new Map<number | null, RemoteErrorCode>([
  [65, "size-mismatch"],
  [66, "not-found"],
  [69, "unsupported"],
]);
// "cat: write error: No space left on device"
const FULL_DISK_TEXT = /No space left on device|quota exceeded/i;

const REQUIRE_REGULAR_FILE = '[ -e "$1" ] || exit 66; [ -f "$1" ] || exit 69';
const SIZE_SCRIPT = `${REQUIRE_REGULAR_FILE}; wc -c < "$1"`;
/** Parameters: path, 1-based offset, length. */
const READ_SCRIPT = `${REQUIRE_REGULAR_FILE}; exec < "$1"; tail -c "+$2" | head -c "$3"`;
/** Parameters: path, the size and checksum of standard input, and optionally those that the file must still have. */
const REPLACE_SCRIPT = [
  "set -e",
  "export LC_ALL=C",
  // Gives a recreated file mode 0644. The directory from mktemp is private whatever the umask.
  "umask 022",
  'has_size() { [ "$(echo $(wc -c < "$1"))" = "$2" ]; }',
  // Some builds of BusyBox lack cksum, which leaves only the size.
  'has_checksum() { ! command -v cksum > /dev/null || [ "$(echo $(cksum < "$1"))" = "$3 $2" ]; }',
  'has_content() { has_size "$@" && has_checksum "$@"; }',
  // The dot protects a name that ends in a newline from the command substitution.
  'target=$(readlink -f "$1" && echo .)',
  `target=\${target%??}`,
  `staging=$(mktemp -d "\${target%/*}/.siteskiff-XXXXXX")`,
  `trap 'rm -rf "$staging"' EXIT`,
  'trap "" HUP PIPE',
  // The copy carries the owner, mode, ACL and security context over to the new content.
  'if [ -e "$target" ]; then cp -a "$target" "$staging/new"; fi',
  'cat > "$staging/new"',
  'has_content "$staging/new" "$2" "$3" || exit 65',
  `[ $# -eq 3 ] || has_content "$target" "$4" "$5" || exit ${TARGET_CHANGED_EXIT_CODE}`,
  // A rename would separate hard links, and it fails on a bind mount. Both are overwritten from the verified copy.
  '[ -z "$(find "$target" -prune -links +1 2>/dev/null)" ] && mv -f "$staging/new" "$target" && exit 0',
  'cp "$target" "$staging/original"',
  'cat "$staging/new" > "$target" && exit 0',
  'cmp -s "$staging/original" "$target" && exit 1',
  'cat "$staging/original" > "$target" && exit 1',
  "trap - EXIT",
  'printf %s "$staging/original"',
  `exit ${ROLLBACK_FAILED_EXIT_CODE}`,
].join("; ");

function getSizeAndChecksum(content: Uint8Array): string[] {
  return [String(content.length), String(computePosixChecksum(content))];
}

/** Prints the size of `path`. */
export function createSizeScript(path: string): SudoScript {
  return { script: SIZE_SCRIPT, args: [path] };
}

/** Prints the bytes of `path` from `offset` up to `endOffset`. */
export function createReadScript(path: string, offset: number, endOffset: number): SudoScript {
  return { script: READ_SCRIPT, args: [path, String(offset + 1), String(endOffset - offset)] };
}

/** Exits with TARGET_CHANGED_EXIT_CODE if `path` no longer has `expectedContent` once `content` has arrived. */
export function createReplaceScript(path: string, content: Uint8Array, expectedContent?: Uint8Array): SudoScript {
  const args = [path, ...getSizeAndChecksum(content), ...(expectedContent ? getSizeAndChecksum(expectedContent) : [])];
  return { script: REPLACE_SCRIPT, args, input: content };
}

/** Returns what a script printed, or throws the error that its exit code stands for. */
export function requireScriptSuccess({ exitCode, stdout, stderr: details }: SudoResult, path: string): Uint8Array {
  if (exitCode === 0) return stdout;
  if (exitCode === ROLLBACK_FAILED_EXIT_CODE) {
    throw new RemoteError("rollback-failed", { path: decodeLosslessUtf8(stdout), details });
  }
  const defaultCode = FULL_DISK_TEXT.test(details) ? "disk-full" : "operation-failed";
  throw new RemoteError(ERROR_CODES_BY_EXIT_CODE.get(exitCode) ?? defaultCode, { path, details });
}
