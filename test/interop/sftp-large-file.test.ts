import { createHash, randomBytes } from "node:crypto";
import { readFileSync } from "node:fs";
import { readFileContent, writeFileContent } from "@/core/remote/file-content";
import { startDropbear, startOpenSsh } from "./support/ssh-servers";

const CONTENT = randomBytes(50_000_000);

let server;
afterEach(() => server.stop());

function getSha256(bytes) {
  return createHash("sha256").update(bytes).digest("hex");
}

test.each([
  ["OpenSSH", () => startOpenSsh()],
  ["OpenSSH with one session for each connection", () => startOpenSsh({ configLines: ["MaxSessions 1"] })],
  ["OpenSSH with frequent rekeying", () => startOpenSsh({ configLines: ["RekeyLimit 8M"] })],
  ["Dropbear", () => startDropbear()],
])("%s keeps the SHA-256 of 50 MB through an upload and a download", async (_name, startServer) => {
  server = await startServer();
  const client = await server.connect();
  const path = `${server.account.homeDirectory}/backup.tar`;

  await writeFileContent(client, path, CONTENT);

  expect(getSha256(readFileSync(path))).toBe(getSha256(CONTENT));
  expect(getSha256(await readFileContent(client, path))).toBe(getSha256(CONTENT));
});
