import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import FileKey from "lucide-react-native/icons/file-key";
import KeyRound from "lucide-react-native/icons/key-round";
import { type ReactNode, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActionSheet } from "@/components/ui/action-sheet";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { Text } from "@/components/ui/text";
import { readLocalFile } from "@/core/files/local-file-content";
import { KeyError } from "@/core/keys/key-error";
import { formatFingerprint, formatKeyType } from "@/core/servers/fingerprint";
import type { ServerForm } from "@/core/servers/server-form";
import { useAsyncValue } from "@/hooks/use-async-value";
import { useDialogs } from "@/hooks/use-dialogs";
import { useServices } from "@/hooks/use-services";
import { KeyDialog } from "./key-dialog";

const MAX_KEY_FILE_BYTES = 64 * 1024;

function KeyCard({ privateKey, onChange }: { privateKey: string; onChange(): void }): ReactNode {
  const { t } = useTranslation();
  const { keys } = useServices();
  const { value: description } = useAsyncValue(privateKey, () => keys.describePrivateKey(privateKey));
  return (
    <Card className="flex-row items-center gap-3 py-2.5 pr-0">
      <IconTile icon={KeyRound} />
      <View className="flex-1">
        <Text variant="label">
          {description ? t("keys.name", { keyType: formatKeyType(description.keyType) }) : t("keys.title")}
        </Text>
        {description && (
          <Text variant="mono" numberOfLines={1} ellipsizeMode="middle" className="text-muted-foreground">
            {formatFingerprint(description)}
          </Text>
        )}
      </View>
      <Button variant="link" label={t("keys.change")} onPress={onChange} />
    </Card>
  );
}

/** The `privateKey` field of the server form. */
export function KeyField(_props: { serverId?: string }): ReactNode {
  const { t } = useTranslation();
  const { keys, filePicker, localFiles } = useServices();
  const { showError } = useDialogs();
  const {
    field: { value: privateKey, onChange },
    fieldState,
  } = useController<ServerForm, "privateKey">({ name: "privateKey" });
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [dialogText, setDialogText] = useState<string>();

  async function pickKeyFile(): Promise<void> {
    const [file] = await filePicker.pickFiles({ allowsMultiple: false });
    if (!file) return;
    if (file.size > MAX_KEY_FILE_BYTES) throw new KeyError("unknown-format");
    const text = new TextDecoder().decode(await readLocalFile(localFiles, file));
    await keys.importPrivateKey(text, "").then(onChange, (error) => {
      if (!(error instanceof KeyError && error.code === "passphrase-required")) throw error;
      setDialogText(text);
    });
  }

  return (
    <View>
      {privateKey ? (
        <KeyCard privateKey={privateKey} onChange={() => setIsMenuOpen(true)} />
      ) : (
        <ListSection>
          <ListRow icon={KeyRound} label={t("keys.add")} onPress={() => setIsMenuOpen(true)} />
        </ListSection>
      )}
      {fieldState.error && (
        <Text variant="meta" role="alert" className="px-0.5 pt-1.5 text-destructive-text">
          {t("serverEditor.errors.keyRequired")}
        </Text>
      )}
      {isMenuOpen && (
        <ActionSheet
          title={t("keys.title")}
          actions={[
            { label: t("keys.paste"), icon: ClipboardPaste, onSelect: () => setDialogText("") },
            { label: t("keys.pickFile"), icon: FileKey, onSelect: () => pickKeyFile().catch(showError) },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {dialogText !== undefined && (
        <KeyDialog initialText={dialogText} onImport={onChange} onClose={() => setDialogText(undefined)} />
      )}
    </View>
  );
}
