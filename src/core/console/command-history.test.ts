import { createMemoryStorage } from "@test/fakes/memory-storage";
import storedHistory from "@test/fixtures/console/history-format-1.json";
import { getSuggestions, loadCommandHistory, MAX_COMMAND_BYTES, searchHistory } from "./command-history";

let storage;
let history;
beforeEach(async () => {
  storage = createMemoryStorage();
  history = await loadCommandHistory(storage, "web1");
});

const getCommands = (entries = history.getState()) => entries.map((entry) => entry.command);
const recordCommands = (commands) => Promise.all(commands.map(history.recordCommand));
const createCommands = (count) => Array.from({ length: count }, (_, index) => `echo ${index}`);

test("opens a history of format 1", async () => {
  await storage.setItem("history.web2", JSON.stringify(storedHistory));

  expect((await loadCommandHistory(storage, "web2")).getState()).toEqual(storedHistory.data);
});

test("stores each server's commands separately", async () => {
  await history.recordCommand("uptime");

  expect(getCommands((await loadCommandHistory(storage, "web1")).getState())).toEqual(["uptime"]);
  expect((await loadCommandHistory(storage, "web2")).getState()).toEqual([]);
});

test("moves a repeated command to the top and keeps its pin", async () => {
  await recordCommands(["uptime", "ls"]);
  await history.setPinned(history.getState()[1].id, true);

  await history.recordCommand("uptime");

  expect(history.getState()).toMatchObject([{ command: "uptime", isPinned: true }, { command: "ls" }]);
});

test("evicts the oldest unpinned command beyond 500", async () => {
  await history.recordCommand("uptime");
  await history.setPinned(history.getState()[0].id, true);

  await recordCommands(createCommands(500));

  expect(getCommands()).toHaveLength(500);
  expect(getCommands().slice(-2)).toEqual(["echo 1", "uptime"]);
});

test("ignores a command above the size limit", async () => {
  await history.recordCommand("x".repeat(MAX_COMMAND_BYTES + 1));

  expect(getCommands()).toEqual([]);
});

test("finds commands that contain each word in any letter case", async () => {
  await recordCommands(["systemctl reload nginx", "nginx -t", "pm2 reload shop"]);

  expect(getCommands(searchHistory(history.getState(), "NGINX reload"))).toEqual(["systemctl reload nginx"]);
});

test("suggests continuations of the prefix, pinned ones first", async () => {
  await recordCommands(["pm2 save", "pm2", "pm2 logs", "sudo pm2 list"]);
  await history.setPinned(history.getState()[3].id, true);

  expect(getCommands(getSuggestions(history.getState(), "pm2"))).toEqual(["pm2 save", "pm2 logs"]);
});
