import { diffArrays } from "diff";

const MAX_EDIT_LENGTH = 400;

/** Returns the ascending indexes in `lines` of each line that is new, is changed, or follows deleted lines. */
export function findChangedLines(savedLines: string[], lines: string[]): number[] {
  const changes = diffArrays(savedLines, lines, { maxEditLength: MAX_EDIT_LENGTH });
  if (!changes) {
    // The exact diff takes quadratic time in the edit length.
    const savedLineSet = new Set(savedLines);
    return lines.flatMap((line, index) => (savedLineSet.has(line) ? [] : [index]));
  }

  const changedIndexes = new Set<number>();
  let lineIndex = 0;
  for (const { added, removed, count } of changes) {
    if (removed) {
      changedIndexes.add(Math.min(lineIndex, lines.length - 1));
      continue;
    }
    for (let offset = 0; added && offset < count; offset++) changedIndexes.add(lineIndex + offset);
    lineIndex += count;
  }
  return [...changedIndexes];
}
