import { MemoryFileSystem } from "@test/fakes/memory-file-system";
import { createMemoryRemoteClient } from "@test/fakes/memory-remote-client";
import pDefer from "p-defer";
import { createConnectionPool } from "@/core/remote/connection-pool";
import { createDirectoryCache, getListingKey } from "./directory-cache";

let files;
let client;
let cache;
beforeEach(async () => {
  files = new MemoryFileSystem();
  files.addFile("/www/index.html");
  client = createMemoryRemoteClient(files);
  cache = createDirectoryCache(createConnectionPool(async () => client));
  await cache.refresh("a", "/www");
});

const getListing = () => cache.getState().get(getListingKey("a", "/www"));

test("keeps the cached entries when a refresh fails", async () => {
  await client.close();

  await cache.refresh("a", "/www");

  expect(getListing()).toMatchObject({ entries: [{ name: "index.html" }], error: { code: "connection-lost" } });
});

test("ignores a reply that arrives after a newer one", async () => {
  const slowReply = pDefer();
  jest.spyOn(client, "list").mockReturnValueOnce(slowReply.promise);
  const slowRefresh = cache.refresh("a", "/www");
  await cache.refresh("a", "/www");

  slowReply.resolve([]);
  await slowRefresh;

  expect(getListing().entries).toHaveLength(1);
});

test("lists a broken link with its text and without a target", async () => {
  files.addLink("/www/current", "releases/missing");

  await cache.refresh("a", "/www");

  expect(getListing().entries[1]).toMatchObject({ linkText: "releases/missing", linkTarget: undefined });
});
