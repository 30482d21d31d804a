import { filterEntries, sortByName, sortEntries } from "./sort-entries";

const createFiles = (...names) => names.map((name) => ({ name, type: "file" }));
const getNames = (entries) => entries.map((entry) => entry.name);

test("orders numbers in names by value", () => {
  expect(getNames(sortByName(createFiles("v10", "v2", "v1")))).toEqual(["v1", "v2", "v10"]);
});

test("ignores letter case and accents", () => {
  expect(getNames(sortByName(createFiles("Zoo", "été", "about")))).toEqual(["about", "été", "Zoo"]);
});

test("keeps a link to a directory before the files in descending order", () => {
  const entries = [
    { name: "current", type: "symlink", size: 1, linkTarget: { type: "directory" } },
    { name: "large", type: "file", size: 900 },
    { name: "small", type: "file", size: 9 },
  ];

  expect(getNames(sortEntries(entries, "size", true))).toEqual(["current", "large", "small"]);
});

test("filters by a substring in any letter case", () => {
  expect(getNames(filterEntries(createFiles("README.md", "index.php"), "adme", true))).toEqual(["README.md"]);
});

test("hides dot files on request", () => {
  expect(getNames(filterEntries(createFiles(".env", "index.php"), "", false))).toEqual(["index.php"]);
});
