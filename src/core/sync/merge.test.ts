import { DEFAULT_SERVER_SETTINGS } from "@/core/servers/server";
import { mergeKnownHosts, mergeServerRecords, TOMBSTONE_LIFETIME_MS } from "./merge";

function createRecord(overrides = {}, credential = { password: "secret" }) {
  return { server: { ...DEFAULT_SERVER_SETTINGS, id: "a", updatedAt: 1, deleted: false, ...overrides }, credential };
}

function createTombstone(updatedAt, storedAt) {
  return { server: createRecord({ updatedAt, deleted: true }).server, storedAt };
}

test("the newer record wins together with its credential", () => {
  const newer = createRecord({ host: "new.example.com", updatedAt: 2 }, { password: "new" });

  expect(mergeServerRecords([createRecord()], [newer], 0)).toEqual([newer]);
  expect(mergeServerRecords([newer], [createRecord()], 0)).toEqual([newer]);
});

test("a tie has the same winner on both sides", () => {
  const first = createRecord({}, { password: "first" });
  const second = createRecord({}, { password: "second" });

  expect(mergeServerRecords([first], [second], 0)).toEqual(mergeServerRecords([second], [first], 0));
});

test("a lost credential is not replaced by one for another host", () => {
  const moved = createRecord({ host: "new.example.com", updatedAt: 2 }, {});

  expect(mergeServerRecords([moved], [createRecord()], 0)).toEqual([moved]);
});

test("a server that now asks for its password does not get the stored one back", () => {
  const asking = createRecord({ asksForPassword: true, updatedAt: 2 }, {});

  expect(mergeServerRecords([createRecord()], [asking], 0)).toEqual([asking]);
});

test("unknown fields of the vault's record survive a local edit", () => {
  const [merged] = mergeServerRecords([createRecord({ updatedAt: 2 })], [{ ...createRecord(), color: "teal" }], 0);

  expect(merged).toMatchObject({ color: "teal", server: { updatedAt: 2 } });
});

test("a tombstone carries no credential", () => {
  expect(mergeServerRecords([createTombstone(2)], [createRecord()], 0)).toEqual([createTombstone(2)]);
});

test("a tombstone stays for 30 days after it entered the vault", () => {
  const tombstone = createTombstone(2, 1000);

  expect(mergeServerRecords([createTombstone(2)], [tombstone], 1000 + TOMBSTONE_LIFETIME_MS)).toEqual([tombstone]);
  expect(mergeServerRecords([createTombstone(2)], [tombstone], 1001 + TOMBSTONE_LIFETIME_MS)).toEqual([]);
});

test("a tombstone uploaded after a long outage gets its full lifetime", () => {
  const uploadedAt = 2 * TOMBSTONE_LIFETIME_MS;

  const uploaded = mergeServerRecords([createTombstone(2)], [createRecord()], uploadedAt - 1);

  expect(mergeServerRecords([], uploaded, uploadedAt)).toEqual([createTombstone(2, uploadedAt)]);
});

test("an expired tombstone is not uploaded again", () => {
  expect(mergeServerRecords([createTombstone(2, 1000)], [], 1001 + TOMBSTONE_LIFETIME_MS)).toEqual([]);
});

test("a tombstone from a device whose clock is far behind is uploaded", () => {
  expect(mergeServerRecords([createTombstone(2)], [], 10 * TOMBSTONE_LIFETIME_MS)).toEqual([createTombstone(2)]);
});

test("forgetting a host wins over an older trust", () => {
  const trusted = {
    host: "example.com",
    port: 22,
    keyType: "ssh-rsa",
    fingerprintSha256: "ab",
    trustedAt: 1,
    forgotten: false,
  };
  const forgotten = { ...trusted, trustedAt: 2, forgotten: true };

  expect(mergeKnownHosts([trusted], [forgotten])).toEqual([forgotten]);
  expect(mergeKnownHosts([forgotten], [trusted])).toEqual([forgotten]);
});
