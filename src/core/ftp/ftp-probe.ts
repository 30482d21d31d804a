// Queries that need no data connection. All of them follow links.
import { isNegative, parseWorkingDirectory } from "./ftp-reply";
import { type FtpSession, sendCommand, sendSequence } from "./ftp-session";
import { parseTimeValue } from "./ftp-time";

/** Returns undefined unless `path` is a file and the server has SIZE. */
export async function probeSize(session: FtpSession, path: string): Promise<number | undefined> {
  // "213 1024"
  const digits = /^213 (\d+)/.exec((await sendCommand(session, `SIZE ${path}`)).text)?.[1];
  return digits === undefined ? undefined : Number(digits);
}

export async function probeModificationTime(session: FtpSession, path: string): Promise<number | undefined> {
  // "213 20240109172129"
  return parseTimeValue((await sendCommand(session, `MDTM ${path}`)).text.replace(/^213 /, ""));
}

/** Returns the server's own path for the directory at `path`, or undefined if it cannot be entered. */
export async function probeDirectory(session: FtpSession, path: string): Promise<string | undefined> {
  const commands = [`CWD ${path}`, "PWD", `CWD ${session.homeDirectory}`];
  const reply = await sendSequence(session, commands, commands.indexOf("PWD"));
  return isNegative(reply) ? undefined : (parseWorkingDirectory(reply) ?? path);
}
