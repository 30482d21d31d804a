import { getRemoteAccount, hasAccountChanged } from "./remote-account";

const SERVER = { id: "server-1", protocol: "ftp", host: "web1.example.com", port: 21, username: "deploy" };

function isAccountChange(previousServer, changes) {
  const account = getRemoteAccount([previousServer], SERVER.id);
  return hasAccountChanged([{ ...previousServer, ...changes }], { serverId: SERVER.id, account });
}

test.each([{ host: "web2.example.com" }, { port: 2121 }, { username: "root" }, { protocol: "sftp" }])(
  "the edit %j changes the account",
  (changes) => expect(isAccountChange(SERVER, changes)).toBe(true),
);

test.each([{ host: "WEB1.example.com" }, { protocol: "ftps" }, { name: "Renamed" }])(
  "the edit %j keeps the account",
  (changes) => expect(isAccountChange(SERVER, changes)).toBe(false),
);

test("storing the username of an imported server keeps the account", () => {
  expect(isAccountChange({ ...SERVER, username: "" }, { username: "deploy" })).toBe(false);
});
