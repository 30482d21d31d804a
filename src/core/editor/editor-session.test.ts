import { enterText, openEditorSession } from "@test/support/editor-session";
import { addTrustedServer, createTestDevice } from "@test/support/test-device";
import { waitUntil } from "@test/support/wait-until";
import { getStores } from "@/stores/stores";
import { getViewReason, hasUnsavedChanges, isEditable } from "./editor-state";

const PATH = "/home/deploy/nginx.conf";

let device;
let files;
let location;
let session;
beforeEach(async () => {
  device = await createTestDevice();
  files = device.services.host.files;
  files.addFile(PATH, "original");
  location = { serverId: await addTrustedServer(device), path: PATH };
  session = await openEditorSession(device, location);
});

async function openAfterRestart() {
  const services = { ...device.services };
  return openEditorSession({ services, stores: await getStores(services) }, location);
}

async function switchToOtherHost() {
  const { servers, knownHosts } = device.stores;
  await servers.editServer(location.serverId, { host: "web2.example.com" });
  await knownHosts.trustHost(servers.getServer(location.serverId), device.services.host.identity);
  files.addFile(PATH, "content of web2");
}

describe("saving", () => {
  test("reconnects after a dropped connection", async () => {
    enterText(session, "mine");
    await device.services.host.dropConnections();

    await session.save();

    expect(files.readText(PATH)).toBe("mine");
  });

  test("reports a conflict with the file of another host after the server was edited", async () => {
    enterText(session, "mine");
    await switchToOtherHost();

    await session.save();

    expect(session.getState().conflict).toEqual({ isDeleted: false, serverText: "content of web2" });
  });

  test("keeps text that was typed meanwhile as unsaved", async () => {
    enterText(session, "mine");
    const unsubscribe = session.subscribe(() => {
      unsubscribe();
      enterText(session, "mine, continued");
    });

    await session.save();

    expect(session.getState().document).toMatchObject({ savedText: "mine", text: "mine, continued" });
  });

  test("can be undone after the file was closed and opened again", async () => {
    enterText(session, "mine");
    await session.save();

    await (await openEditorSession(device, location)).restorePreviousVersion();

    expect(files.readText(PATH)).toBe("original");
  });

  test("works again after the file has grown past 2 MB", async () => {
    enterText(session, "a".repeat(2_200_000));
    await session.save();
    enterText(session, "mine");

    expect(await session.save()).toBe(true);
  });
});

describe("after an external change that keeps the size and the date", () => {
  beforeEach(async () => {
    enterText(session, "mine");
    files.getNode(PATH).content = Buffer.from("external");
    await session.save();
  });

  test("a save reports a conflict and writes nothing", () => {
    expect(session.getState().conflict).toEqual({ isDeleted: false, serverText: "external" });
    expect(files.readText(PATH)).toBe("external");
    expect(files.getChildPaths("/home/deploy")).toEqual([PATH]);
  });

  test("overwriting writes the user's text", async () => {
    await session.save({ overwritesConflict: true });

    expect(files.readText(PATH)).toBe("mine");
  });

  test("overwriting asks again if the server's host was edited while the prompt was open", async () => {
    await switchToOtherHost();

    await session.save({ overwritesConflict: true });

    expect(session.getState().conflict).toEqual({ isDeleted: false, serverText: "content of web2" });
  });

  test("the previous version of an overwrite is the external one", async () => {
    await session.save({ overwritesConflict: true });

    await session.restorePreviousVersion();

    expect(files.readText(PATH)).toBe("external");
  });

  test("reloading replaces the text and deletes the draft", async () => {
    await session.reload();

    expect(session.getState().document.text).toBe("external");
    expect(device.stores.drafts.getState()).toEqual([]);
  });

  test("an edit that the page made before a reload is ignored", async () => {
    const { revision } = session.getState().document;
    await session.reload();

    session.applyEdit(revision, { from: 4, to: 4, insert: "!" });

    expect(session.getState().document.text).toBe("external");
  });
});

test("a deleted file is a conflict", async () => {
  enterText(session, "mine");
  files.nodes.delete(PATH);

  await session.save();

  expect(session.getState().conflict).toEqual({ isDeleted: true });
});

test("a file without write bits opens in view mode", async () => {
  files.getNode(PATH).mode = 0o444;

  expect(getViewReason((await openEditorSession(device, location)).getState())).toBe("presumed-read-only");
});

test("a draft that cannot be stored is reported", async () => {
  jest.spyOn(device.services.localFiles, "openWriter").mockRejectedValue(new Error("ENOSPC"));
  enterText(session, "mine");

  await session.flushDraft();

  expect(session.getState().draftError).toMatchObject({ code: "write-failed" });
});

test("unsaved text becomes a draft without any further call", async () => {
  enterText(session, "mine");

  await waitUntil(() => device.stores.drafts.getState().length > 0);

  expect(await device.stores.drafts.readDraft(location)).toEqual({ text: "mine", savedText: "original" });
});

describe("after the app was killed with unsaved text", () => {
  beforeEach(async () => {
    enterText(session, "mine");
    await session.flushDraft();
  });

  test("the file is not editable while its draft is on offer", async () => {
    const state = (await openAfterRestart()).getState();

    expect([state.offersDraft, isEditable(state)]).toEqual([true, false]);
  });

  test("the draft can be restored without a connection", async () => {
    device.services.host.password = "changed";
    const nextSession = await openAfterRestart();

    await nextSession.restoreDraft();

    expect(nextSession.getState().document.text).toBe("mine");
    expect(hasUnsavedChanges(nextSession.getState())).toBe(true);
  });

  test("saving the draft detects a change that the server got in the meantime", async () => {
    files.addFile(PATH, "external");
    const nextSession = await openAfterRestart();
    await nextSession.restoreDraft();

    await nextSession.save();

    expect(nextSession.getState().conflict.serverText).toBe("external");
  });

  test("a discarded draft is not offered again", async () => {
    await (await openAfterRestart()).discardChanges();

    expect((await openAfterRestart()).getState().offersDraft).toBe(false);
  });

  test("a draft that equals the server's content is not offered", async () => {
    files.addFile(PATH, "mine");

    expect((await openAfterRestart()).getState().offersDraft).toBe(false);
  });

  test("deleting the server deletes the draft", async () => {
    await device.stores.servers.deleteServer(location.serverId);

    await expect(device.stores.drafts.readDraft(location)).rejects.toMatchObject({ code: "unreadable" });
  });
});
