import type { ContentRestriction, FileContent } from "./load-file";
import type { Conflict } from "./save-file";
import type { WritePermission } from "./write-permission";

export interface EditorDocument extends FileContent {
  /** Increases whenever `text` is replaced by anything but an edit. */
  revision: number;
  /** The server's content that the edits started from. */
  savedText: string;
  /** The content that the last save replaced. */
  previousText?: string;
}

export interface EditorState {
  /** Absent until the file has loaded. */
  document?: EditorDocument;
  loadError?: unknown;
  permission: WritePermission;
  usesSudo: boolean;
  /** The file has a draft that the user has neither restored nor discarded. It blocks editing. */
  offersDraft: boolean;
  /** Why the unsaved text could not be stored as a draft. */
  draftError?: unknown;
  isSaving: boolean;
  isReloading: boolean;
  conflict?: Conflict;
}

export type ViewReason = ContentRestriction | Exclude<WritePermission, "writable">;

/** Returns why the Editor is in view mode, or undefined if it is not. */
export function getViewReason({ document, permission }: EditorState): ViewReason | undefined {
  return document?.restriction ?? (permission === "writable" ? undefined : permission);
}

export function isEditable(state: EditorState): boolean {
  return state.document !== undefined && !state.offersDraft && getViewReason(state) === undefined;
}

export function canRestorePreviousVersion(state: EditorState): boolean {
  return isEditable(state) && state.document?.previousText !== undefined;
}

export function hasUnsavedChanges({ document }: EditorState): boolean {
  return document?.text !== document?.savedText;
}
