import { randomBytes } from "node:crypto";
import { once } from "node:events";
import net from "node:net";
import pDefer from "p-defer";
import { deleteEntries } from "@/core/browser/delete-entries";
import { readFileContent, writeFileContent } from "@/core/remote/file-content";
import { getServerFiles } from "./contract/contract-targets";
import { startFtpServer } from "./support/ftp-servers";

const CONTENT = randomBytes(600_000);

let server;
let files;
afterEach(() => server.stop());

async function connectTo(daemonName, tlsMode, { passiveMode = true, ...serverOptions } = {}) {
  server = await startFtpServer(daemonName, tlsMode, serverOptions);
  files = getServerFiles(server);
  return server.connect({ endpoint: { ...server.connectOptions.endpoint, passiveMode } });
}

async function isTransferredIntact(client, path, content = CONTENT) {
  await writeFileContent(client, path, content);
  return content.equals(await readFileContent(client, path));
}

describe.each(["vsftpd", "proftpd", "pure-ftpd"])("%s", (daemonName) => {
  test.each([
    ["in active mode", "plain", { passiveMode: false }],
    ["in active mode over IPv6", "plain", { passiveMode: false, host: "::1" }],
    ["in passive mode over IPv6", "explicit", { host: "::1" }],
  ])("transfers and lists %s", async (_description, tlsMode, options) => {
    const client = await connectTo(daemonName, tlsMode, options);

    expect(await isTransferredIntact(client, "/large")).toBe(true);
    expect(await isTransferredIntact(client, "/empty", Buffer.alloc(0))).toBe(true);
    expect(await client.list("/")).toHaveLength(2);
  });

  test("answers a burst of commands that exceeds its input buffer", async () => {
    const client = await connectTo(daemonName, "explicit", { maxConnections: 1 });
    const paths = Array.from({ length: 200 }, (_, index) => `/${"d".repeat(200)}${index}`);

    await Promise.all(paths.map(client.createDirectory));

    expect(files.listNames("/")).toHaveLength(200);
  });

  test.each([1, 3])("completes parallel work within a limit of %d connections", async (maxConnections) => {
    const client = await connectTo(daemonName, "explicit", { maxConnections });
    const transfers = Array.from({ length: 12 }, (_, index) => isTransferredIntact(client, `/${index}`));

    const [results] = await Promise.all([Promise.all(transfers), client.list("/")]);

    expect(results).not.toContain(false);
  });
});

/** Starts downloads that stop at their first chunk, and resolves once the first has. */
async function holdDownloads(client, downloadCount) {
  files.addFile("/large", CONTENT);
  const started = pDefer();
  const released = pDefer();
  function holdChunk() {
    started.resolve();
    return released.promise;
  }
  const downloads = Array.from({ length: downloadCount }, () =>
    client.readFile("/large", { offset: 0, onChunk: holdChunk }),
  );
  await started.promise;
  return () => Promise.all([released.resolve(), ...downloads]);
}

test("lists during transfers on a server that allows two connections", async () => {
  const client = await connectTo("vsftpd", "explicit", { maxConnections: 2 });
  const finishDownloads = await holdDownloads(client, 3);

  expect(await client.list("/")).toHaveLength(1);
  await finishDownloads();
});

test("continues after an interrupted download on a server that allows one connection", async () => {
  const client = await connectTo("pure-ftpd", "explicit", { maxConnections: 1 });
  files.addFile("/large", Buffer.alloc(20_000_000));

  await readFileContent(client, "/large", { endOffset: 10 });

  expect(await client.list("/")).toHaveLength(1);
});

test("logs in again after the server's idle timeout", async () => {
  const client = await connectTo("vsftpd", "explicit", { configLines: ["idle_session_timeout=3"] });
  // A connection that became idle later times out later.
  await once(net.connect(server.port, server.host).resume(), "close");

  await client.createDirectory("/www");

  expect(files.listNames("/")).toEqual(["www"]);
});

test("a refused upload resume keeps the partial file", async () => {
  const client = await connectTo("proftpd", "explicit", { configLines: ["AllowStoreRestart off"] });
  files.addFile("/file", "abc");

  const upload = client.writeFile("/file", {
    disposition: "resume",
    offset: 3,
    endOffset: 4,
    readChunk: async () => Buffer.from("d"),
  });

  await expect(upload).rejects.toMatchObject({ code: "resume-refused" });
  expect(String(files.readContent("/file"))).toBe("abc");
});

test("a download restarts at offset 0 after a refused resume", async () => {
  const client = await connectTo("proftpd", "explicit", { configLines: ["AllowRetrieveRestart off"] });
  files.addFile("/file", "abcd");

  await expect(readFileContent(client, "/file", { offset: 2 })).rejects.toMatchObject({ code: "resume-refused" });
  expect(String(await readFileContent(client, "/file"))).toBe("abcd");
});

test("an exceeded quota is a full disk", async () => {
  const client = await connectTo("proftpd", "explicit", { configLines: ["MaxStoreFileSize 1 Kb"] });

  await expect(writeFileContent(client, "/file", Buffer.alloc(20_000_000))).rejects.toMatchObject({
    code: "disk-full",
  });
});

test("a listing that the server truncated is an error", async () => {
  const client = await connectTo("pure-ftpd", "plain", { configLines: ["--limitrecursion=10:5"] });
  for (let index = 0; index < 20; index++) files.addFile(`/${index}`);

  await expect(client.list("/")).rejects.toMatchObject({ code: "limit-exceeded" });
});

test("recursive deletion does not follow a link that the server lists as a directory", async () => {
  const client = await connectTo("proftpd", "plain", { configLines: ["ShowSymlinks off"] });
  files.addFile("/uploads/photo.jpg");
  files.addLink("/site/uploads", "../uploads");
  expect(await client.list("/site")).toMatchObject([{ type: "directory" }]);

  await deleteEntries(client, [await client.lstat("/site")]);

  expect([files.listNames("/"), files.listNames("/uploads")]).toEqual([["uploads"], ["photo.jpg"]]);
});
