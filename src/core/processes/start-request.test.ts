import { resolveStartRequest, startRequestSchema } from "./start-request";

test.each([
  ["server.js", "/srv/shop", "/srv/shop/server.js", "/srv/shop"],
  ["dist/main.js", "~/shop", "/home/deploy/shop/dist/main.js", "/home/deploy/shop"],
  ["shop/server.js", "", "/home/deploy/shop/server.js", "/home/deploy/shop"],
  ["~/server.js", "/srv", "/home/deploy/server.js", "/srv"],
])("resolves the script %j in the directory %j", (scriptPath, workingDirectory, expectedPath, expectedDirectory) => {
  expect(resolveStartRequest({ scriptPath, name: "", workingDirectory }, "/home/deploy")).toMatchObject({
    scriptPath: expectedPath,
    workingDirectory: expectedDirectory,
  });
});

test("derives no numeric name from a script", () => {
  const { args } = resolveStartRequest({ scriptPath: "/srv/1.js", name: "", workingDirectory: "" }, "/");

  expect(args).toContain("--name=1.js");
});

test.each(["all", "7"])("rejects the name %j, which pm2 reads as a selector", (name) => {
  const { error } = startRequestSchema.safeParse({ scriptPath: "server.js", name, workingDirectory: "" });

  expect(error.issues).toMatchObject([{ path: ["name"], message: "nameReserved" }]);
});
