import { decodeLosslessUtf8, encodeLosslessUtf8 } from "@/core/encoding/lossless-utf8";
import { ignoreErrorCodes } from "@/core/remote/remote-error";
import type { FileAccess } from "./file-access";
import { loadFile, MAX_EDITABLE_BYTES } from "./load-file";

/** The file on the server no longer has the content that the user started from. */
export interface Conflict {
  isDeleted: boolean;
  /** Absent if the file is deleted or is no longer editable text. */
  serverText?: string;
}

export interface SaveRequest {
  text: string;
  /** The content that the edits started from. */
  savedText: string;
  overwritesConflict: boolean;
}

export type SaveResult = { conflict: Conflict } | { conflict?: undefined; replacedText?: string };

class ConflictError extends Error {}

/** Compares bytes: two escaped bytes that an edit made adjacent can form a character when the file is read again. */
function hasSameBytes(serverText: string | undefined, text: string): boolean {
  return serverText === text || serverText === decodeLosslessUtf8(encodeLosslessUtf8(text));
}

/** Compares the server's content, not its date, immediately before the file is replaced. */
export async function saveFile(
  access: FileAccess,
  { text, savedText, overwritesConflict }: SaveRequest,
): Promise<SaveResult> {
  let serverVersion: Conflict = { isDeleted: false };

  async function checkForConflict(): Promise<string | undefined> {
    // An earlier save can have grown the file past the limit. A UTF-16 code unit takes at most 3 bytes.
    const maxBytes = Math.max(MAX_EDITABLE_BYTES, 3 * savedText.length);
    const content = await ignoreErrorCodes(loadFile(access, maxBytes), "not-found");
    const serverText = content?.restriction ? undefined : content?.text;
    serverVersion = { isDeleted: !content, serverText };
    if (overwritesConflict) return undefined;
    // The server already has `text` if the link was lost just before an earlier save was acknowledged.
    if (hasSameBytes(serverText, savedText) || hasSameBytes(serverText, text)) return serverText;
    throw new ConflictError();
  }

  try {
    await access.replaceContent(encodeLosslessUtf8(text), checkForConflict);
    return { replacedText: serverVersion.serverText === text ? savedText : serverVersion.serverText };
  } catch (error) {
    if (error instanceof ConflictError) return { conflict: serverVersion };
    throw error;
  }
}
