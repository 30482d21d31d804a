import { text } from "node:stream/consumers";
import { startScriptedFtpServer } from "@test/support/scripted-ftp-server";
import { deleteEntries } from "@/core/browser/delete-entries";
import { readFileContent, writeFileContent } from "@/core/remote/file-content";
import { MAX_LISTING_BYTES } from "./ftp-list";

const IIS_LISTING = "01-09-24  05:21PM                    6 a\r\n01-09-24  05:21PM                    6 b\r\n";

let server;
let handlers;
let client;
beforeEach(async () => {
  server = await startScriptedFtpServer();
  handlers = server.handlers;
  client = await server.connect();
});
afterEach(() => server.stop());

describe("a download", () => {
  beforeEach(() => {
    handlers.SIZE = () => "213 6";
    handlers.RETR = ({ sendData }) => sendData("abcdef");
  });

  test("uses the control connection's address, not the one in the PASV reply", async () => {
    handlers.EPSV = undefined;
    handlers.PASV = ({ openDataPort }) => openDataPort().then((port) => `227 (127,0,0,9,${port >> 8},${port & 0xff})`);

    expect(String(await readFileContent(client, "/a"))).toBe("abcdef");
  });

  test("waits for data that arrives after reply 226", async () => {
    const dataSocket = new Promise((resolve) => {
      handlers.RETR = ({ acceptData }) =>
        acceptData()
          .then(resolve)
          .then(() => "226 Done");
    });
    const chunks = [];
    async function sendRemainder(chunk) {
      if (chunks.push(chunk) === 1) (await dataSocket).end("def");
    }

    const download = client.readFile("/a", { offset: 0, onChunk: sendRemainder });
    await dataSocket.then((socket) => setImmediate(() => socket.write("abc")));
    await download;

    expect(chunks.join("")).toBe("abcdef");
  });

  test("fails if the data is shorter than the file, despite reply 226", async () => {
    handlers.SIZE = () => "213 7";

    await expect(readFileContent(client, "/a")).rejects.toMatchObject({ code: "size-mismatch" });
  });

  test("fails if the data is longer than the file", async () => {
    handlers.SIZE = () => "213 5";

    await expect(readFileContent(client, "/a")).rejects.toMatchObject({ code: "size-mismatch" });
  });

  test("succeeds for a file that grows meanwhile", async () => {
    handlers.SIZE = jest.fn(() => "213 9").mockReturnValueOnce("213 5");

    expect(String(await readFileContent(client, "/a"))).toBe("abcdef");
  });

  test("fails without reply 226, although the size agrees", async () => {
    handlers.RETR = ({ sendData }) => sendData("abcdef").then(() => "451 Transfer aborted");

    await expect(readFileContent(client, "/a")).rejects.toMatchObject({ code: "connection-lost" });
  });

  test("resumes beyond 4 GiB", async () => {
    handlers.SIZE = () => "213 5000000006";
    handlers.REST = ({ argument }) => (argument === "5000000000" ? "350 OK" : "501 Wrong offset");

    expect(String(await readFileContent(client, "/a", { offset: 5_000_000_000 }))).toBe("abcdef");
  });
});

describe("an upload", () => {
  test("fails if the server stored fewer bytes, despite reply 226", async () => {
    handlers.STOR = ({ acceptData }) =>
      acceptData()
        .then(text)
        .then(() => "226 Done");
    handlers.SIZE = () => "213 2";

    await expect(writeFileContent(client, "/a", Buffer.from("abc"))).rejects.toMatchObject({ code: "size-mismatch" });
  });

  test("does not truncate the file after a refused REST", async () => {
    const upload = client.writeFile("/a", { disposition: "resume", offset: 1, endOffset: 2, readChunk: jest.fn() });

    await expect(upload).rejects.toMatchObject({ code: "resume-refused" });
    expect(server.receivedCommands).not.toContain("STOR /a");
  });
});

describe("a listing", () => {
  test.each([
    ["refuses", () => "550 -a: No such file or directory"],
    ["lists nothing for", ({ sendData }) => sendData("")],
  ])('uses plain LIST if the server %s "-a"', async (_description, answerOption) => {
    handlers.LIST = (context) => (context.argument ? answerOption(context) : context.sendData(IIS_LISTING));

    expect(await client.list("/")).toMatchObject([{ name: "a" }, { name: "b" }]);
  });

  test("uses LIST if the server announces MLSD but rejects it", async () => {
    handlers.FEAT = () => "211-Features\r\n MLST type*;\r\n211 End";
    handlers.LIST = ({ sendData }) => sendData(IIS_LISTING);

    expect(await (await server.connect()).list("/")).toHaveLength(2);
  });

  test("does not show the previous directory if CWD fails", async () => {
    handlers.LIST = ({ sendData }) => sendData(IIS_LISTING);

    await expect(client.list("/missing")).rejects.toMatchObject({ code: "not-found" });
  });

  test("that never ends is cut off at the size limit", async () => {
    handlers.LIST = async ({ acceptData }) => {
      (await acceptData()).write(Buffer.alloc(MAX_LISTING_BYTES + 1));
      return new Promise(() => undefined);
    };

    await expect(client.list("/")).rejects.toMatchObject({ code: "limit-exceeded" });
  });
});

describe("recursive deletion of a junction, which IIS lists as a directory,", () => {
  beforeEach(() => {
    const listings = { "/": "01-09-24  05:21PM       <DIR>          uploads\r\n", "/uploads": IIS_LISTING };
    handlers.CWD = () => "250 CWD command successful.";
    handlers.LIST = ({ sendData, workingDirectory }) => sendData(listings[workingDirectory]);
    handlers.DELE = ({ argument }) => (argument === "/uploads" ? "550 Access is denied. " : "250 OK");
  });

  test("keeps the files of its target", async () => {
    handlers.RMD = () => "250 RMD command successful.";

    await deleteEntries(client, await client.list("/"));

    expect(server.receivedCommands).not.toContain("DELE /uploads/a");
  });

  test("keeps the files of its target if the junction may not be removed", async () => {
    handlers.RMD = () => "550 Access is denied. ";

    await expect(deleteEntries(client, await client.list("/"))).rejects.toMatchObject({ code: "permission-denied" });
    expect(server.receivedCommands).not.toContain("DELE /uploads/a");
  });
});

test.each(["/a\r\nDELE /b", "/a\rb", "/a\nb"])("sends nothing of a rename to %j", async (path) => {
  const commandCount = server.receivedCommands.length;

  await expect(client.renameOverwriting("/a", path)).rejects.toMatchObject({ code: "invalid-name" });
  await client.ping();

  expect(server.receivedCommands.slice(commandCount)).toEqual(["NOOP"]);
});

test("renameOverwriting is unsupported on a server that refuses an existing destination", async () => {
  handlers.LIST = ({ sendData }) => sendData(IIS_LISTING);
  handlers.RNFR = () => "350 OK";
  handlers.RNTO = () => "550 Cannot create a file when that file already exists.";

  await expect(client.renameOverwriting("/a", "/b")).rejects.toMatchObject({ code: "unsupported" });
});

test("concurrent lookups in one directory share a listing", async () => {
  handlers.LIST = jest.fn(({ sendData }) => sendData(IIS_LISTING));

  await Promise.all([client.lstat("/a"), client.lstat("/b")]);

  expect(handlers.LIST).toHaveBeenCalledTimes(1);
});
