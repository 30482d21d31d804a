import { createHash, randomBytes } from "node:crypto";
import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { connectRemote } from "@dev/node/node-services";
import { startLinkProxy } from "@test/support/link-proxy";
import { createNodeLocalFiles } from "@test/support/node-local-files";
import { createTemporaryDirectory, removeDirectory } from "@test/support/temporary-directory";
import { SERVER_ID, startTransferDevice } from "@test/support/transfer-device";
import { waitUntil } from "@test/support/wait-until";
import fc from "fast-check";
import { startFtpServer } from "./support/ftp-servers";
import { startOpenSsh } from "./support/ssh-servers";

const SEED = Number(process.env.FAULT_SEED ?? 20_240_517);
const FAULT_COUNT = 100;
/** Each worker has its own server and link, so that their timeouts overlap. */
const WORKER_COUNT = 10;
const STALL_TIMEOUT_MS = 1000;
/** On a loaded machine the short timeout also expires without a fault, which takes further retries. */
const RETRY_DELAYS_MS = Array(50).fill(20);
const TEST_TIMEOUT_MS = 600_000;
// Above 8 MiB, SFTP writes on several channels, so a fault leaves holes.
const SFTP_FILE_BYTES = 9 * 1024 * 1024;
const FTP_FILE_BYTES = 1024 * 1024;
const OLD_CONTENT = randomBytes(100_000);

function createTrials(fileSize) {
  const offsets = fc.sample(fc.noBias(fc.integer({ min: 1, max: fileSize })), { seed: SEED, numRuns: FAULT_COUNT });
  return offsets.map((offset, index) => ({
    offset,
    direction: index % 2 === 0 ? "download" : "upload",
    fault: index % 4 < 2 ? "cut" : "stall",
  }));
}

function getSha256(bytes) {
  return createHash("sha256").update(bytes).digest("hex");
}

/** Reads `filePath` whenever it changes, as a web server would. The result stops that and returns the hashes seen. */
function watchFile(filePath) {
  const seenSha256s = new Set();
  let previousVersion;
  function readIfChanged() {
    const { ino, size, ctimeMs } = statSync(filePath, { throwIfNoEntry: false }) ?? {};
    const version = `${ino}:${size}:${ctimeMs}`;
    if (version !== previousVersion) seenSha256s.add(ino ? getSha256(readFileSync(filePath)) : "missing");
    previousVersion = version;
  }
  readIfChanged();
  const timer = setInterval(readIfChanged, 2);
  return () => {
    clearInterval(timer);
    readIfChanged();
    return [...seenSha256s];
  };
}

async function runDownloadTrial({ device, content, siteDirectory, remoteDirectory }, trial) {
  writeFileSync(`${siteDirectory}/site.tar`, content);
  const source = { path: `${remoteDirectory}/site.tar`, isDirectory: false, size: content.length };

  const [jobId] = await device.transfers.enqueueDownloads(SERVER_ID, [source]);
  const { state, error, localPath } = await device.waitForJob(jobId);

  expect({ ...trial, state, error }).toEqual({ ...trial, state: "done" });
  expect({ ...trial, sha256: getSha256(readFileSync(localPath)) }).toEqual({ ...trial, sha256: getSha256(content) });
  await device.localFiles.delete(localPath);
}

async function runUploadTrial({ device, content, siteDirectory, remoteDirectory, sourcePath }, trial) {
  writeFileSync(`${siteDirectory}/site.tar`, OLD_CONTENT);
  const stopWatching = watchFile(`${siteDirectory}/site.tar`);
  const source = await device.localFiles.stat(sourcePath);

  const [jobId] = await device.transfers.enqueueUploads(SERVER_ID, [source], remoteDirectory);
  const { state, error } = await device.waitForJob(jobId);

  const result = { ...trial, state, error, seenSha256s: stopWatching() };
  expect(result).toEqual({ ...trial, state: "done", seenSha256s: [OLD_CONTENT, content].map(getSha256) });
  await waitUntil(() => readdirSync(siteDirectory).length === 1);
}

/** Returns the number of faults that the link applied. */
async function runTrials(startServer, content, trials) {
  const server = await startServer();
  const link = await startLinkProxy({ targetPort: server.port, dataPorts: server.passivePorts });
  const endpoint = { ...server.connectOptions.endpoint, host: link.host, port: link.port };
  const deviceDirectory = createTemporaryDirectory();
  const device = await startTransferDevice({
    localFiles: createNodeLocalFiles(deviceDirectory),
    retryDelaysMs: RETRY_DELAYS_MS,
    openClient: (_serverId, onClose) =>
      connectRemote({ ...server.connectOptions, endpoint, timeoutMs: STALL_TIMEOUT_MS, onClose }),
  });
  device.transfers.conflicts.subscribe(([prompt]) => prompt?.respond({ choice: "replace", appliesToAll: false }));
  const siteDirectory = `${server.account.homeDirectory}/site`;
  const remoteDirectory = endpoint.protocol === "sftp" ? siteDirectory : "/site";
  const worker = { device, content, siteDirectory, remoteDirectory, sourcePath: `${deviceDirectory}/site.tar` };
  mkdirSync(siteDirectory);
  writeFileSync(`${siteDirectory}/site.tar`, "");
  writeFileSync(worker.sourcePath, content);
  server.account.grantOwnership(siteDirectory);

  let faultCount = 0;
  try {
    for (const trial of trials) {
      link.failAfter(trial.direction, trial.offset, trial.fault).then(() => faultCount++);
      await (trial.direction === "download" ? runDownloadTrial : runUploadTrial)(worker, trial);
      link.restore();
    }
    return faultCount;
  } finally {
    await device.stop();
    await link.close();
    await server.stop();
    removeDirectory(deviceDirectory);
  }
}

test.each([
  ["SFTP on OpenSSH", () => startOpenSsh(), SFTP_FILE_BYTES],
  ["FTP on vsftpd", () => startFtpServer("vsftpd", "plain"), FTP_FILE_BYTES],
  ["FTPS on ProFTPD", () => startFtpServer("proftpd", "explicit"), FTP_FILE_BYTES],
])(
  `%s delivers each file whole through ${FAULT_COUNT} cuts and stalls (FAULT_SEED=${SEED})`,
  async (_name, startServer, fileSize) => {
    const content = randomBytes(fileSize);
    const trials = createTrials(fileSize);

    const workers = Array.from({ length: WORKER_COUNT }, () =>
      runTrials(startServer, content, trials.splice(0, FAULT_COUNT / WORKER_COUNT)),
    );
    await Promise.allSettled(workers);

    expect(await Promise.all(workers)).toEqual(Array(WORKER_COUNT).fill(FAULT_COUNT / WORKER_COUNT));
  },
  TEST_TIMEOUT_MS,
);
