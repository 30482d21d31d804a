import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import { ignoreRejection } from "@/core/async/ignore-rejection";
import type { DirectoryCache } from "@/core/browser/directory-cache";
import { ignoreErrorCodes } from "@/core/remote/remote-error";
import { getParentPath } from "@/core/remote/remote-path";
import { getRemoteAccount, hasAccountChanged, type RemoteAccount } from "@/core/servers/remote-account";
import type { Server } from "@/core/servers/server";
import type { ReadonlyStore } from "@/core/storage/persisted-store";
import { type DraftStore, findDraftEntry } from "./draft-store";
import { createDraftWriter } from "./draft-writer";
import { type EditorDocument, type EditorState, hasUnsavedChanges, isEditable } from "./editor-state";
import { createUserFileAccess, type FileAccessDependencies, type FileLocation } from "./file-access";
import { moveWindow, type WindowMove } from "./file-window";
import { type FileContent, loadFile } from "./load-file";
import type { PreviousVersions } from "./previous-versions";
import { saveFile } from "./save-file";
import { createSudoFileAccess } from "./sudo-file-access";
import { applyTextEdit, type TextEdit } from "./text-edit";
import { getWritePermission } from "./write-permission";

export interface EditorDependencies extends FileAccessDependencies {
  servers: ReadonlyStore<Server[]>;
  directories: DirectoryCache;
  drafts: DraftStore;
  previousVersions: PreviousVersions;
}

/** One open file. It holds the current text, so nothing is lost with the web view. A failed call keeps that text. */
export interface EditorSession extends ReadonlyStore<EditorState> {
  readonly location: FileLocation;
  /** Never rejects; a failure is published as `loadError`. */
  open(): Promise<void>;
  /** Ignores an edit that was made before the text was replaced, which has an older `revision`. */
  applyEdit(revision: number, edit: TextEdit): void;
  /** Resolves with false if nothing was written, such as after publishing a `conflict`. */
  save(options?: { overwritesConflict: boolean }): Promise<boolean>;
  /** Resolves when no save or reload is in progress. */
  waitUntilIdle(): Promise<void>;
  /** Saves `previousText`, with the same result as `save`. */
  restorePreviousVersion(): Promise<boolean>;
  /** Replaces the text, unsaved changes included, with the server's. */
  reload(): Promise<void>;
  dismissConflict(): void;
  moveWindow(move: WindowMove): Promise<void>;
  /** Lets the user try to save a file that is presumed to be read-only. */
  ignoreWriteProtection(): void;
  /** Rejects with a SudoError. Only this session keeps `password`, in memory. */
  enableSudo(password?: string): Promise<void>;
  restoreDraft(): Promise<void>;
  /** Drops the unsaved changes and the draft. */
  discardChanges(): Promise<void>;
  flushDraft(): Promise<void>;
}

