import { readdirSync } from "node:fs";
import { createTemporaryDirectory, removeDirectory } from "@test/support/temporary-directory";
import { parseSshConfig } from "./parse-ssh-config";

test("lists each literal alias once, and no pattern", () => {
  const entries = parseSshConfig("Host web db *.example.com !old\nHost web");

  expect(entries.map((entry) => entry.name)).toEqual(["web", "db"]);
});

test.each([
  ["leaves the username empty by default", "Host web", { username: null, port: 22 }],
  ["gives lines above the first block precedence", "User first\nHost web\nUser second", { username: "first" }],
  ["ignores the case of keywords", "HOST web\nhostname = %h.Example.com", { host: "web.example.com" }],
  ["removes single quotes", "Host web\nUser 'web admin'", { username: "web admin" }],
  ["starts a comment only at the start of a word", "Host web\nUser me#shop # note", { username: "me#shop" }],
  ["honors a negated pattern", "Host web\nHost * !web\nPort 2222", { port: 22 }],
  ["matches exactly one character for ?", "Host web\nHost web?\nPort 2222", { port: 22 }],
  ["matches the resolved name for Match host", "Host web\nHostName a.test\nMatch host *.test\nPort 1", { port: 1 }],
  ["requires every criterion of a Match", "Host web\nMatch originalhost web user root\nPort 1", { port: 22 }],
  ["applies Match all", "Host web\nMatch all\nPort 1", { port: 1 }],
  ["lets an earlier ProxyJump none win", "Host web\nProxyJump none\nProxyCommand nc %h %p", { jumpHost: null }],
  [
    "prefers the user and port of the ProxyJump line",
    "Host web\nProxyJump me@gate:2200\nHost gate\nHostName 192.0.2.1\nUser other",
    { jumpHost: { host: "192.0.2.1", port: 2200, username: "me" } },
  ],
  [
    "reads a ProxyJump URI with IPv6",
    "Host web\nProxyJump ssh://[2001:db8::1]:2200",
    { jumpHost: { host: "2001:db8::1", port: 2200 } },
  ],
  ["skips a list of jump hosts", "Host web\nProxyJump a,b", { reason: "multiple-jump-hosts" }],
  ["skips a ProxyCommand", "Host web\nProxyCommand nc %h %p", { reason: "proxy-command" }],
  ["reports an Include", "Include conf.d/*", { name: "conf.d/*", reason: "include-not-read" }],
])("%s", (_description, config, expectedEntry) => {
  expect(parseSshConfig(config)[0]).toMatchObject(expectedEntry);
});

test("neither runs nor matches Match exec", () => {
  const directory = createTemporaryDirectory();

  const [site] = parseSshConfig(`Host web\nMatch exec "touch ${directory}/marker"\nPort 2222`);

  expect(site.port).toBe(22);
  expect(readdirSync(directory)).toEqual([]);
  removeDirectory(directory);
});
