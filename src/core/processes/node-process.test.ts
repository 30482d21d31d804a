import { parseProcessList } from "./node-process";

function createOutput(environment = {}) {
  const pm2_env = { status: "online", pm_uptime: 1_000, restart_time: 2, ...environment };
  return JSON.stringify([{ pm_id: 3, name: "shop", pid: 812, monit: { cpu: 1.5, memory: 4096 }, pm2_env }]);
}

test("reads a process and computes its uptime from the server's clock", () => {
  expect(parseProcessList(createOutput(), 61_000)).toMatchObject([
    { id: 3, name: "shop", pid: 812, cpuPercent: 1.5, memoryBytes: 4096, uptimeMs: 60_000, restartCount: 2 },
  ]);
});

test("skips notices before and directly after the list", () => {
  const output = `[PM2] Spawning PM2 daemon\n>>>> In-memory PM2 is out-of-date\n${createOutput()}[PM2] Done\n`;

  expect(parseProcessList(output, 0)).toHaveLength(1);
});

test.each([
  ["launching", "launching"],
  ["waiting restart", "waiting"],
  ["one-launch-status", "stopped"],
  ["a future status", "unknown"],
])("maps the status %j to %j", (status, expected) => {
  expect(parseProcessList(createOutput({ status }), 0)[0].status).toBe(expected);
});

test("rejects a truncated list without disclosing the environment", () => {
  const output = createOutput({ DATABASE_PASSWORD: "hunter2" }).slice(0, -3);

  expect(() => parseProcessList(output, 0)).toThrow(/no valid process list$/);
});
