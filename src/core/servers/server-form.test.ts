import { DEFAULT_SERVER_SETTINGS } from "./server";
import { applyHostAddress, applyProtocol, createServerFormSchema, fromServerForm, toServerForm } from "./server-form";

const FORM = toServerForm(
  { ...DEFAULT_SERVER_SETTINGS, host: "web1.example.com", username: "root" },
  { password: "x" },
);

function getErrors(changes, requiresSecret = true) {
  return (
    createServerFormSchema(requiresSecret)
      .safeParse({ ...FORM, ...changes })
      .error?.issues.map((issue) => issue.message) ?? []
  );
}

test.each([
  ["deploy@example.com:2222", { host: "example.com", username: "deploy", port: "2222", protocol: "sftp" }],
  [" sftp://deploy@example.com/var/my%20site ", { host: "example.com", initialPath: "/var/my site" }],
  [
    "ftp://me%40shop.com:p%3Ass@example.com",
    { protocol: "ftp", port: "21", username: "me@shop.com", password: "p:ss" },
  ],
  ["me@shop.com@example.com", { host: "example.com", username: "me@shop.com" }],
  ["ftps://example.com:990", { protocol: "ftps", ftpsMode: "implicit", port: "990" }],
  ["deploy@[2001:db8::1]:2222", { host: "2001:db8::1", port: "2222" }],
  ["deploy@example.com:/var/www", { host: "example.com", port: "22", initialPath: "/var/www" }],
  ["2001:db8::1", { host: "2001:db8::1", port: "22", username: "root" }],
])("distributes the address %j over the form", (host, expected) => {
  expect(applyHostAddress({ ...FORM, host })).toMatchObject(expected);
});

test("the default port follows the protocol", () => {
  expect(applyProtocol(FORM, { protocol: "ftps", ftpsMode: "implicit" }).port).toBe("990");
});

test("a custom port survives a change of protocol", () => {
  expect(applyProtocol({ ...FORM, port: "2222" }, { protocol: "ftp" }).port).toBe("2222");
});

test.each([
  [{ host: " " }, "hostRequired"],
  [{ host: "https://example.com" }, "hostInvalid"],
  [{ port: "0" }, "portInvalid"],
  [{ port: "65536" }, "portInvalid"],
  [{ name: "x".repeat(61) }, "nameTooLong"],
  [{ password: "" }, "passwordRequired"],
  [{ authMethod: "key" }, "keyRequired"],
])("rejects %j with %s", (changes, expected) => {
  expect(getErrors(changes)[0]).toBe(expected);
});

test("accepts a missing password when no secret is required", () => {
  expect(getErrors({ password: "" }, false)).toEqual([]);
});

test("names an unnamed server after its host", () => {
  expect(fromServerForm(FORM).settings.name).toBe("web1.example.com");
});

test("stores no password for a server that asks each time", () => {
  expect(fromServerForm({ ...FORM, asksForPassword: true }).credential).toEqual({});
});

test("FTPS is always passive", () => {
  expect(fromServerForm({ ...FORM, protocol: "ftps", passiveMode: false }).settings.passiveMode).toBe(true);
});
