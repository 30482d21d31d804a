import { execFileSync } from "node:child_process";
import { randomBytes } from "node:crypto";
import { createNodeLocalFiles } from "@test/support/node-local-files";
import { SERVER_ID, startTransferDevice } from "@test/support/transfer-device";
import { joinPath } from "@/core/remote/remote-path";
import { getServerFiles } from "./contract/contract-targets";
import { startFtpServer } from "./support/ftp-servers";
import { startOpenSsh } from "./support/ssh-servers";

let server;
let device;
afterEach(async () => {
  await device.stop();
  await server.stop();
});

/** Lists the mode of each entry below the account's `directory`, and the time and checksum of each file. */
function describeTree(directory) {
  const findArgs = [".", "-printf", "%p %m\n", "-type", "f", "-printf", "%p %Ts\n", "-exec", "cksum", "{}", "+"];
  const output = execFileSync("find", findArgs, { cwd: `${server.account.homeDirectory}/${directory}` });
  return output.toString("latin1").split("\n").sort();
}

test.each([
  ["OpenSSH", () => startOpenSsh()],
  ["vsftpd", () => startFtpServer("vsftpd", "plain")],
  ["ProFTPD", () => startFtpServer("proftpd", "explicit")],
  ["Pure-FTPd", () => startFtpServer("pure-ftpd", "explicit")],
])("a duplicate on %s has the names, bytes, modes and file times of its original", async (_name, startServer) => {
  server = await startServer();
  device = await startTransferDevice({
    localFiles: createNodeLocalFiles(`${server.stateDirectory}/device`),
    openClient: (_serverId, onClose) => server.connect({ onClose }),
  });
  const files = getServerFiles(server);
  const original = joinPath(await (await device.connections.getClient(SERVER_ID)).getHomeDirectory(), "www");
  files.addFile(`${original}/assets/caf\udce9.jpg`, randomBytes(600_000));
  files.addFile(`${original}/.env`, "secret");
  files.setMode(`${original}/.env`, 0o400);
  files.addDirectory(`${original}/cache`);
  files.setMode(`${original}/cache`, 0o700);

  const job = await device.waitForJob(await device.transfers.enqueueDuplicate(SERVER_ID, original));

  expect(job).toMatchObject({ state: "done" });
  expect(describeTree("www (1)")).toEqual(describeTree("www"));
});