export function createEditorSession(dependencies: EditorDependencies, location: FileLocation): EditorSession {
  const { connections, servers, directories, drafts, previousVersions } = dependencies;
  const { serverId, path } = location;
  const store = createStore<EditorState>(() => ({
    permission: "writable",
    usesSudo: false,
    offersDraft: findDraftEntry(drafts.getState(), location) !== undefined,
    isSaving: false,
    isReloading: false,
  }));
  const { setState, ...readonlyStore } = store;
  const draftWriter = createDraftWriter(drafts, location, store);
  const runExclusively = pLimit(1);
  let access = createUserFileAccess(dependencies, location);
  let lastSaveAccount: RemoteAccount | undefined;

  function replaceDocument(content: FileContent, savedText = content.text): void {
    const revision = (store.getState().document?.revision ?? 0) + 1;
    const previousText = previousVersions.findPreviousText(location, savedText);
    setState({
      document: { ...content, revision, savedText, previousText },
      loadError: undefined,
      conflict: undefined,
    });
  }

  function updateDocument(changes: Partial<EditorDocument>): void {
    setState(({ document }) => ({ document: document && { ...document, ...changes } }));
  }

  /** The server has the draft's text if the app was killed between a save and the deletion of its draft. */
  async function withdrawSavedDraft(serverText: string): Promise<void> {
    if (!store.getState().offersDraft) return;
    // A draft that cannot be read stays on offer, and restoring it reports the error.
    const draft = await drafts.readDraft(location).catch(() => undefined);
    if (draft?.text === serverText) setState({ offersDraft: false });
  }

  /** Keeps unsaved text, such as a draft that was restored before sudo was enabled. */
  async function showLoadedContent(content: FileContent): Promise<void> {
    await withdrawSavedDraft(content.text);
    if (!hasUnsavedChanges(store.getState())) replaceDocument(content);
    await draftWriter.flush();
  }

  async function open(): Promise<void> {
    setState({ loadError: undefined });
    const loading = loadFile(access);
    ignoreRejection(loading);
    try {
      // The permission also matters if the file cannot be read: it decides whether sudo is offered.
      const permission = await connections.runIdempotent(serverId, (client) => getWritePermission(client, path));
      setState({ permission });
      await showLoadedContent(await loading);
    } catch (loadError) {
      setState({ loadError });
    }
  }

  async function writeText({ text, savedText }: EditorDocument, overwritesConflict: boolean): Promise<boolean> {
    await draftWriter.flush();
    // The user's answer to a conflict does not apply to the file of another account.
    const isOtherAccount =
      lastSaveAccount && hasAccountChanged(servers.getState(), { serverId, account: lastSaveAccount });
    lastSaveAccount = getRemoteAccount(servers.getState(), serverId);
    const result = await saveFile(access, {
      text,
      savedText,
      overwritesConflict: overwritesConflict && !isOtherAccount,
    });
    setState({ conflict: result.conflict });
    if (result.conflict) return false;

    const previousText = result.replacedText;
    if (previousText !== undefined) previousVersions.recordSave({ ...location, previousText, savedText: text });
    updateDocument({ savedText: text, previousText });
    directories.invalidate(serverId, getParentPath(path));
    await draftWriter.flush();
    return true;
  }

  function save({ overwritesConflict } = { overwritesConflict: false }): Promise<boolean> {
    return runExclusively(() => {
      const state = store.getState();
      if (!state.document || !isEditable(state) || !hasUnsavedChanges(state)) return false;
      connections.allowRetry(serverId);
      setState({ isSaving: true });
      return writeText(state.document, overwritesConflict).finally(() => setState({ isSaving: false }));
    });
  }

  function waitUntilIdle(): Promise<void> {
    return runExclusively(() => undefined);
  }

  return {
    ...readonlyStore,
    location,
    open,
    save,
    waitUntilIdle,
    flushDraft: draftWriter.flush,
    dismissConflict: () => setState({ conflict: undefined }),
    ignoreWriteProtection: () => setState({ permission: "writable" }),
    applyEdit(revision, edit) {
      const { document } = store.getState();
      if (document?.revision !== revision) return;
      updateDocument({ text: applyTextEdit(document.text, edit) });
      draftWriter.scheduleFlush();
    },
    async restorePreviousVersion() {
      await waitUntilIdle();
      const { document } = store.getState();
      if (document?.previousText === undefined) return false;
      replaceDocument({ text: document.previousText }, document.savedText);
      return save();
    },
    reload: () =>
      runExclusively(async () => {
        connections.allowRetry(serverId);
        setState({ isReloading: true });
        replaceDocument(await loadFile(access).finally(() => setState({ isReloading: false })));
        await draftWriter.flush();
      }),
    async moveWindow(move) {
      const { window, restriction } = store.getState().document ?? {};
      if (window) replaceDocument({ ...(await moveWindow(access, window, move)), restriction });
    },
    async enableSudo(password) {
      connections.allowRetry(serverId);
      const sudoAccess = createSudoFileAccess(dependencies, location, password);
      const loading = loadFile(sudoAccess);
      // Unsaved text can recreate a deleted file.
      const content = await (hasUnsavedChanges(store.getState()) ? ignoreErrorCodes(loading, "not-found") : loading);
      access = sudoAccess;
      setState({ usesSudo: true, permission: "writable" });
      if (content) await showLoadedContent(content);
    },
    async restoreDraft() {
      const { text, savedText } = await drafts.readDraft(location);
      replaceDocument({ text }, savedText);
      setState({ offersDraft: false });
    },
    async discardChanges() {
      const state = store.getState();
      if (state.document && hasUnsavedChanges(state)) replaceDocument({ text: state.document.savedText });
      await drafts.deleteDraft(location);
      setState({ offersDraft: false });
    },
  };
}
