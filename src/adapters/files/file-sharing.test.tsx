import { createNativeError } from "@test/fakes/native-files-module";
import { Directory, File, Paths } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Linking, Platform } from "react-native";
import { createNativeFileSharing } from "./file-sharing";

jest.mock("./native-files-module", () => require("@test/fakes/native-files-module"));
jest.mock("expo-intent-launcher", () => ({ startActivityAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const FILE_PATH = "~/document/Downloads/menu.pdf";
const FILE_URI = "file:///mock/document/Downloads/menu.pdf";

const fileSharing = createNativeFileSharing();

beforeEach(() => {
  jest.clearAllMocks();
  new File(FILE_URI).create({ intermediates: true, overwrite: true });
  new File(FILE_URI).write("new menu");
});

test("shares a file by its URI", async () => {
  await fileSharing.shareFile(FILE_PATH);

  expect(shareAsync).toHaveBeenCalledWith(FILE_URI);
});

test("reports a deleted download as not found", async () => {
  new File(FILE_URI).delete();

  await expect(fileSharing.openInFiles(FILE_PATH)).rejects.toMatchObject({ code: "not-found" });
});

if (Platform.OS === "ios") {
  test("opens the file's directory in the Files app", async () => {
    await fileSharing.openInFiles(FILE_PATH);

    expect(Linking.openURL).toHaveBeenCalledWith("shareddocuments:///mock/document/Downloads");
  });
} else {
  const destination = new Directory(Paths.cache, "picked");
  beforeEach(() => {
    destination.create();
    jest.spyOn(Directory, "pickDirectoryAsync").mockResolvedValue(destination);
  });
  afterEach(() => destination.delete());

  test("copies the file into a picked directory and opens that", async () => {
    await fileSharing.openInFiles(FILE_PATH);

    expect(new File(destination, "menu.pdf").textSync()).toBe("new menu");
    expect(startActivityAsync.mock.calls).toMatchObject([
      ["android.intent.action.VIEW", { type: "vnd.android.document/directory" }],
    ]);
  });

  test("copies into a subdirectory if the name is taken", async () => {
    jest.spyOn(File.prototype, "copy").mockRejectedValueOnce(createNativeError("ERR_DESTINATION_ALREADY_EXISTS"));

    await fileSharing.openInFiles(FILE_PATH);

    expect(new File(destination, "menu", "menu.pdf").textSync()).toBe("new menu");
  });

  test("opens nothing if the picker is cancelled", async () => {
    Directory.pickDirectoryAsync.mockRejectedValueOnce(createNativeError("ERR_PICKER_CANCELLED"));

    await fileSharing.openInFiles(FILE_PATH);

    expect(startActivityAsync).not.toHaveBeenCalled();
  });
}
