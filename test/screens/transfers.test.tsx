import { existsSync, mkdirSync, readdirSync, writeFileSync } from "node:fs";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { createStore } from "zustand/vanilla";
import * as jobDescription from "@/components/transfers/use-job-description";
import { LocalFileError } from "@/core/files/local-files";
import { renderApp } from "../support/render-app";
import { addTrustedServer, createTestDevice } from "../support/test-device";
import { waitUntil } from "../support/wait-until";

let device, services, transfers, serverId;

function enqueueDownload(name, isDirectory = false) {
  return transfers.enqueueDownloads(serverId, [{ path: `/home/deploy/${name}`, isDirectory, size: 7 }]);
}

async function runDownload(name, isDirectory) {
  await enqueueDownload(name, isDirectory);
  await transfers.waitUntilIdle();
  return transfers.jobs.getState().at(-1);
}

async function pressButton(name) {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
}

function waitForDialog() {
  return act(() => waitUntil(() => device.stores.dialogs.getState().length > 0));
}

beforeEach(async () => {
  jest.useRealTimers();
  device = await createTestDevice();
  ({ services } = device);
  ({ transfers } = device.stores);
  serverId = await addTrustedServer(device);
  services.host.files.addFile("/home/deploy/menu.pdf", "content");
});

test("shows the empty state", () => {
  renderApp(device, "/transfers");

  expect(screen.getByRole("heading", { name: "No transfers yet" })).toBeOnTheScreen();
});

test("Retry finishes a failed job", async () => {
  await runDownload("late.pdf");
  renderApp(device, "/transfers");
  expect(await screen.findByText("/home/deploy/late.pdf was not found")).toBeOnTheScreen();
  services.host.files.addFile("/home/deploy/late.pdf", "content");

  await pressButton("Retry: late.pdf");
  await act(transfers.waitUntilIdle);

  expect(screen.getByRole("button", { name: /^late\.pdf, Done, 7 B · Production, Download/ })).toBeOnTheScreen();
});

test("the Failed filter hides the other jobs", async () => {
  await runDownload("menu.pdf");
  await runDownload("missing.pdf");
  renderApp(device, "/transfers");

  fireEvent.press(screen.getByRole("radio", { name: "Failed" }));

  expect(await screen.findByText("missing.pdf")).toBeOnTheScreen();
  expect(screen.queryByText("menu.pdf")).toBeNull();
});

test("progress renders only the row of its job", async () => {
  services.deviceStatus.setState({ isOnline: false });
  const [jobId] = await enqueueDownload("menu.pdf");
  await enqueueDownload("other.pdf");
  transfers.progress = createStore(() => ({}));
  renderApp(device, "/transfers");
  await screen.findByText("other.pdf");
  // Each render of a row calls this hook once.
  const useJobDescription = jest.spyOn(jobDescription, "useJobDescription");

  act(() => transfers.progress.setState({ [jobId]: { phase: "transferring", doneBytes: 3, bytesPerSecond: 1 } }));

  expect(useJobDescription.mock.calls.map(([job]) => job.name)).toEqual(["menu.pdf"]);
});

describe("while the list scrolls", () => {
  beforeEach(async () => {
    services.deviceStatus.setState({ isOnline: false });
    await enqueueDownload("menu.pdf");
    await enqueueDownload("other.pdf");
    const [firstJob, secondJob] = transfers.jobs.getState();
    transfers.jobs = createStore(() => [{ ...firstJob, state: "running" }, secondJob]);
    renderApp(device, "/transfers");
    fireEvent.scroll(await screen.findByText("menu.pdf"), { nativeEvent: { contentOffset: { x: 0, y: 10 } } });
    act(() => transfers.jobs.setState([{ ...firstJob, state: "done", finishedAt: Date.now() }, secondJob], true));
  });

  test("a running job that finishes shows that it is done", () => {
    expect(screen.getByRole("button", { name: /^menu\.pdf, Done/ })).toBeOnTheScreen();
  });

  test("a finished job moves to its section only after the scroll", () => {
    expect(screen.queryByText("Today")).toBeNull();

    act(() => jest.advanceTimersByTime(300));

    expect(screen.getByText("Today")).toBeOnTheScreen();
  });
});

