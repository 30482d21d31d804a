import { existsSync } from "node:fs";
import { availableParallelism } from "node:os";
import path from "node:path";
import { defineConfig } from "@playwright/test";

const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8091);
const PREVIEW_DIRECTORY = "dist/preview";
const MAX_WORKER_COUNT = 4;
const EXPORT_TIMEOUT_MS = 900_000;

function findChromium(): string {
  const candidates = (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((directory) => [path.join(directory, "chromium"), path.join(directory, "chromium-browser")]);
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error("Chromium is a prerequisite. Put it on PATH or set CHROMIUM_PATH.");
  return executablePath;
}

export const PREVIEW_SERVER = {
  // `expo start --no-dev` serves no CSS, and `expo serve` has no fallback for the app's routes.
  command: [
    `node --conditions=dev-browser scripts/expo.js export --platform web --output-dir ${PREVIEW_DIRECTORY}`,
    `npx esbuild --serve=127.0.0.1:${PREVIEW_PORT} --servedir=${PREVIEW_DIRECTORY} --serve-fallback=${PREVIEW_DIRECTORY}/index.html --log-level=warning`,
  ].join(" && "),
  timeout: EXPORT_TIMEOUT_MS,
  port: PREVIEW_PORT,
  // PREVIEW_PORT=8081 runs the tests against the preview of `npm run dev`.
  reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
};

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/support/global-setup.ts",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  fullyParallel: true,
  forbidOnly: true,
  reporter: "list",
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    hasTouch: true,
    contextOptions: { reducedMotion: "reduce" },
  },
  webServer: PREVIEW_SERVER,
});
