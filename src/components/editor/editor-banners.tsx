import Lock from "lucide-react-native/icons/lock";
import Pencil from "lucide-react-native/icons/pencil";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { type EditorState, getViewReason } from "@/core/editor/editor-state";
import { AsyncButton } from "./async-button";
import type { EditorCommands } from "./use-editor-commands";

const BANNER_CLASS = "mx-5 mb-3";
const ACTION_CLASS = "mt-2 self-start";

interface EditorBannersProps {
  state: EditorState;
  commands: EditorCommands;
  onEditAnyway(): void;
}

/** Says why the file is in view mode, and warns if unsaved text has no draft. */
export function EditorBanners({ state, commands, onEditAnyway }: EditorBannersProps): ReactNode {
  const { t } = useTranslation();
  const reason = state.document && getViewReason(state);
  return (
    <ScrollView className="max-h-[40%] grow-0">
      {reason && (
        <Banner
          tone="info"
          icon={Lock}
          title={t(`editor.viewReason.${reason}.title`)}
          message={t(`editor.viewReason.${reason}.message`)}
          className={BANNER_CLASS}
        >
          {reason === "requires-sudo" && (
            <AsyncButton
              icon={ShieldCheck}
              label={t("editor.sudo.edit")}
              onPress={commands.enableSudo}
              className={ACTION_CLASS}
            />
          )}
          {reason === "presumed-read-only" && (
            <Button icon={Pencil} label={t("editor.editAnyway")} onPress={onEditAnyway} className={ACTION_CLASS} />
          )}
          {reason === "incomplete" && (
            <AsyncButton
              icon={RefreshCw}
              label={t("editor.menu.reload")}
              onPress={commands.reloadFile}
              className={ACTION_CLASS}
            />
          )}
        </Banner>
      )}
      {state.draftError ? (
        <Banner
          tone="warning"
          title={t("editor.draft.notStored.title")}
          message={t("editor.draft.notStored.message")}
          className={BANNER_CLASS}
        />
      ) : null}
    </ScrollView>
  );
}
