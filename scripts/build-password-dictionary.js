// Writes zxcvbn's word lists and keyboard graphs as JSON. Metro would bundle a .json file; it ships a .db file as an asset.
const { mkdirSync, writeFileSync } = require("node:fs");
const { adjacencyGraphs, dictionary } = require("@zxcvbn-ts/language-common");

const OUTPUT_DIRECTORY = "assets/generated";

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(`${OUTPUT_DIRECTORY}/password-dictionary.db`, JSON.stringify({ adjacencyGraphs, dictionary }));
