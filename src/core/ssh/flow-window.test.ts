import { createFlowWindow } from "./flow-window";

const KIB = 1024;
const MIB = 1024 * KIB;
const CHUNK_BYTES = 32 * KIB;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Keeps a new window full for `durationMs` on a simulated link, and returns it. */
async function saturateWindow({ bytesPerSecond, roundTripMs }, durationMs) {
  const window = createFlowWindow();
  let linkIdleAt = 0;
  function sendChunk(release) {
    linkIdleAt = Math.max(linkIdleAt, Date.now()) + (CHUNK_BYTES * 1000) / bytesPerSecond;
    setTimeout(release, linkIdleAt + roundTripMs - Date.now());
    window.acquire(CHUNK_BYTES).then(sendChunk);
  }
  window.acquire(CHUNK_BYTES).then(sendChunk);
  await jest.advanceTimersByTimeAsync(durationMs);
  return window;
}

test("admits 512 KiB before the first reply", async () => {
  await saturateWindow({ bytesPerSecond: MIB, roundTripMs: 100 }, 0);

  expect(jest.getTimerCount() * CHUNK_BYTES).toBe(512 * KIB);
});

test("reaches its limit of 12 MiB within three round trips of a fast link", async () => {
  const window = await saturateWindow({ bytesPerSecond: 50 * MIB, roundTripMs: 100 }, 300);

  expect(window.getWindowBytes()).toBe(12 * MIB);
});

test.each([100, 2000])("settles at one second of data more than a round trip of %i ms", async (roundTripMs) => {
  const window = await saturateWindow({ bytesPerSecond: MIB, roundTripMs }, 60_000);

  expect(window.getWindowBytes() / MIB).toBeCloseTo(1 + roundTripMs / 1000, 0);
});

test("shrinks to four chunks of 32 KiB on a very slow link", async () => {
  const window = await saturateWindow({ bytesPerSecond: 20 * KIB, roundTripMs: 300 }, 60_000);

  expect([window.getWindowBytes(), window.getChunkBytes()]).toEqual([128 * KIB, 32 * KIB]);
});

test("a group with many waiters does not starve another", async () => {
  const window = createFlowWindow();
  const releaseWholeWindow = await window.acquire(2 * MIB);
  const [directory, file] = [{ name: "directory" }, { name: "file" }];
  const admittedNames = [];
  const admissions = [directory, directory, directory, file].map((group) =>
    window.acquire(CHUNK_BYTES, group).then(() => admittedNames.push(group.name)),
  );

  releaseWholeWindow();
  await Promise.all(admissions);

  expect(admittedNames).toEqual(["directory", "file", "directory", "directory"]);
});
