import fc from "fast-check";
import { filterEntries, sortByName, sortEntries } from "./sort-entries";

const createFiles = (...names) => names.map((name) => ({ name, type: "file" }));
const getNames = (entries) => entries.map((entry) => entry.name);

test("orders numbers in names by value", () => {
  expect(getNames(sortByName(createFiles("v10", "v2", "v1")))).toEqual(["v1", "v2", "v10"]);
});

test("orders numbers that share their first digits by value", () => {
  expect(getNames(sortByName(createFiles("v100.js", "v19.js", "v1.js")))).toEqual(["v1.js", "v19.js", "v100.js"]);
});

test("orders numbers with leading zeros by value", () => {
  expect(getNames(sortByName(createFiles("010", "9", "0011")))).toEqual(["9", "010", "0011"]);
});

test("puts a name before the names that extend it", () => {
  expect(getNames(sortByName(createFiles("log.1.gz", "log", "log.1")))).toEqual(["log", "log.1", "log.1.gz"]);
});

test("orders entries of equal size by name", () => {
  const entries = createFiles("b", "a").map((entry) => ({ ...entry, size: 1 }));

  expect(getNames(sortEntries(entries, "size", false))).toEqual(["a", "b"]);
});

test("returns a prefix of the full order for any limit", () => {
  const entry = fc.record({
    name: fc.string({ unit: fc.constantFrom(..."019.aAé"), maxLength: 5 }),
    type: fc.constantFrom("file", "directory"),
    size: fc.nat(2),
  });
  const entryList = fc.array(entry, { minLength: 40 });

  fc.assert(
    fc.property(
      entryList,
      fc.constantFrom("name", "size"),
      fc.boolean(),
      fc.nat(40),
      (entries, sortKey, isDescending, limit) => {
        const expected = sortEntries(entries, sortKey, isDescending).slice(0, limit);

        expect(sortEntries(entries, sortKey, isDescending, limit)).toEqual(expected);
      },
    ),
  );
});

test("ignores letter case and accents", () => {
  expect(getNames(sortByName(createFiles("Zoo", "été", "about")))).toEqual(["about", "été", "Zoo"]);
});

test("ignores an accent that is a separate code point", () => {
  expect(getNames(sortByName(createFiles("ez", "e\u0301te\u0301", "ea")))).toEqual(["ea", "e\u0301te\u0301", "ez"]);
});

test("orders numbers by value after prefixes that differ in letter case", () => {
  expect(getNames(sortByName(createFiles("IMG_10", "img_9")))).toEqual(["img_9", "IMG_10"]);
});

test("gives the same order for any order of the input", () => {
  const names = fc.array(fc.string({ unit: fc.constantFrom(..."019.aAé\u0301\u0300"), maxLength: 5 }), {
    minLength: 20,
  });

  fc.assert(
    fc.property(names, (nameList) => {
      const files = createFiles(...nameList);

      expect(sortByName([...files].reverse())).toEqual(sortByName(files));
    }),
  );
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

test("treats the query as text, not as a pattern", () => {
  expect(getNames(filterEntries(createFiles("logo (1).png", "logo 1-png"), "(1).", true))).toEqual(["logo (1).png"]);
});

test("hides dot files on request", () => {
  expect(getNames(filterEntries(createFiles(".env", "index.php"), "", false))).toEqual(["index.php"]);
});
