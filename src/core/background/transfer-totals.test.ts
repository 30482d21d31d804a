import { getDoneFraction, getTransferTotals } from "./transfer-totals";

const RUNNING_JOB = { id: "running", state: "running", createdAt: 10, doneBytes: 0, totalBytes: 100 };
const DONE_JOB = { id: "done", state: "done", doneBytes: 300, totalBytes: 300 };

test("includes a done job that was queued with an active one", () => {
  const jobs = [{ ...DONE_JOB, createdAt: 10, finishedAt: 20 }, RUNNING_JOB];

  const totals = getTransferTotals(jobs, { running: { doneBytes: 50, bytesPerSecond: 5 } });

  expect(totals).toEqual({ activeCount: 1, doneBytes: 350, totalBytes: 400, bytesPerSecond: 5 });
});

test("excludes a job that was done before the active ones were queued", () => {
  const jobs = [{ ...DONE_JOB, createdAt: 1, finishedAt: 2 }, RUNNING_JOB];

  expect(getTransferTotals(jobs, {}).totalBytes).toBe(100);
});

test("never rounds an incomplete transfer up to 100%", () => {
  expect(getDoneFraction(9999, 10_000)).toBe(0.99);
});
