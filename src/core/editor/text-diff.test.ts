import { getDiffRows } from "./text-diff";

test("numbers removed lines in the old text and all others in the new text", () => {
  expect(getDiffRows("a\nb\nc", "x\na\nc")).toEqual([
    { type: "hunk", lineNumber: 1, text: "" },
    { type: "added", lineNumber: 1, text: "x" },
    { type: "context", lineNumber: 2, text: "a" },
    { type: "removed", lineNumber: 2, text: "b" },
    { type: "context", lineNumber: 3, text: "c" },
  ]);
});

test("returns null when more than 1000 lines differ", () => {
  expect(getDiffRows("a\n".repeat(600), "b\n".repeat(600))).toBeNull();
});
