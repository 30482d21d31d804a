import { ignoreRejection } from "@/core/async/ignore-rejection";
import { decodeLosslessUtf8 } from "@/core/encoding/lossless-utf8";
import { ignoreErrorCodes, RemoteError, type RemoteErrorCode } from "@/core/remote/remote-error";
import type { ControlConnection } from "./control-connection";
import { runTransfer, type TransferRequest } from "./data-transfer";
import type { FtpSession } from "./ftp-session";
import { type ListedEntry, parseFactsLine, parseListing, parseListLine } from "./listing-parser";
import { requirePositive } from "./reply-error";

export const MAX_LISTING_BYTES = 64 * 1024 * 1024;

/** Replies with code 226 that follow an incomplete listing. */
const INCOMPLETE_LISTING_TEXTS: [string, RemoteErrorCode][] = [
  // vsftpd
  ["failed to open directory", "permission-denied"],
  // Pure-FTPd
  ["we were unable to read", "permission-denied"],
  ["Output truncated", "limit-exceeded"],
];

async function downloadListing(
  session: FtpSession,
  connection: ControlConnection,
  request: Omit<TransferRequest, "transferData">,
): Promise<string> {
  const { path } = request;
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  const reply = await runTransfer(session, connection, {
    ...request,
    async transferData(stream) {
      for (let chunk = await stream.read(); chunk; chunk = await stream.read()) {
        byteCount += chunk.length;
        if (byteCount > MAX_LISTING_BYTES) {
          throw new RemoteError("limit-exceeded", { path, details: `The listing exceeds ${MAX_LISTING_BYTES} bytes` });
        }
        chunks.push(chunk);
      }
      stream.end();
    },
  });
  const errorCode = INCOMPLETE_LISTING_TEXTS.find(([text]) => reply.text.includes(text))?.[1];
  if (errorCode) throw new RemoteError(errorCode, { path, details: reply.text });
  return decodeLosslessUtf8(Buffer.concat(chunks));
}

/** Servers read the argument of LIST as options and a glob pattern, so this lists the working directory instead. */
function runListCommand(session: FtpSession, command: string, path: string): Promise<string> {
  return session.pool.withConnection("listing", async (connection) => {
    const precondition = connection.send(`CWD ${path}`).then((reply) => requirePositive(reply, path));
    try {
      return await downloadListing(session, connection, { command, path, precondition });
    } finally {
      // Windows cannot delete or rename the working directory of a connection.
      ignoreRejection(connection.send(`CWD ${session.homeDirectory}`));
    }
  });
}

/** Lists with LIST, which shows link targets, but has imprecise times. */
export async function listWithoutFacts(session: FtpSession, path: string): Promise<ListedEntry[]> {
  // A server that takes "-a" for a file name refuses it, or lists nothing. That is not remembered: a directory that
  // appears between the two attempts looks the same, and would hide dotfiles for the rest of the session.
  const fullListing = runListCommand(session, "LIST -a", path);
  const text = await ignoreErrorCodes(fullListing, "operation-failed", "not-found", "unsupported");
  return parseListing(text || (await runListCommand(session, "LIST", path)), path, parseListLine);
}

/** Returns undefined if the server has no MLSD. */
async function listWithFacts(session: FtpSession, path: string): Promise<ListedEntry[] | undefined> {
  if (session.unsupportedCommands.has("MLSD")) return undefined;
  const listing = session.pool.withConnection("listing", (connection) =>
    downloadListing(session, connection, { command: `MLSD ${path}`, path }),
  );
  const text = await ignoreErrorCodes(listing, "unsupported");
  if (text !== null) return parseListing(text, path, parseFactsLine);
  session.unsupportedCommands.add("MLSD");
  return undefined;
}

export async function listFtpDirectory(session: FtpSession, path: string): Promise<ListedEntry[]> {
  const [entries, plainEntries] = await Promise.all([
    listWithFacts(session, path),
    session.quirks.hidesBrokenLinks ? listWithoutFacts(session, path) : [],
  ]);
  if (!entries) return listWithoutFacts(session, path);
  const names = new Set(entries.map((entry) => entry.name));
  return [...entries, ...plainEntries.filter((entry) => entry.type === "symlink" && !names.has(entry.name))];
}
