import { toDisplayText } from "@/core/encoding/lossless-utf8";
import { findAvailableName, splitExtension } from "@/core/remote/remote-path";

/** NAME_MAX is 255; the rest leaves room for " (n)". */
const MAX_NAME_BYTES = 240;

function truncateToBytes(text: string, maxBytes: number): string {
  const characters = [...text].slice(0, maxBytes);
  while (Buffer.byteLength(characters.join("")) > maxBytes) characters.pop();
  return characters.join("");
}

/** Returns one well-formed path component for `remoteName`, whatever a server has put in it. */
export function toLocalName(remoteName: string): string {
  const name = toDisplayText(remoteName).replace(/[/\\]|^\.{0,2}$/g, "_");
  if (Buffer.byteLength(name) <= MAX_NAME_BYTES) return name;
  const { stem, extension } = splitExtension(name);
  const shortExtension = truncateToBytes(extension, MAX_NAME_BYTES / 2);
  return truncateToBytes(stem, MAX_NAME_BYTES - Buffer.byteLength(shortExtension)) + shortExtension;
}

function getCollisionKey(name: string): string {
  return name.normalize("NFC").toUpperCase().toLowerCase();
}

/** Returns a local name for each of `remoteNames`, distinct also where case and Unicode normalization are ignored. */
export async function assignLocalNames(remoteNames: string[]): Promise<string[]> {
  const takenKeys = new Set<string>();
  const localNames: string[] = [];
  for (const remoteName of remoteNames) {
    const name = await findAvailableName(toLocalName(remoteName), (other) => takenKeys.has(getCollisionKey(other)));
    takenKeys.add(getCollisionKey(name));
    localNames.push(name);
  }
  return localNames;
}
