import { MemoryFileSystem } from "@test/fakes/memory-file-system";
import { createMemoryRemoteClient } from "@test/fakes/memory-remote-client";
import { createEmptyFile, moveEntries, renameEntry } from "./entry-operations";

let files;
let client;
beforeEach(() => {
  files = new MemoryFileSystem();
  files.addFile("/www/about.html", "about");
  files.addFile("/www/index.html", "new index");
  files.addFile("/old/index.html", "old index");
  client = createMemoryRemoteClient(files);
});

test("a new file never empties an existing one", async () => {
  await expect(createEmptyFile(client, "/www", "about.html")).rejects.toMatchObject({ code: "already-exists" });
  expect(files.readText("/www/about.html")).toBe("about");
});

test("a new name cannot leave the directory", async () => {
  const entry = await client.lstat("/www/about.html");

  await expect(renameEntry(client, entry, "../about.html")).rejects.toMatchObject({ code: "invalid-name" });
});

test("moves nothing if one name is taken at the destination", async () => {
  await expect(moveEntries(client, await client.list("/www"), "/old")).rejects.toMatchObject({
    code: "already-exists",
    path: "/old/index.html",
  });
  expect(await client.list("/www")).toHaveLength(2);
});

test("refuses to move a directory into itself", async () => {
  files.addDirectory("/www/assets");

  await expect(moveEntries(client, [await client.lstat("/www")], "/www/assets")).rejects.toMatchObject({
    code: "invalid-destination",
  });
});
