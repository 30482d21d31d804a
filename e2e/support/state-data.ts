import type { SeedServer } from "@dev/preview-config";
import { DEFAULT_SERVER_SETTINGS, type ServerSettings } from "@/core/servers/server";

export const DARK_TABLET = { viewport: { width: 1180, height: 820 }, colorScheme: "dark" } as const;

export const LONG_SERVER_NAME = "Boulangerie Saint-Honoré production cluster (Frankfurt, EU)";
export const LONG_GROUP_NAME = "Clients with a maintenance contract in Western Europe";
export const LONG_HOST = "web-frontend-01.production.eu-central.boulangerie-saint-honore.example";
export const LONG_FILE_NAME = "database-backup_boulangerie-saint-honore_production_2027-01-08T03-00-00Z.sql.gz";
export const LONG_DIRECTORY_NAME = "uploads-from-the-previous-agency-that-nobody-has-sorted-since-the-migration";

export function createSeedServer(settings: Partial<ServerSettings>): SeedServer {
  return {
    settings: { ...DEFAULT_SERVER_SETTINGS, name: "Production", host: "127.0.0.1", username: "deploy", ...settings },
    credential: { password: crypto.randomUUID() },
  };
}

export function changeSettings(server: SeedServer, settings: Partial<ServerSettings>): SeedServer {
  return { ...server, settings: { ...server.settings, ...settings } };
}
