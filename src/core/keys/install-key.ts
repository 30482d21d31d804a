import { toBuffer } from "@/core/encoding/buffer";
import { readFileContent } from "@/core/remote/file-content";
import { GROUP_AND_OTHER_WRITE_BITS } from "@/core/remote/file-mode";
import type { RemoteClient } from "@/core/remote/remote-client";
import { ignoreErrorCodes, RemoteError } from "@/core/remote/remote-error";
import { joinPath } from "@/core/remote/remote-path";
import type { ServerSettings } from "@/core/servers/server";
import type { ServerConnector } from "@/core/servers/server-connector";
import { KeyError } from "./key-error";
import type { KeyService } from "./key-service";

const SSH_DIRECTORY_MODE = 0o700;
const AUTHORIZED_KEYS_MODE = 0o600;
const MAX_AUTHORIZED_KEYS_BYTES = 4 * 1024 * 1024;

/** sshd's StrictModes ignores keys that other users can write to. Any other mode is the owner's choice. */
async function repairMode(client: RemoteClient, path: string, mode: number): Promise<void> {
  const entry = await client.stat(path);
  if ((entry.mode ?? 0) & GROUP_AND_OTHER_WRITE_BITS) await client.setAttributes(path, { mode });
}

async function prepareSshDirectory(client: RemoteClient): Promise<string> {
  const path = joinPath(await client.getHomeDirectory(), ".ssh");
  if (await ignoreErrorCodes(client.stat(path), "not-found")) {
    await repairMode(client, path, SSH_DIRECTORY_MODE);
  } else {
    await client.createDirectory(path);
    await client.setAttributes(path, { mode: SSH_DIRECTORY_MODE });
  }
  return path;
}

/** A line with options counts too, since a second line would lift its restrictions. */
function containsKey(authorizedKeys: string, publicKey: string): boolean {
  const [, keyBase64] = publicKey.split(" ");
  return authorizedKeys.split("\n").some((line) => !line.trimStart().startsWith("#") && line.includes(keyBase64));
}

/** Writes only past the end of the file, so an interruption cannot damage the existing keys. */
async function appendAuthorizedKey(client: RemoteClient, publicKey: string): Promise<void> {
  const path = joinPath(await prepareSshDirectory(client), "authorized_keys");
  const reading = readFileContent(client, path, { endOffset: MAX_AUTHORIZED_KEYS_BYTES });
  const content = await ignoreErrorCodes(reading, "not-found");
  const size = content?.length ?? 0;
  if (size >= MAX_AUTHORIZED_KEYS_BYTES) {
    throw new RemoteError("limit-exceeded", { path, details: `${path} has ${size} bytes or more` });
  }
  const text = content ? toBuffer(content).toString("latin1") : "";
  if (!containsKey(text, publicKey)) {
    const line = Buffer.from(text === "" || text.endsWith("\n") ? `${publicKey}\n` : `\n${publicKey}\n`);
    await client.writeFile(path, {
      disposition: content ? "resume" : "create",
      mode: content ? undefined : AUTHORIZED_KEYS_MODE,
      offset: size,
      endOffset: size + line.length,
      readChunk: async (offset, length) => line.subarray(offset - size, offset - size + length),
    });
  }
  await repairMode(client, path, AUTHORIZED_KEYS_MODE);
}

/** Authorizes `privateKey` over a password login, then proves it with a second login. Changes no saved server. */
export async function installKey(
  { connector, keys }: { connector: ServerConnector; keys: KeyService },
  settings: ServerSettings,
  { password, privateKey }: { password: string; privateKey: string },
): Promise<void> {
  const { publicKey } = await keys.describePrivateKey(privateKey);
  const passwordClient = await connector.connectWithSettings({ ...settings, authMethod: "password" }, { password });
  await appendAuthorizedKey(passwordClient, publicKey).finally(() => passwordClient.close());

  const keyLogin = connector.connectWithSettings({ ...settings, authMethod: "key" }, { privateKey });
  const keyClient = await ignoreErrorCodes(keyLogin, "login-refused");
  if (!keyClient) throw new KeyError("refused-after-install");
  await keyClient.close();
}