test("a directory's sheet names the file that failed", async () => {
  services.host.files.addFile("/home/deploy/site/index.html", "content");
  services.host.files.addFile("/home/deploy/site/.env", "content").mode = 0;
  await runDownload("site", true);
  renderApp(device, "/transfers");

  await pressButton(/^site, .*, Failed, Download/);

  expect(await screen.findByText(".env")).toBeOnTheScreen();
});

test("Pause all pauses the waiting jobs", async () => {
  services.deviceStatus.setState({ isOnline: false });
  await enqueueDownload("menu.pdf");
  await enqueueDownload("logo.png");
  renderApp(device, "/transfers");

  await pressButton("More");
  await pressButton("Pause all");

  expect(screen.getByText("2 paused")).toBeOnTheScreen();
});

test("explains a download that is no longer on the device", async () => {
  await services.localFiles.delete((await runDownload("menu.pdf")).localPath);
  renderApp(device, "/transfers");

  await pressButton(/^menu\.pdf/);
  await waitForDialog();

  expect(screen.getByText("The file is no longer on this device")).toBeOnTheScreen();
});

test("Clear finished keeps the downloaded files", async () => {
  const { localPath } = await runDownload("menu.pdf");
  renderApp(device, "/transfers");

  await pressButton("More");
  await pressButton("Clear finished");

  expect(screen.getByRole("heading", { name: "No transfers yet" })).toBeOnTheScreen();
  expect(existsSync(localPath)).toBe(true);
});

test("Delete all downloads keeps the directory of an unfinished job", async () => {
  services.host.files.addFile("/home/deploy/site/index.html", "content");
  services.host.files.addFile("/home/deploy/site/.env", "content").mode = 0;
  await runDownload("site", true);
  await runDownload("menu.pdf");
  renderApp(device, "/transfers");

  await pressButton("More");
  await pressButton("Delete all downloads");
  await pressButton("Delete");
  await act(() => waitUntil(() => transfers.jobs.getState().length === 1));

  expect(readdirSync(services.localFiles.downloadDirectory)).toEqual(["site"]);
});

test("offers Settings when notifications are refused", async () => {
  services.background.notifier.requestPermission.mockResolvedValue(false);
  services.host.isResponsive = false;
  renderApp(device, "/transfers");
  await act(() => enqueueDownload("menu.pdf"));

  await pressButton("Open Settings");

  expect(services.openAppSettings).toHaveBeenCalledTimes(1);
});

test("offers Settings when file access is refused", async () => {
  services.filePicker.pickFiles = () => Promise.reject(new LocalFileError("permission-denied", "refused"));
  renderApp(device, `/servers/${serverId}`);

  await pressButton("Upload");
  await pressButton("Files");
  await pressButton("Open Settings");

  expect(services.openAppSettings).toHaveBeenCalledTimes(1);
});

test("Share in the Browser downloads the file and opens the share sheet", async () => {
  renderApp(device, `/servers/${serverId}`);
  fireEvent(await screen.findByRole("button", { name: /^menu\.pdf/ }), "longPress");

  await pressButton("Share");
  await act(transfers.waitUntilIdle);

  expect(services.fileSharing.shareFile).toHaveBeenCalledWith(`${services.localFiles.downloadDirectory}/menu.pdf`);
});

test("does not offer to replace a directory with a file", async () => {
  const { cacheDirectory, stat } = services.localFiles;
  services.host.files.addDirectory("/home/deploy/logs");
  mkdirSync(cacheDirectory);
  writeFileSync(`${cacheDirectory}/logs`, "content");
  await transfers.enqueueUploads(serverId, [await stat(`${cacheDirectory}/logs`)], "/home/deploy");
  await waitUntil(() => transfers.conflicts.getState().length > 0);

  renderApp(device, "/transfers");

  expect(await screen.findByRole("button", { name: "Keep both" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Replace" })).toBeNull();
  await pressButton("Skip");
  await act(transfers.waitUntilIdle);
});
