/** Packages without a CommonJS build, which Jest must transform. */
const ESM_ONLY_PACKAGES = [
  "p-defer",
  "p-limit",
  "p-map",
  "yocto-queue",
  "shlex",
  "plist",
  "quickselect",
  "birpc",
  "@scure",
];

/** Jest options shared by the unit tests and the interoperability tests. */
const nodeProjectOptions = {
  testEnvironment: "node",
  roots: ["<rootDir>/src", "<rootDir>/test", "<rootDir>/dev"],
  modulePathIgnorePatterns: ["<rootDir>/dev/.state/", "<rootDir>/dev/demo-host/sample-home/"],
  transform: { "\\.m?[jt]sx?$": "babel-jest" },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY_PACKAGES.join("|")})/)`],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1", "^@(dev|test)/(.*)$": "<rootDir>/$1/$2" },
};

module.exports = { ESM_ONLY_PACKAGES, nodeProjectOptions };
