import { execFileSync } from "node:child_process";
import path from "node:path";

export const PROJECT_DIRECTORY = path.resolve(__dirname, "..");

export function getBinaryPath(binaryName: string): string {
  return path.join(PROJECT_DIRECTORY, ".cache", "bin", binaryName);
}

/** Builds the main package in `packageDirectory`, which is relative to the project, to `getBinaryPath(binaryName)`. */
export function buildGoBinary(packageDirectory: string, binaryName: string): void {
  try {
    execFileSync("go", ["build", "-o", getBinaryPath(binaryName), "."], {
      cwd: path.join(PROJECT_DIRECTORY, packageDirectory),
      stdio: "inherit",
    });
  } catch (cause) {
    throw new Error(`"go build" failed in ${packageDirectory}. Go is a prerequisite; see README.md.`, { cause });
  }
}
