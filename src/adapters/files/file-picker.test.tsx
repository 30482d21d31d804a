import { createNativeError, nativeFilesModule } from "@test/fakes/native-files-module";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";
import { Platform } from "react-native";
import { isCoveredBySystemUi } from "../system-ui";
import { nativeFilePicker } from "./file-picker";

jest.mock("./native-files-module", () => require("@test/fakes/native-files-module"));
jest.mock("expo-document-picker");
jest.mock("expo-image-picker");

function createCachedFile(name) {
  const file = new File(Paths.cache, name);
  file.write("content");
  return file.uri;
}

function pickDocument(uri) {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: "menu.pdf" }] });
  return nativeFilePicker.pickFiles({ allowsMultiple: true });
}

beforeEach(() => {
  jest.clearAllMocks();
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
});

test("a cancelled file picker gives no entries", async () => {
  expect(await nativeFilePicker.pickFiles({ allowsMultiple: true })).toEqual([]);
});

test("a cancelled directory picker gives no entries", async () => {
  const code = Platform.select({ ios: "ERR_FILE_PICKING_CANCELLED", android: "ERR_PICKER_CANCELLED" });
  jest.spyOn(Directory, "pickDirectoryAsync").mockRejectedValueOnce(createNativeError(code));

  expect(await nativeFilePicker.pickDirectory()).toEqual([]);
});

test("an open picker covers the app only on Android", async () => {
  const picking = nativeFilePicker.pickFiles({ allowsMultiple: true });
  expect(isCoveredBySystemUi()).toBe(Platform.OS === "android");

  await picking;

  expect(isCoveredBySystemUi()).toBe(false);
});

test("marks the copy that iOS hands over as temporary", async () => {
  const entries = await pickDocument(createCachedFile("menu.pdf"));

  expect(entries).toMatchObject([{ path: "~/cache/menu.pdf", size: 7, isTemporaryCopy: true }]);
});

test("reads a document of Android's own providers in place, with a persisted grant", async () => {
  const uri = "content://com.android.externalstorage.documents/document/primary%3Amenu.pdf";
  nativeFilesModule.statDocument.mockResolvedValue({ uri, name: "menu.pdf", isDirectory: false, size: 7 });

  expect(await pickDocument(uri)).toEqual([{ path: uri, name: "menu.pdf", isDirectory: false, size: 7 }]);
  expect(nativeFilesModule.persistAccess).toHaveBeenCalledWith(uri);
});

test("copies a document of another provider", async () => {
  jest.spyOn(File.prototype, "copy").mockImplementationOnce(async (destination) => destination.write("content"));

  const entries = await pickDocument("content://com.example.cloud/document/42");

  expect(entries).toMatchObject([{ name: "menu.pdf", size: 7, isTemporaryCopy: true }]);
});

test("asks for photos in a compatible format, and names each as the library does", async () => {
  const asset = { uri: createCachedFile("6F9619FF.jpg"), fileName: "IMG_0042.jpg" };
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await nativeFilePicker.pickPhotos()).toMatchObject([{ name: "IMG_0042.jpg", isTemporaryCopy: true }]);
  expect(launchImageLibraryAsync.mock.lastCall[0].preferredAssetRepresentationMode).toBe("compatible");
});

test("stores a bookmark of a picked directory only on iOS", async () => {
  const directory = new Directory(Paths.document, "dist");
  directory.create();
  jest.spyOn(Directory, "pickDirectoryAsync").mockResolvedValueOnce(directory);

  expect(await nativeFilePicker.pickDirectory()).toMatchObject([{ name: "dist", isDirectory: true }]);
  expect(nativeFilesModule.persistAccess).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 0 }));
});
