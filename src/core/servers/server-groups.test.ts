import { DEFAULT_SERVER_SETTINGS } from "./server";
import { groupServers } from "./server-groups";

const SERVERS = [
  { name: "Portfolio", host: "ftp.example.org" },
  { name: "Staging", group: "bakery" },
  { name: "Production", group: "Bakery" },
  { name: "Old shop", deleted: true },
].map((server) => ({ ...DEFAULT_SERVER_SETTINGS, ...server }));

function getGroupedNames(query) {
  return groupServers(SERVERS, query).map((group) => [group.name, group.servers.map((server) => server.name)]);
}

test("groups regardless of letter case, with ungrouped servers last", () => {
  expect(getGroupedNames("")).toEqual([
    ["Bakery", ["Production", "Staging"]],
    ["", ["Portfolio"]],
  ]);
});

test("finds a server by its host", () => {
  expect(getGroupedNames(" EXAMPLE.org")).toEqual([["", ["Portfolio"]]]);
});
