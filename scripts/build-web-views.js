// Bundles each src/webviews/<name>/page.ts into one offline HTML document: assets/generated/<name>.html.
const { existsSync, mkdirSync, readdirSync, writeFileSync } = require("node:fs");
const { buildSync } = require("esbuild");

const SOURCE_DIRECTORY = "src/webviews";
const OUTPUT_DIRECTORY = "assets/generated";
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; font-src data:; img-src data:";

function buildPage(entryPath) {
  const { outputFiles } = buildSync({
    entryPoints: [entryPath],
    bundle: true,
    minify: true,
    target: "es2020",
    loader: { ".ttf": "dataurl" },
    outdir: OUTPUT_DIRECTORY,
    write: false,
  });
  const getOutput = (extension) => outputFiles.find((file) => file.path.endsWith(extension))?.text ?? "";
  return [
    '<!doctype html><html><head><meta charset="utf-8">',
    '<meta name="viewport" content="width=device-width,initial-scale=1,maximum-scale=1">',
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">`,
    `<style>${getOutput(".css")}</style>`,
    `</head><body><script>${getOutput(".js")}</script></body></html>`,
  ].join("");
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const pageName of readdirSync(SOURCE_DIRECTORY)) {
  const entryPath = `${SOURCE_DIRECTORY}/${pageName}/page.ts`;
  if (existsSync(entryPath)) {
    writeFileSync(`${OUTPUT_DIRECTORY}/${pageName}.html`, buildPage(entryPath));
  }
}
