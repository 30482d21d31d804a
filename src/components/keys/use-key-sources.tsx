import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import FileKey from "lucide-react-native/icons/file-key";
import ServerIcon from "lucide-react-native/icons/server";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import type { MenuAction } from "@/components/ui/action-sheet";
import { decodeLosslessUtf8 } from "@/core/encoding/lossless-utf8";
import { readLocalFile } from "@/core/files/local-file-content";
import type { LocalEntry } from "@/core/files/local-files";
import { KeyError } from "@/core/keys/key-error";
import { MAX_KEY_FILE_BYTES } from "@/core/keys/key-limits";
import { useDialogs } from "@/hooks/use-dialogs";
import { usePickedFiles } from "@/hooks/use-picked-files";
import { useServices } from "@/hooks/use-services";
import { KeyDialog } from "./key-dialog";
import { SavedKeyDialog } from "./saved-key-dialog";

interface KeySources {
  actions: MenuAction[];
  /** The dialog that an action has opened, or null. The caller renders it. */
  dialog: ReactNode;
}

/** The ways to choose an existing private key. */
export function useKeySources(onSelect: (privateKey: string) => void): KeySources {
  const { t } = useTranslation();
  const { keys, localFiles } = useServices();
  const withPickedFiles = usePickedFiles();
  const { showError } = useDialogs();
  const [dialogText, setDialogText] = useState<string>();
  const [isSavedKeyListOpen, setIsSavedKeyListOpen] = useState(false);

  async function importKeyFile([file]: LocalEntry[]): Promise<void> {
    if (file.size > MAX_KEY_FILE_BYTES) throw new KeyError("unknown-format", `size=${file.size}`);
    const text = decodeLosslessUtf8(await readLocalFile(localFiles, file));
    await keys.importPrivateKey(text, "").then(onSelect, (error) => {
      if (!(error instanceof KeyError && error.code === "passphrase-required")) throw error;
      setDialogText(text);
    });
  }

  function renderDialog(): ReactNode {
    if (isSavedKeyListOpen) return <SavedKeyDialog onSelect={onSelect} onClose={() => setIsSavedKeyListOpen(false)} />;
    if (dialogText === undefined) return null;
    return <KeyDialog initialText={dialogText} onImport={onSelect} onClose={() => setDialogText(undefined)} />;
  }

  return {
    actions: [
      { label: t("keys.paste"), icon: ClipboardPaste, onSelect: () => setDialogText("") },
      {
        label: t("keys.pickFile"),
        icon: FileKey,
        onSelect: () => withPickedFiles({ allowsMultiple: false }, importKeyFile).catch(showError),
      },
      { label: t("keys.saved.title"), icon: ServerIcon, onSelect: () => setIsSavedKeyListOpen(true) },
    ],
    dialog: renderDialog(),
  };
}
