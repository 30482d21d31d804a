// Verifies the output of `npm run export:native`.
const assert = require("node:assert/strict");
const { readdirSync, readFileSync } = require("node:fs");

const DEVELOPMENT_SOURCE = /^\/?(dev|test|e2e|bench)\//;
const ADAPTER_SOURCE = /^\/?src\/adapters\//;
const PAGE_FILE_NAMES = ["editor.html", "terminal.html"];
const MAX_BUNDLE_BYTES = 8_000_000;

function readOutputFile(directory, extension) {
  return readFileSync(`${directory}/${readdirSync(directory).find((name) => name.endsWith(extension))}`);
}

/** A page that is an asset, and not a string in `bytecode`, cannot be evaluated at start-up. */
function assertPagesAreAssets(platform, bytecode) {
  const { assets } = JSON.parse(readFileSync("dist/native/metadata.json")).fileMetadata[platform];
  for (const fileName of PAGE_FILE_NAMES) {
    const html = readFileSync(`assets/generated/${fileName}`);
    assert.ok(
      assets.some(({ path }) => html.equals(readFileSync(`dist/native/${path}`))),
      `${platform} assets lack ${fileName}`,
    );
    assert.ok(!bytecode.includes(html), `${platform} bundle contains ${fileName}`);
  }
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
  assertPagesAreAssets(platform, bytecode);
  assert.ok(bytecode.length < MAX_BUNDLE_BYTES, `${platform} bundle exceeds MAX_BUNDLE_BYTES=${MAX_BUNDLE_BYTES}`);
}
