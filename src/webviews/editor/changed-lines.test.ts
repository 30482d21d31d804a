import { findChangedLines } from "./changed-lines";

test.each([
  ["nothing in equal text", "abc", []],
  ["a changed line", "axc", [1]],
  ["inserted lines", "axybc", [1, 2]],
  ["the line after a deletion", "ac", [1]],
  ["the last line after a deletion at the end", "ab", [1]],
])("marks %s", (_description, lines, expectedIndexes) => {
  expect(findChangedLines([..."abc"], [...lines])).toEqual(expectedIndexes);
});

test("marks the changed lines when thousands differ", () => {
  const savedLines = Array.from({ length: 10_000 }, (_, index) => `line ${index}`);
  const lines = savedLines.map((line, index) => (index % 2 === 0 ? line : `${line};`));

  expect(findChangedLines(savedLines, lines)).toEqual(Array.from({ length: 5000 }, (_, index) => 2 * index + 1));
});
