import type { Services } from "@/services/services";
import type { BaseStores } from "./base-stores";

export type ConsoleStores = Record<never, never>;

export async function loadConsoleStores(_services: Services, _stores: BaseStores): Promise<ConsoleStores> {
  return {};
}
