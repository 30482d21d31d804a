import { ignoreRejection } from "@/core/async/ignore-rejection";
import { type DraftStore, loadDraftStore } from "@/core/editor/draft-store";
import { DEFAULT_EDITOR_SETTINGS, EDITOR_SETTINGS_FORMAT, type EditorSettings } from "@/core/editor/editor-settings";
import { createPreviousVersions, type PreviousVersions } from "@/core/editor/previous-versions";
import { findServer } from "@/core/servers/server-store";
import { loadPersistedStore, type PersistedStore } from "@/core/storage/persisted-store";
import type { Services } from "@/services/services";
import type { BaseStores } from "./base-stores";

export interface EditorStores {
  drafts: DraftStore;
  previousVersions: PreviousVersions;
  editorSettings: PersistedStore<EditorSettings>;
}

export async function loadEditorStores(services: Services, { servers }: BaseStores): Promise<EditorStores> {
  const [drafts, editorSettings] = await Promise.all([
    loadDraftStore(services),
    loadPersistedStore(services.storage, EDITOR_SETTINGS_FORMAT, DEFAULT_EDITOR_SETTINGS),
  ]);

  // A failed deletion is repeated at the next change of the servers.
  servers.subscribe((currentServers) => {
    for (const entry of drafts.getState()) {
      if (!findServer(currentServers, entry.serverId)) ignoreRejection(drafts.deleteDraft(entry));
    }
  });

  return { drafts, editorSettings, previousVersions: createPreviousVersions() };
}
