// Verifies the output of `npm run export:native`.
const assert = require("node:assert/strict");
const { readdirSync, readFileSync } = require("node:fs");

const DEVELOPMENT_SOURCE = /^\/?(dev|test|e2e|bench)\//;
const ADAPTER_SOURCE = /^\/?src\/adapters\//;
const MAX_BUNDLE_BYTES = 8_000_000;

function readOutputFile(directory, extension) {
  return readFileSync(`${directory}/${readdirSync(directory).find((name) => name.endsWith(extension))}`);
}

for (const platform of ["ios", "android"]) {
  const directory = `dist/native/_expo/static/js/${platform}`;
  const { sources } = JSON.parse(readOutputFile(directory, ".map"));
  const bytecode = readOutputFile(directory, ".hbc");
  console.log(`${platform}: ${sources.length} modules, ${bytecode.length} bytes of bytecode`);

  // This positive control fails if the format of source paths changes.
  assert.ok(
    sources.some((source) => ADAPTER_SOURCE.test(source)),
    `${platform} bundle contains no adapter`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );
  // Jest compiles its own stylesheet, so only this check covers the one that Metro bundles.
  assert.ok(bytecode.includes("--destructive"), `${platform} bundle contains no stylesheet`);
  assert.ok(bytecode.length < MAX_BUNDLE_BYTES, `${platform} bundle exceeds MAX_BUNDLE_BYTES=${MAX_BUNDLE_BYTES}`);
}
