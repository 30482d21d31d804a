import fs from "node:fs";
import { decodeLosslessUtf8, encodeLosslessUtf8 } from "@/core/encoding/lossless-utf8";
import type { RemoteClient } from "@/core/remote/remote-client";
import { getBaseName, getParentPath, joinPath } from "@/core/remote/remote-path";
import { MemoryFileSystem } from "../../fakes/memory-file-system";
import { createMemoryRemoteClient, MEMORY_HOME_DIRECTORY } from "../../fakes/memory-remote-client";
import { FTP_SERVER_VARIANTS, type FtpServer, startFtpServer } from "../support/ftp-servers";
import { type SshServer, startDropbear, startOpenSsh } from "../support/ssh-servers";

/** Prepares and inspects a server's files without the client under test. Paths are the remote ones. */
export interface ServerFiles {
  /** Like the next two, it also creates missing parent directories. */
  addDirectory(path: string): void;
  addFile(path: string, content?: Uint8Array | string): void;
  addLink(path: string, target: string): void;
  setMode(path: string, mode: number): void;
  getMode(path: string): number;
  readContent(path: string): Buffer;
  /** Sorted. */
  listNames(path: string): string[];
}

export interface ContractTarget {
  client: RemoteClient;
  files: ServerFiles;
  stop(): Promise<void>;
}

async function startMemoryTarget(): Promise<ContractTarget> {
  const fileSystem = new MemoryFileSystem();
  const client = createMemoryRemoteClient(fileSystem);
  fileSystem.addDirectory(MEMORY_HOME_DIRECTORY);
  const files: ServerFiles = {
    addDirectory: (path) => fileSystem.addDirectory(path),
    addFile: (path, content) => fileSystem.addFile(path, content),
    addLink: (path, target) => fileSystem.addLink(path, target),
    setMode: (path, mode) => Object.assign(fileSystem.getNode(path), { mode }),
    getMode: (path) => fileSystem.getNode(path).mode,
    readContent: (path) => fileSystem.getNode(path).content,
    listNames: (path) => fileSystem.getChildPaths(path).map(getBaseName).sort(),
  };
  return { client, files, stop: client.close };
}

export function getServerFiles(server: SshServer | FtpServer): ServerFiles {
  const { homeDirectory, userId } = server.account;
  const rootDirectory = "tlsMode" in server ? homeDirectory : "";
  const toLocalPath = (path: string): Buffer => Buffer.from(encodeLosslessUtf8(rootDirectory + path));

  function addEntry(path: string, createEntry: (localPath: Buffer) => void): void {
    if (!fs.existsSync(toLocalPath(getParentPath(path)))) addEntry(getParentPath(path), fs.mkdirSync);
    createEntry(toLocalPath(path));
    fs.lchownSync(toLocalPath(path), userId, userId);
  }

  return {
    addDirectory: (path) => addEntry(path, fs.mkdirSync),
    addFile: (path, content = "") => addEntry(path, (localPath) => fs.writeFileSync(localPath, content)),
    addLink: (path, target) => addEntry(path, (localPath) => fs.symlinkSync(target, localPath)),
    setMode: (path, mode) => fs.chmodSync(toLocalPath(path), mode),
    getMode: (path) => fs.statSync(toLocalPath(path)).mode & 0o7777,
    readContent: (path) => fs.readFileSync(toLocalPath(path)),
    listNames: (path) => fs.readdirSync(toLocalPath(path), "buffer").map(decodeLosslessUtf8).sort(),
  };
}

async function connectTarget(server: SshServer | FtpServer): Promise<ContractTarget> {
  return { client: await server.connect(), files: getServerFiles(server), stop: server.stop };
}

type NamedTarget = [name: string, startTarget: () => Promise<ContractTarget>];

export const CONTRACT_TARGETS: NamedTarget[] = [
  ["the in-memory fake", startMemoryTarget],
  ["OpenSSH", () => startOpenSsh().then(connectTarget)],
  ["Dropbear", () => startDropbear().then(connectTarget)],
  ...FTP_SERVER_VARIANTS.map(
    (variant): NamedTarget => [variant.join(" "), () => startFtpServer(...variant).then(connectTarget)],
  ),
];

/** Returns the path of a new, empty directory in the account's home. */
export async function createTestDirectory({ client, files }: ContractTarget): Promise<string> {
  const homeDirectory = await client.getHomeDirectory();
  const directory = joinPath(homeDirectory, `test-${files.listNames(homeDirectory).length}`);
  files.addDirectory(directory);
  return directory;
}
