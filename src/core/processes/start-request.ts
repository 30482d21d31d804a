import * as z from "zod/mini";
import { getBaseName, getParentPath, splitExtension, toAbsolutePath } from "@/core/remote/remote-path";
import { joinArguments } from "@/core/remote/shell-quoting";

export type StartRequestError = "scriptRequired" | "nameReserved";

const ECOSYSTEM_FILE = /\.(json|ya?ml|config\.[cm]?js)$/;
const NODE_SCRIPT = /\.[cm]?js$/;

/** pm2 reads a number as a process id, and "all" as every process. */
function isReservedName(name: string): boolean {
  return name === "all" || (name !== "" && !Number.isNaN(Number(name)));
}

export const startRequestSchema = z.object({
  scriptPath: z.string().check(z.trim(), z.minLength(1, "scriptRequired" satisfies StartRequestError)),
  /** Defaults to the script's name. */
  name: z.string().check(
    z.trim(),
    z.refine((name) => !isReservedName(name), "nameReserved" satisfies StartRequestError),
  ),
  /** The base of a relative `scriptPath`. Defaults to the script's directory. */
  workingDirectory: z.string().check(z.trim()),
});

export type StartRequest = z.infer<typeof startRequestSchema>;

function getDefaultName(scriptPath: string): string {
  const fileName = getBaseName(scriptPath);
  return [splitExtension(fileName).stem, fileName].find((name) => !isReservedName(name)) ?? scriptPath;
}

/** Returns the arguments of pm2 that start the absolute `scriptPath`. */
function getStartArguments(scriptPath: string, name: string): string[] {
  if (ECOSYSTEM_FILE.test(scriptPath)) return ["start", scriptPath];
  // pm2 hands a script that contains a space to `bash -c`, so such a path must be quoted for that second shell.
  const target = scriptPath.includes(" ")
    ? joinArguments(NODE_SCRIPT.test(scriptPath) ? ["exec", "node", scriptPath] : ["exec", scriptPath])
    : scriptPath;
  return ["start", target, `--name=${name || getDefaultName(scriptPath)}`];
}

/** Makes both paths absolute, so that neither can be read as an option. */
export function resolveStartRequest(
  request: StartRequest,
  homeDirectory: string,
): { scriptPath: string; workingDirectory: string; args: string[] } {
  const resolvePath = (baseDirectory: string, path: string): string =>
    toAbsolutePath(
      baseDirectory,
      path.replace(/^~(?=\/|$)/, () => homeDirectory),
    );
  const baseDirectory = resolvePath(homeDirectory, request.workingDirectory);
  const scriptPath = resolvePath(baseDirectory, request.scriptPath);
  return {
    scriptPath,
    workingDirectory: request.workingDirectory ? baseDirectory : getParentPath(scriptPath),
    args: getStartArguments(scriptPath, request.name),
  };
}
