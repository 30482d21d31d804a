import { cpSync, existsSync, symlinkSync } from "node:fs";
import path from "node:path";

/** Copies the sample site to `homeDirectory`, unless that exists already. */
export function createSampleHome(homeDirectory: string): void {
  if (existsSync(homeDirectory)) return;
  cpSync(path.join(__dirname, "sample-home"), homeDirectory, { recursive: true });
  symlinkSync("releases/v2", path.join(homeDirectory, "bakery", "current"));
}
