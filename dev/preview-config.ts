import type { Credential, ServerSettings } from "@/core/servers/server";

export const PREVIEW_CONFIG_FILE_NAME = "preview-config.json";

export interface SeedServer {
  settings: ServerSettings;
  credential: Credential;
}

/** What the browser entry fetches from its own origin at start-up. */
export interface PreviewConfig {
  rpcProxy: { url: string; token: string };
  apiUrl: string;
  /** Added to an empty server list when the preview's address has the parameter `seed`. */
  seedServers: SeedServer[];
}
