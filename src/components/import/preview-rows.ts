import type { ImportPlan } from "@/core/import/import-plan";
import type { SkippedEntry } from "@/core/import/site";
import type { ImportedServer } from "@/core/import/site-servers";

export type PreviewSection = "added" | "locked" | "completed" | "existing" | "skipped";

export interface EntryRow {
  type: "entry";
  section: PreviewSection;
  entry: ImportedServer | SkippedEntry;
  isFirst: boolean;
  isLast: boolean;
}

export type PreviewRow = EntryRow | { type: "heading"; section: PreviewSection; rowCount: number };

/** `freeSlotCount` is the number of further servers that the user's tier permits. */
export function getPreviewRows(plan: ImportPlan, freeSlotCount: number): PreviewRow[] {
  const sections: [PreviewSection, EntryRow["entry"][]][] = [
    ["added", plan.additions.slice(0, freeSlotCount)],
    ["locked", plan.additions.slice(freeSlotCount)],
    ["completed", plan.completions],
    ["existing", plan.duplicates],
    ["skipped", plan.skippedEntries],
  ];
  return sections
    .filter(([, entries]) => entries.length > 0)
    .flatMap(([section, entries]): PreviewRow[] => [
      { type: "heading", section, rowCount: entries.length },
      ...entries.map(
        (entry, index): EntryRow => ({
          type: "entry",
          section,
          entry,
          isFirst: index === 0,
          isLast: index === entries.length - 1,
        }),
      ),
    ]);
}
