import { createMemoryStorage } from "@test/fakes/memory-storage";
import storedSettings from "@test/fixtures/console/settings-format-1.json";
import { loadConsoleSettings } from "./console-settings";

test("opens settings of format 1", async () => {
  const storage = createMemoryStorage();
  await storage.setItem("console-settings", JSON.stringify(storedSettings));

  expect((await loadConsoleSettings(storage)).getState()).toEqual({ fontSize: 15 });
});
