import { spawnSync } from "node:child_process";
import { statSync } from "node:fs";
import { createTemporaryDirectory, removeDirectory } from "@test/support/temporary-directory";
import { runSudoScript } from "./run-sudo-script";
import { createSudoFileAccess } from "./sudo-file-access";

jest.mock("./run-sudo-script");

let directory;
beforeEach(() => {
  directory = createTemporaryDirectory();
  runSudoScript.mockImplementation(async (_shell, { script, args, input }) => {
    const { status, stdout, stderr } = spawnSync("sh", ["-c", script, "sh", ...args], { input });
    return { exitCode: status, stdout, stderr: stderr.toString() };
  });
});
afterEach(() => removeDirectory(directory));

test("a deleted file is recreated with mode 0644", async () => {
  const path = `${directory}/site.conf`;
  const connections = { getClient: async () => ({ shell: {} }) };

  await createSudoFileAccess({ connections }, { path }).replaceContent(Buffer.from("content"), async () => undefined);

  expect(statSync(path).mode & 0o777).toBe(0o644);
});
