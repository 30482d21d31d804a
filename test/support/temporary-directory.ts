import { mkdtempSync, realpathSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

export function createTemporaryDirectory(): string {
  return realpathSync(mkdtempSync(path.join(tmpdir(), "siteskiff-")));
}

export function removeDirectory(directory: string): void {
  rmSync(directory, { recursive: true, force: true, maxRetries: 3 });
}
