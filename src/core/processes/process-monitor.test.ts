import { createFakeShell } from "@test/fakes/fake-shell";
import { createConnectionPool } from "@/core/remote/connection-pool";
import { createProcessMonitor, MAX_CPU_SAMPLES, REFRESH_INTERVAL_MS } from "./process-monitor";

let shell;
let monitor;
beforeEach(() => {
  jest.useFakeTimers();
  shell = createFakeShell();
  monitor = createProcessMonitor(
    createConnectionPool(async () => ({ shell })),
    "web1",
  );
});
afterEach(() => jest.useRealTimers());

async function getFirstProcess() {
  await monitor.refresh();
  return monitor.getState().processes[0];
}

test("searches for pm2 once for many refreshes", async () => {
  monitor.startPolling();

  await jest.advanceTimersByTimeAsync(3 * REFRESH_INTERVAL_MS);

  expect([shell.countScripts("add_to_path pm2"), shell.countScripts("pm2 jlist")]).toEqual([1, 4]);
});

test("stops polling when pm2 is not found", async () => {
  shell.processes = null;
  monitor.startPolling();

  await jest.advanceTimersByTimeAsync(3 * REFRESH_INTERVAL_MS);

  expect(shell.countScripts("add_to_path pm2")).toBe(1);
});

test("bounds the CPU samples", async () => {
  monitor.startPolling();

  await jest.advanceTimersByTimeAsync(2 * MAX_CPU_SAMPLES * REFRESH_INTERVAL_MS);

  expect(monitor.getState().cpuSamples[0]).toHaveLength(MAX_CPU_SAMPLES);
});

test("does not stop a process that has taken over the target's id", async () => {
  const target = await getFirstProcess();
  shell.processes = [{ id: 0, name: "billing", status: "online" }];

  await expect(monitor.runAction("stop", target)).rejects.toMatchObject({ code: "not-found" });
  expect(shell.countScripts("pm2 stop")).toBe(0);
});

test("does not stop a process whose name equals the target's id", async () => {
  shell.processes.push({ id: 1, name: "0", status: "online" });

  await expect(monitor.runAction("stop", await getFirstProcess())).rejects.toMatchObject({ code: "operation-failed" });
  expect(shell.countScripts("pm2 stop")).toBe(0);
});
