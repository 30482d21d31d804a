import { MemoryFileSystem } from "@test/fakes/memory-file-system";
import { createMemoryRemoteClient } from "@test/fakes/memory-remote-client";
import { deleteEntries } from "./delete-entries";

let files;
let client;
beforeEach(() => {
  files = new MemoryFileSystem();
  files.addFile("/release/assets/site.css");
  files.addFile("/shared/photo.jpg", "photo");
  client = createMemoryRemoteClient(files);
});

test("deletes a link inside the directory but not its target", async () => {
  files.addLink("/release/uploads", "/shared");

  await deleteEntries(client, [await client.lstat("/release")]);

  expect([...files.nodes.keys()]).toEqual(["/", "/shared", "/shared/photo.jpg"]);
});

test("does not follow a link that replaced the directory after it was listed", async () => {
  const listedEntry = await client.lstat("/release");
  await client.rename("/release", "/previous");
  files.addLink("/release", "/shared");

  await deleteEntries(client, [listedEntry]);

  expect(files.readText("/shared/photo.jpg")).toBe("photo");
});

test("names the file that could not be deleted", async () => {
  await client.setAttributes("/release/assets", { mode: 0o555 });

  await expect(deleteEntries(client, [await client.lstat("/release")])).rejects.toMatchObject({
    code: "permission-denied",
    path: "/release/assets/site.css",
  });
});
