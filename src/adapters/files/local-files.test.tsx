// Runs expo-file-system's JavaScript on the in-memory native module that the library ships for Jest.
import { createNativeError, nativeFilesModule } from "@test/fakes/native-files-module";
import { File, Paths } from "expo-file-system";
import { readLocalFile, writeLocalFile } from "@/core/files/local-file-content";
import { createNativeLocalFiles } from "./local-files";
import { toUri } from "./local-paths";

jest.mock("./native-files-module", () => require("@test/fakes/native-files-module"));

const DOCUMENT = {
  uri: "content://com.android.providers.downloads.documents/document/msf%3A42",
  name: "menu.pdf",
  isDirectory: false,
  size: 5_000_000_000,
  modifiedAt: 1000,
};

const localFiles = createNativeLocalFiles();

function getPath(name) {
  return localFiles.joinPath(localFiles.downloadDirectory, name);
}

async function writeText(name, text) {
  await writeLocalFile(localFiles, getPath(name), Buffer.from(text));
  return getPath(name);
}

async function readText(path) {
  return Buffer.from(await readLocalFile(localFiles, await localFiles.stat(path))).toString();
}

function replaceNextHandle(writeBytes) {
  jest.spyOn(File.prototype, "open").mockReturnValueOnce({ writeBytes, close: jest.fn() });
}

beforeEach(async () => {
  jest.clearAllMocks();
  await localFiles.delete(localFiles.downloadDirectory);
  await localFiles.createDirectory(localFiles.downloadDirectory);
});

test("a path does not contain the location of the app's container", () => {
  expect(getPath("a.txt")).toBe("~/document/Downloads/a.txt");
});

test.each(["[id].js", "a|b ^{}.txt", "100%25 #1?.txt", "%2e%2e", "日本語.txt"])("keeps the name %s", async (name) => {
  const path = await writeText(name, "content");

  expect(await localFiles.list(localFiles.downloadDirectory)).toMatchObject([{ path, name, size: 7 }]);
  // The characters that java.net.URI accepts.
  expect(new File(toUri(path)).uri).toMatch(/^[\w%.:/!~*'()-]+$/);
});

test("a writer continues at an offset without truncating", async () => {
  const path = await writeText("a.txt", "0123456789");

  const writer = await localFiles.openWriter(path, 4);
  await writer.write(Buffer.from("--ab--").subarray(2, 4));
  await writer.close();

  expect(await readText(path)).toBe("0123ab6789");
});

test("a writer refuses to continue a missing file", async () => {
  await expect(localFiles.openWriter(getPath("missing"), 4)).rejects.toMatchObject({ code: "not-found" });
});

test("hands a Buffer to the native module as a plain Uint8Array", async () => {
  const writeBytes = jest.fn();
  replaceNextHandle(writeBytes);

  await writeText("a.txt", "content");

  expect(writeBytes.mock.lastCall[0].constructor.name).toBe("Uint8Array");
});

test.each([
  { freeBytes: 4096, code: "disk-full" },
  { freeBytes: 5_000_000_000, code: "io-failed" },
])("a failed write with $freeBytes free bytes is $code", async ({ freeBytes, code }) => {
  jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValueOnce(freeBytes);
  replaceNextHandle(() => {
    throw createNativeError("ERR_UNABLE_TO_WRITE_HANDLE");
  });

  await expect(writeText("a.txt", "content")).rejects.toMatchObject({ code });
});

test("of two concurrent moves to one name, the second fails and keeps its source", async () => {
  const sourcePaths = [await writeText("a.txt", "first"), await writeText("b.txt", "second")];

  const results = await Promise.allSettled(sourcePaths.map((path) => localFiles.moveFile(path, getPath("c.txt"))));

  expect(results[1].reason.code).toBe("already-exists");
  expect([await readText(getPath("c.txt")), await readText(sourcePaths[1])]).toEqual(["first", "second"]);
});

test("sets a modification time by the file's URI", async () => {
  await localFiles.setModifiedAt(getPath("a b.txt"), 1000);

  expect(nativeFilesModule.setModifiedAt).toHaveBeenCalledWith("file:///mock/document/Downloads/a%20b.txt", 1000);
});

describe("an Android document", () => {
  beforeEach(() => nativeFilesModule.statDocument.mockResolvedValue(DOCUMENT));

  test("has the provider's name, not its id", async () => {
    expect((await localFiles.stat(DOCUMENT.uri)).name).toBe("menu.pdf");
  });

  test("is null after its deletion", async () => {
    nativeFilesModule.statDocument.mockRejectedValue(createNativeError("ERR_DOCUMENT_NOT_FOUND"));

    expect(await localFiles.stat(DOCUMENT.uri)).toBeNull();
  });

  test("reports a lapsed grant as a refused permission", async () => {
    nativeFilesModule.statDocument.mockRejectedValue(createNativeError("ERR_DOCUMENT_ACCESS_DENIED"));

    await expect(localFiles.stat(DOCUMENT.uri)).rejects.toMatchObject({ code: "permission-denied" });
  });

  test("of unknown size is not taken as empty", async () => {
    nativeFilesModule.statDocument.mockResolvedValue({ ...DOCUMENT, size: null });

    await expect(localFiles.openReader(DOCUMENT.uri)).rejects.toMatchObject({ code: "io-failed" });
  });

  test("never uses its descriptor after closing it", async () => {
    const reader = await localFiles.openReader(DOCUMENT.uri);

    await Promise.allSettled([reader.close(), reader.read(0, 1), reader.close()]);

    expect(nativeFilesModule.closeDocument).toHaveBeenCalledTimes(1);
    expect(nativeFilesModule.readDocument).not.toHaveBeenCalled();
  });
});
