import { BACKUP_SIGNATURE, type BackupFile, parseBackupFile } from "@/core/backup/backup-file";
import { getErrorMessage } from "@/core/remote/remote-error";
import { ImportError } from "./import-error";
import { parseCyberduck } from "./parse-cyberduck";
import { parseFileZilla } from "./parse-filezilla";
import { parseSshConfig } from "./parse-ssh-config";
import { parseWinScp } from "./parse-winscp";
import type { SiteEntry } from "./site";

/** The content identifies the format, since an ssh_config has no extension and mail apps rename attachments. */
const SITE_FORMATS = [
  { signature: /<FileZilla3[\s/>]/, parseEntries: parseFileZilla },
  { signature: /<plist[\s>]/, parseEntries: parseCyberduck },
  { signature: /^[ \t]*\[(Sessions|Configuration)[\\\]]/m, parseEntries: parseWinScp },
  { signature: /^[ \t]*(Host|Include)[ \t=]/im, parseEntries: parseSshConfig },
];
const KEY_FILE_SIGNATURE = /PRIVATE KEY-----|^PuTTY-User-Key-File-|^(ssh|ecdsa)-\S+ AAAA/;

export type ImportFile = { entries: SiteEntry[] } | { backup: BackupFile };

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError("not-utf8");
  }
}

function parseText(text: string): ImportFile {
  if (text === "") throw new ImportError("no-sites");
  if (text.startsWith("{") && text.includes(BACKUP_SIGNATURE)) return { backup: parseBackupFile(text) };
  const format = SITE_FORMATS.find(({ signature }) => signature.test(text));
  if (!format) throw new ImportError(KEY_FILE_SIGNATURE.test(text) ? "key-file" : "unknown-format");
  const entries = format.parseEntries(text);
  if (entries.length === 0) throw new ImportError("no-sites");
  return { entries };
}

/** Throws ImportError. */
export function parseImportFile(bytes: Uint8Array): ImportFile {
  const text = decodeText(bytes).replace(/\r\n?/g, "\n").trim();
  try {
    return parseText(text);
  } catch (error) {
    throw error instanceof ImportError ? error : new ImportError("malformed", getErrorMessage(error));
  }
}
