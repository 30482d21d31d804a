import { addServer, createTestDevice } from "@test/support/test-device";

test("removes a server's history with the server", async () => {
  const device = await createTestDevice();
  const serverId = await addServer(device);
  await (await device.stores.getCommandHistory(serverId)).recordCommand("uptime");

  await device.stores.servers.deleteServer(serverId);

  expect(await device.services.storage.getItem(`history.${serverId}`)).toBeNull();
});
