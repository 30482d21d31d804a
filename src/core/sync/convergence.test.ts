import { DELIVERIES, DEVICE_COUNT, runSimulation } from "@test/support/sync-simulation";
import fc from "fast-check";
import { TOMBSTONE_LIFETIME_MS } from "./merge";

const DAY_MS = 24 * 60 * 60 * 1000;
const SEED = 1;
const RUN_COUNT = Number(process.env.SYNC_SIMULATION_RUNS ?? 200);

const deviceIndex = fc.nat(DEVICE_COUNT - 1);
const clockSkewMs = fc.constantFrom(0, 1000, -1000, DAY_MS, -DAY_MS, 400 * DAY_MS, -400 * DAY_MS);
const clockSkewsMs = fc.array(clockSkewMs, { minLength: DEVICE_COUNT, maxLength: DEVICE_COUNT });
const createCommand = (weight, types, fields = {}) => ({
  weight,
  arbitrary: fc.record({ type: fc.constantFrom(...types), ...fields }),
});
const command = fc.oneof(
  createCommand(4, ["add"], { deviceIndex }),
  createCommand(10, ["rename", "changeCredential", "delete"], { deviceIndex, serverIndex: fc.nat(2) }),
  createCommand(2, ["trustHost", "forgetHost"], { deviceIndex }),
  createCommand(8, ["advanceSync"], { deviceIndex, delivery: fc.constant("deliver") }),
  createCommand(4, ["advanceSync"], { deviceIndex, delivery: fc.constantFrom(...DELIVERIES) }),
  createCommand(6, ["finishSync"], { deviceIndex }),
  createCommand(3, ["advanceTime"], { durationMs: fc.constantFrom(1, 1000, 60_000, DAY_MS, 10 * DAY_MS, 40 * DAY_MS) }),
  createCommand(2, ["backUp", "restore"]),
);
const commands = fc.array(command, { maxLength: 120, size: "max" });

/** Returns several writes if they tie. */
function getNewestWrites(writes) {
  const updatedAt = Math.max(...writes.map(({ state }) => state.updatedAt));
  return writes.filter(({ state }) => state.updatedAt === updatedAt);
}

async function checkSimulation(...input) {
  const { writesById, deviceStates, endTime } = await runSimulation(...input);
  const [{ servers }] = deviceStates;
  expect(deviceStates).toEqual(deviceStates.map(() => deviceStates[0]));

  for (const [serverId, writes] of writesById) {
    const newestWrites = getNewestWrites(writes);
    // A device that was offline for a tombstone's whole lifetime may bring the server back.
    if (newestWrites.some(({ state, trueTime }) => state.deleted && endTime - trueTime > TOMBSTONE_LIFETIME_MS))
      continue;
    expect(newestWrites.map(({ state }) => (state.deleted ? undefined : state))).toContainEqual(servers[serverId]);
  }
}

test("three devices converge on the newest edit or deletion of each server", () =>
  fc.assert(fc.asyncProperty(clockSkewsMs, commands, checkSimulation), { seed: SEED, numRuns: RUN_COUNT }));
