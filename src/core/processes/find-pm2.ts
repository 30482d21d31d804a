import { ignoreErrorCodes } from "@/core/remote/remote-error";
import type { RemoteShell } from "@/core/remote/remote-shell";
import { runScript } from "@/core/remote/run-script";
import { joinArguments } from "@/core/remote/shell-quoting";

const LOGIN_SHELL_TIMEOUT_MS = 10_000;
const FORWARDED_VARIABLES = "PATH|PM2_HOME|NODE_ENV|LANG|NVM_DIR|FNM_DIR|VOLTA_HOME|ASDF_DIR|ASDF_DATA_DIR";
const FILTER_COMMAND = `grep -aE '^(${FORWARDED_VARIABLES})='`;

// Most startup files load a version manager only in an interactive shell.
const LOGIN_ENVIRONMENT_SCRIPT = `"$SHELL" -l -i -c 'echo; exec env' 2>/dev/null | ${FILTER_COMMAND}`;

// The last match wins, which is normally the newest Node.js version.
const SEARCH_SCRIPT = `
add_to_path() {
  command -v "$1" >/dev/null && return
  match=
  for directory in /usr/local/bin /opt/homebrew/bin "$HOME"/.npm-global/bin "$HOME"/.yarn/bin "$HOME"/.local/bin \\
    "$HOME"/.local/share/pnpm "\${ASDF_DATA_DIR:-$HOME/.asdf}"/installs/nodejs/*/.npm/bin \\
    "\${ASDF_DATA_DIR:-$HOME/.asdf}"/installs/nodejs/*/bin "\${VOLTA_HOME:-$HOME/.volta}"/bin \\
    "$HOME"/.fnm/node-versions/*/installation/bin "\${FNM_DIR:-$HOME/.local/share/fnm}"/node-versions/*/installation/bin \\
    "$HOME"/.config/nvm/versions/node/*/bin "\${NVM_DIR:-$HOME/.nvm}"/versions/node/*/bin; do
    [ -x "$directory/$1" ] && match=$directory
  done
  [ -n "$match" ] && PATH=$match:$PATH
}
add_to_path pm2 || exit
add_to_path node
env | ${FILTER_COMMAND}`;

/** Converts the "NAME=value" lines of `env` to a script that exports them. */
function toExportScript(output: string): string {
  return output
    .split("\n")
    .filter((line) => /^\w+=/.test(line))
    .map((assignment) => joinArguments(["export", assignment]))
    .join("; ");
}

/**
 * Returns a one-line script after which `pm2` runs, or null if pm2 is not installed. The login shell has priority over
 * the default PATH, so that the panel reaches the same daemon (PM2_HOME) as the user's terminal.
 */
export async function findPm2(shell: RemoteShell): Promise<string | null> {
  const login = await ignoreErrorCodes(
    runScript(shell, LOGIN_ENVIRONMENT_SCRIPT, LOGIN_SHELL_TIMEOUT_MS),
    "unreachable",
  );
  const search = await runScript(shell, toExportScript(login?.stdout ?? "") + SEARCH_SCRIPT);
  return toExportScript(search.stdout) || null;
}
