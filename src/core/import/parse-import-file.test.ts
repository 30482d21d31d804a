import { readFileSync } from "node:fs";
import { parseImportFile } from "./parse-import-file";

function readFixture(fileName) {
  return readFileSync(`test/fixtures/import/${fileName}`, "utf8").replaceAll("\r\n", "\n");
}

function parseEntries(content) {
  return parseImportFile(Buffer.from(content)).entries;
}

describe.each([
  "sitemanager.xml",
  "WinSCP.ini",
  "cyberduck-ftp.duck",
  "cyberduck-ftps.duck",
  "cyberduck-sftp.duck",
  "ssh_config",
])("%s", (fileName) => {
  const expectedEntries = JSON.parse(readFixture(`${fileName}.expected.json`));

  test.each([
    ["LF line ends", (text) => text],
    ["CRLF line ends", (text) => text.replaceAll("\n", "\r\n")],
    ["CR line ends", (text) => text.replaceAll("\n", "\r")],
    ["a BOM", (text) => `\ufeff${text}`],
    ["blank lines and spaces around each line", (text) => text.replace(/^.+$/gm, "\n \t$& \t")],
  ])("gives its expected result with %s", (_description, distortText) => {
    expect(parseEntries(distortText(readFixture(fileName)))).toEqual(expectedEntries);
  });
});

test.each([
  ["an empty file", "", "no-sites"],
  [
    "a FileZilla export without sites",
    "<FileZilla3><Queue><Server><Host>a</Host></Server></Queue></FileZilla3>",
    "no-sites",
  ],
  ["another property list", '<plist version="1.0"><dict/></plist>', "no-sites"],
  ["a spreadsheet", "Name,Host,Port\nShop,example.com,22", "unknown-format"],
  ["a spreadsheet with tabs", "Host\tPort\tUser\nexample.com\t22\tdeploy", "malformed"],
  ["a public key", "ssh-ed25519 AAAAC3NzaC1lZDI1NTE5 me@laptop", "key-file"],
  ["UTF-16 text", Buffer.from("\ufeffHost web", "utf16le"), "not-utf8"],
  ["a truncated FileZilla file", readFixture("sitemanager.xml").slice(0, 1500), "malformed"],
  ["an unclosed quote in an ssh_config", 'Host web\n  User "deploy', "malformed"],
  ["2,001 aliases", Array.from({ length: 2001 }, (_, index) => `Host web${index}`).join("\n"), "too-many-sites"],
])("names the cause for %s", (_description, content, code) => {
  expect(() => parseEntries(content)).toThrow(expect.objectContaining({ code }));
});

describe("FileZilla", () => {
  function parseServer(elements, platform = "windows") {
    return parseEntries(
      `<FileZilla3 platform="${platform}"><Servers><Server><Host>example.com</Host>${elements}</Server></Servers></FileZilla3>`,
    )[0];
  }

  test("keeps a name in another script, and decodes its entities", () => {
    expect(parseServer("<Name>パン屋 &amp; Caf&#233;</Name>").name).toBe("パン屋 & Café");
  });

  test("uses the element's own text when there is no Name, and ignores bookmarks", () => {
    const site = parseServer("Old site<Bookmark><Name>Logs</Name><RemoteDir>1 0 4 logs</RemoteDir></Bookmark>");

    expect(site).toMatchObject({ name: "Old site", initialPath: null });
  });

  test.each([
    ["keeps the spaces and zeros of a plain password", "<Pass> 007 </Pass>", " 007 "],
    ["decodes a base64 password as UTF-8", '<Pass encoding="base64">cMOkc3M=</Pass>', "päss"],
    ["drops a password under a master password", '<Pass encoding="crypt" pubkey="a">YQ==</Pass>', null],
  ])("%s", (_description, element, expectedPassword) => {
    expect(parseServer(`<Logontype>1</Logontype>${element}`).password).toBe(expectedPassword);
  });

  test.each([
    ["1 0", "windows", "/"],
    ["3 0 2 C: 3 ftp", "windows", "C:\\ftp"],
    ["1 0 4 🍞 1 3 www", "windows", "/🍞 1/www"],
    ["1 0 3 🍞 1 3 www", "mac", "/🍞 1/www"],
    ["1 0 9 www", "mac", null],
  ])("decodes the RemoteDir %j from %s as %j", (remoteDir, platform, expectedPath) => {
    expect(parseServer(`<RemoteDir>${remoteDir}</RemoteDir>`, platform).initialPath).toBe(expectedPath);
  });

  test.each([
    ["<Protocol>7</Protocol>", "unsupported-protocol"],
    ["<Port>70000</Port>", "invalid-address"],
  ])("skips a site with %s", (element, reason) => {
    expect(parseServer(element)).toEqual({ name: "example.com", group: null, skipped: true, reason });
  });
});

describe("WinSCP", () => {
  test("keeps punctuation that other INI dialects treat as syntax", () => {
    const [site] = parseEntries("[Sessions\\Shop%20#2%20[v1.0]]\nHostName=a\nUserName=007\nRemoteDirectory=/c++;old#1");

    expect(site).toMatchObject({ name: "Shop #2 [v1.0]", username: "007", initialPath: "/c++;old#1" });
  });

  test("reads keys in any case and quoted values", () => {
    expect(parseEntries('[Sessions\\Shop]\nHOSTNAME = "example.com"')[0].host).toBe("example.com");
  });

  test("splits HostName at its last @", () => {
    const [site] = parseEntries("[Sessions\\Shop]\nHostName=web@example.com@ftp.example.com\nUserName=ignored");

    expect(site).toMatchObject({ host: "ftp.example.com", username: "web@example.com" });
  });

  test("ignores a tunnel that is switched off", () => {
    expect(parseEntries("[Sessions\\Shop]\nHostName=a\nTunnelHostName=b")[0].jumpHost).toBeNull();
  });

  test.each([
    ["IsWorkspace=1", "workspace"],
    ["FSProtocol=6", "unsupported-protocol"],
  ])("skips a session with %s", (line, reason) => {
    expect(parseEntries(`[Sessions\\Shop]\nHostName=a\n${line}`)[0].reason).toBe(reason);
  });
});

test("skips a Cyberduck bookmark for cloud storage", () => {
  const bookmark = readFixture("cyberduck-ftp.duck").replace(">ftp<", ">s3<");

  expect(parseEntries(bookmark)[0].reason).toBe("unsupported-protocol");
});
