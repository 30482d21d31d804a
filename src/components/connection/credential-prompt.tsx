import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { KeyCard } from "@/components/keys/key-card";
import { useKeySources } from "@/components/keys/use-key-sources";
import { Checkbox } from "@/components/ui/checkbox";
import { FormDialog } from "@/components/ui/form-dialog";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { TextField } from "@/components/ui/text-field";
import type { PendingPrompt } from "@/core/async/prompt-queue";
import type { CredentialAnswer } from "@/core/servers/login-options";
import { formatServerAddress, type ServerSettings } from "@/core/servers/server";
import { AuthMethodControl } from "./auth-method-control";

/** Asks for a password that is never stored, or for the parts of a login that an imported server lacks. */
export function CredentialPrompt({
  request: server,
  respond,
}: PendingPrompt<ServerSettings, CredentialAnswer | null>): ReactNode {
  const { t } = useTranslation();
  const [username, setUsername] = useState(server.username);
  const [authMethod, setAuthMethod] = useState(server.authMethod);
  const [password, setPassword] = useState("");
  const [privateKey, setPrivateKey] = useState("");
  const [shouldSave, setShouldSave] = useState(!server.asksForPassword);
  const passwordRef = useRef<TextInput>(null);
  const keySources = useKeySources(setPrivateKey);
  const usesKey = authMethod === "key";
  const isComplete = username.trim() !== "" && (usesKey ? privateKey : password) !== "";

  function submitAnswer(): void {
    if (!isComplete) return;
    const credential = usesKey ? { privateKey } : { password };
    respond({ login: { username: username.trim(), authMethod }, credential, shouldSave });
  }

  if (keySources.dialog) return keySources.dialog;
  return (
    <FormDialog
      title={t("login.title", { name: server.name })}
      location={formatServerAddress(server)}
      submitLabel={t("login.submit")}
      onSubmit={submitAnswer}
      onClose={() => respond(null)}
      isSubmitDisabled={!isComplete}
    >
      {!server.username && (
        <TextField
          kind="technical"
          autoFocus
          label={t("serverEditor.username")}
          value={username}
          onChangeText={setUsername}
          returnKeyType="next"
          onSubmitEditing={() => (usesKey ? submitAnswer() : passwordRef.current?.focus())}
        />
      )}
      {server.protocol === "sftp" && !server.asksForPassword && (
        <AuthMethodControl value={authMethod} onChange={setAuthMethod} />
      )}
      {!usesKey && (
        <TextField
          ref={passwordRef}
          kind="secret"
          autoFocus={server.username !== ""}
          autoComplete="current-password"
          label={t("serverEditor.password")}
          value={password}
          onChangeText={setPassword}
          onSubmitEditing={submitAnswer}
        />
      )}
      {usesKey && privateKey !== "" && <KeyCard privateKey={privateKey} onChange={() => setPrivateKey("")} />}
      {usesKey && !privateKey && (
        <ListSection>
          {keySources.actions.map(({ label, icon, onSelect }) => (
            <ListRow key={label} label={label} icon={icon} onPress={onSelect} />
          ))}
        </ListSection>
      )}
      {!server.asksForPassword && (
        <Checkbox
          label={usesKey ? t("login.saveKey") : t("login.savePassword")}
          isChecked={shouldSave}
          onChange={setShouldSave}
          className="-my-2"
        />
      )}
    </FormDialog>
  );
}
