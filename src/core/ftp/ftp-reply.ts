import { toBuffer } from "@/core/encoding/buffer";
import { decodeByteString } from "@/core/encoding/lossless-utf8";
import { RemoteError } from "@/core/remote/remote-error";

export const MAX_REPLY_BYTES = 1024 * 1024;
// "230 Login successful." or "211-Features:"
const FIRST_LINE = /^[1-5]\d\d([ -]|$)/;
const MAX_QUOTED_LENGTH = 200;

export interface FtpReply {
  code: number;
  /** All lines, including their codes, joined by "\n". */
  text: string;
}

export interface ReplyParser {
  /** Returns the replies that `bytes` completes. Throws "protocol-error" or "limit-exceeded". */
  parseChunk(bytes: Uint8Array): FtpReply[];
  hasPartialReply(): boolean;
}

export function isPreliminary(reply: FtpReply): boolean {
  return reply.code < 200;
}

export function isNegative(reply: FtpReply): boolean {
  return reply.code >= 400;
}

/** Parses the control connection's stream (RFC 959, section 4.2). */
export function createReplyParser(): ReplyParser {
  let partialLine = "";
  let lines: string[] = [];
  let replyBytes = 0;

  function countBytes(byteCount: number): void {
    replyBytes += byteCount;
    if (replyBytes > MAX_REPLY_BYTES) {
      throw new RemoteError("limit-exceeded", { details: `A reply exceeds ${MAX_REPLY_BYTES} bytes` });
    }
  }

  function parseLine(line: string): FtpReply | undefined {
    if (lines.length === 0 && line === "") return undefined;
    if (lines.length === 0 && !FIRST_LINE.test(line)) {
      throw new RemoteError("protocol-error", { details: decodeByteString(line.slice(0, MAX_QUOTED_LENGTH)) });
    }
    lines.push(line);
    const code = lines[0].slice(0, 3);
    if (line !== code && !line.startsWith(`${code} `)) return undefined;
    const text = decodeByteString(lines.join("\n"));
    lines = [];
    replyBytes = 0;
    return { code: Number(code), text };
  }

  return {
    parseChunk(bytes) {
      const segments = toBuffer(bytes).toString("latin1").split("\n");
      const unterminatedSegment = segments.pop() ?? "";
      const replies = segments.flatMap((segment) => {
        countBytes(segment.length + 1);
        const line = (partialLine + segment).replace(/\r$/, "");
        partialLine = "";
        return parseLine(line) ?? [];
      });
      countBytes(unterminatedSegment.length);
      partialLine += unterminatedSegment;
      return replies;
    },
    hasPartialReply: () => lines.length > 0 || partialLine !== "",
  };
}

/** Returns the port of a reply to PASV or EPSV. */
export function parsePassivePort({ text }: FtpReply): number {
  // "229 Entering Extended Passive Mode (|||6446|)"
  const extendedMatch = /\((.)\1\1(\d+)\1\)/.exec(text);
  // "227 Entering Passive Mode (192,168,1,2,25,46)"
  const match = /(?:\d{1,3}, ?){4}(\d{1,3}), ?(\d{1,3})/.exec(text);
  const port = extendedMatch ? Number(extendedMatch[2]) : Number(match?.[1]) * 256 + Number(match?.[2]);
  if (port >= 1 && port <= 0xffff) return port;
  throw new RemoteError("protocol-error", { details: text });
}

/** Returns the path in a reply to PWD, if it is an absolute POSIX path. */
export function parseWorkingDirectory({ text }: FtpReply): string | undefined {
  // '257 "/say ""hi""" is the current directory'
  return /^257[^"]*"(\/(?:[^"]|"")*)"/.exec(text)?.[1].replaceAll('""', '"');
}
