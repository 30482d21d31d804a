import { mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import type { PendingPrompt } from "@/core/async/prompt-queue";
import type { LocalFiles } from "@/core/files/local-files";
import { getBaseName } from "@/core/remote/remote-path";
import type { TransferJob } from "@/core/transfers/transfer-job";
import type { ConflictAnswer, ConflictRequest } from "@/core/transfers/transfer-queue";
import { getLocalEntry } from "@/core/transfers/upload-file";
import { createFaultyRemote, type FaultyRemote } from "../fakes/faulty-remote";
import { createMemoryStorage } from "../fakes/memory-storage";
import { createNodeLocalFiles } from "./node-local-files";
import { createTemporaryDirectory, removeDirectory } from "./temporary-directory";
import { SERVER_ID, startTransferDevice, type TransferDevice } from "./transfer-device";
import { waitUntil } from "./wait-until";

const SITE_DIRECTORY = "/site";

/** A device and an in-memory server. Relative paths are in SITE_DIRECTORY, the downloads or the upload sources. */
export interface TransferFixture extends TransferDevice {
  remote: FaultyRemote;
  storage: ReturnType<typeof createMemoryStorage>;
  /** Creates a local file with its parents, and returns its absolute path. */
  writeSource(relativePath: string, content: Uint8Array | string): string;
  startUploads(...relativePaths: string[]): Promise<string[]>;
  startDownloads(...relativePaths: string[]): Promise<string[]>;
  /** Like the next two, it returns the job as it is once the queue is idle. */
  runDownload(relativePath: string): Promise<TransferJob | undefined>;
  runResume(job: TransferJob): Promise<TransferJob | undefined>;
  runRetry(job: TransferJob): Promise<TransferJob | undefined>;
  readDownload(relativePath: string): Buffer;
  /** Returns the sorted relative paths of the files below `directory`. */
  listLocalFiles(directory: keyof LocalFiles & `${"download" | "private" | "cache"}Directory`): string[];
  listSiteNames(): string[];
  waitForConflict(): Promise<PendingPrompt<ConflictRequest, ConflictAnswer>>;
  /** Starts a new queue on what is stored at this moment, as after a killed app. */
  restartApp(): Promise<void>;
}

export async function createTransferFixture(retryDelaysMs?: number[]): Promise<TransferFixture> {
  const rootDirectory = createTemporaryDirectory();
  const localFiles = createNodeLocalFiles(rootDirectory);
  const remote = createFaultyRemote();
  const storage = createMemoryStorage();
  const deviceOptions = { openClient: remote.openClient, localFiles, retryDelaysMs };
  const devices = [await startTransferDevice({ ...deviceOptions, storage })];
  const getSourcePath = (relativePath: string): string => path.join(rootDirectory, "Sources", relativePath);
  remote.files.addDirectory(SITE_DIRECTORY);

  const fixture: TransferFixture = {
    ...devices[0],
    remote,
    storage,
    writeSource(relativePath, content) {
      const sourcePath = getSourcePath(relativePath);
      mkdirSync(path.dirname(sourcePath), { recursive: true });
      writeFileSync(sourcePath, content);
      return sourcePath;
    },
    async startUploads(...relativePaths) {
      const sources = await Promise.all(relativePaths.map((name) => getLocalEntry(localFiles, getSourcePath(name))));
      return fixture.transfers.enqueueUploads(SERVER_ID, sources, SITE_DIRECTORY);
    },
    startDownloads(...relativePaths) {
      const sources = relativePaths.map((relativePath) => {
        const remotePath = `${SITE_DIRECTORY}/${relativePath}`;
        const { type, content } = remote.files.getNode(remotePath);
        return { path: remotePath, isDirectory: type === "directory", size: content.length };
      });
      return fixture.transfers.enqueueDownloads(SERVER_ID, sources);
    },
    async runDownload(relativePath) {
      const [jobId] = await fixture.startDownloads(relativePath);
      return fixture.waitForJob(jobId);
    },
    runResume({ id }) {
      fixture.transfers.resumeJob(id);
      return fixture.waitForJob(id);
    },
    runRetry({ id }) {
      fixture.transfers.retryJob(id);
      return fixture.waitForJob(id);
    },
    readDownload: (relativePath) => readFileSync(path.join(localFiles.downloadDirectory, relativePath)),
    listLocalFiles(directory) {
      mkdirSync(localFiles[directory], { recursive: true });
      const entries = readdirSync(localFiles[directory], { recursive: true, withFileTypes: true });
      const files = entries.filter((entry) => entry.isFile());
      return files.map((file) => path.relative(localFiles[directory], path.join(file.parentPath, file.name))).sort();
    },
    listSiteNames: () => remote.files.getChildPaths(SITE_DIRECTORY).map(getBaseName).sort(),
    async waitForConflict() {
      await waitUntil(() => fixture.transfers.conflicts.getState().length > 0);
      return fixture.transfers.conflicts.getState()[0];
    },
    async restartApp() {
      fixture.storage = createMemoryStorage(Object.fromEntries(fixture.storage.items));
      const device = await startTransferDevice({ ...deviceOptions, storage: fixture.storage });
      devices.push(device);
      Object.assign(fixture, device, { stop: fixture.stop });
    },
    async stop() {
      await Promise.all(devices.map((device) => device.stop()));
      removeDirectory(rootDirectory);
    },
  };
  return fixture;
}
