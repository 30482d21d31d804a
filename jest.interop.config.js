const { nodeProjectOptions } = require("./test/support/node-project");

module.exports = {
  ...nodeProjectOptions,
  testMatch: ["<rootDir>/test/interop/**/*.test.ts"],
  testTimeout: 120_000,
};
