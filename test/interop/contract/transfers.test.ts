import { randomBytes } from "node:crypto";
import { readFileContent, writeFileContent } from "@/core/remote/file-content";
import { describeEachTarget } from "./describe-each-target";

const CONTENT = randomBytes(1_500_001);

let client, files, root;

describeEachTarget((createTestContext) => {
  beforeEach(async () => {
    ({ client, files, root } = await createTestContext());
  });

  function uploadContent(options) {
    return client.writeFile(`${root}/file`, {
      disposition: "create",
      offset: 0,
      endOffset: CONTENT.length,
      readChunk: async (offset, length) => CONTENT.subarray(offset, offset + length),
      ...options,
    });
  }

  test.each([0, 1, CONTENT.length])("uploads %d bytes", async (size) => {
    await uploadContent({ endOffset: size });

    expect(files.readContent(`${root}/file`).equals(CONTENT.subarray(0, size))).toBe(true);
  });

  test.each([0, 1, CONTENT.length])("downloads %d bytes", async (size) => {
    files.addFile(`${root}/file`, CONTENT.subarray(0, size));

    expect(CONTENT.subarray(0, size).equals(await readFileContent(client, `${root}/file`))).toBe(true);
  });

  test.each([
    [1_000_000, undefined],
    [0, 10],
    [70_000, 700_000],
    [1_400_000, 9_000_000],
    [CONTENT.length, undefined],
    [9_000_000, undefined],
  ])("downloads the range from %d to %s", async (offset, endOffset) => {
    files.addFile(`${root}/file`, CONTENT);

    const range = await readFileContent(client, `${root}/file`, { offset, endOffset });

    expect(CONTENT.subarray(offset, endOffset).equals(range)).toBe(true);
  });

  test("resumes an upload before the end of the partial file", async () => {
    files.addFile(`${root}/file`, Buffer.concat([CONTENT.subarray(0, 400_000), Buffer.alloc(1000)]));

    await uploadContent({ disposition: "resume", offset: 400_000 });

    expect(files.readContent(`${root}/file`).equals(CONTENT)).toBe(true);
  });

  test("truncates a longer file", async () => {
    files.addFile(`${root}/file`, "a long text");

    await writeFileContent(client, `${root}/file`, Buffer.from("a\r\nb\n"), { disposition: "truncate" });

    expect(String(files.readContent(`${root}/file`))).toBe("a\r\nb\n");
  });

  test("acknowledges the whole upload", async () => {
    const onAcknowledged = jest.fn();

    await uploadContent({ onAcknowledged });

    expect(onAcknowledged).toHaveBeenLastCalledWith(CONTENT.length);
  });

  test.each([0o400, 0o664, 0o755])("gives a new file mode %d", async (mode) => {
    await uploadContent({ endOffset: 10, mode });

    expect(files.getMode(`${root}/file`)).toBe(mode);
  });

  test("restricts a private file before its first byte is written", async () => {
    const readChunk = jest.fn(async () => Buffer.from(files.getMode(`${root}/file`).toString(8)));

    await uploadContent({ endOffset: 3, mode: 0o600, readChunk });

    expect(String(files.readContent(`${root}/file`))).toBe("600");
  });

  test("runs 40 transfers at once", async () => {
    const names = Array.from({ length: 40 }, (_, index) => `file-${index}`);

    const contents = await Promise.all(
      names.map(async (name) => {
        await writeFileContent(client, `${root}/${name}`, Buffer.from(name));
        return String(await readFileContent(client, `${root}/${name}`));
      }),
    );

    expect(contents).toEqual(names);
  });

  describe("a failure", () => {
    // A failure must not leave a reply behind for the next request.
    afterEach(async () => {
      expect(await client.stat(root)).toMatchObject({ type: "directory" });
    });

    test("names a missing file", async () => {
      await expect(readFileContent(client, `${root}/file`)).rejects.toMatchObject({ code: "not-found" });
    });

    test("names an unreadable file", async () => {
      files.addFile(`${root}/file`, "secret");
      files.setMode(`${root}/file`, 0o200);

      await expect(readFileContent(client, `${root}/file`)).rejects.toMatchObject({
        code: "permission-denied",
        path: `${root}/file`,
      });
    });

    test("names an upload into a read-only directory", async () => {
      files.setMode(root, 0o555);

      await expect(uploadContent()).rejects.toMatchObject({ code: "permission-denied", path: `${root}/file` });
    });

    test("reports a source that is shorter than announced", async () => {
      await expect(uploadContent({ endOffset: CONTENT.length + 1 })).rejects.toMatchObject({ code: "size-mismatch" });
    });

    test("of the caller's callback is passed on", async () => {
      const error = new Error("The local disk is full");
      files.addFile(`${root}/file`, CONTENT);

      const download = client.readFile(`${root}/file`, { offset: 0, onChunk: () => Promise.reject(error) });

      await expect(download).rejects.toBe(error);
    });

    test("ends a cancelled download", async () => {
      const controller = new AbortController();
      files.addFile(`${root}/file`, CONTENT);

      const download = client.readFile(`${root}/file`, {
        offset: 0,
        signal: controller.signal,
        onChunk: () => controller.abort(),
      });

      await expect(download).rejects.toMatchObject({ code: "cancelled" });
    });

    test("ends a cancelled upload", async () => {
      const controller = new AbortController();

      const upload = uploadContent({
        endOffset: 2 ** 40,
        signal: controller.signal,
        readChunk: async (_offset, length) => Buffer.alloc(length),
        onAcknowledged: () => controller.abort(),
      });

      await expect(upload).rejects.toMatchObject({ code: "cancelled" });
    });
  });
});
