import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Banner, BannerButton } from "@/components/ui/banner";
import { type EditorState, getViewReason } from "@/core/editor/editor-state";
import { useAsyncAction } from "@/hooks/use-async-action";
import type { EditorCommands } from "./use-editor-commands";

const BANNER_CLASS = "mx-5 mb-3";

interface EditorBannersProps {
  state: EditorState;
  commands: EditorCommands;
  onEditAnyway(): void;
}

/** Says why the file is in view mode, and warns if unsaved text has no draft. */
export function EditorBanners({ state, commands, onEditAnyway }: EditorBannersProps): ReactNode {
  const { t } = useTranslation();
  const sudoAction = useAsyncAction(commands.enableSudo);
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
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
            <BannerButton label={t("editor.sudo.edit")} isBusy={sudoAction.isPending} onPress={sudoAction.run} />
          )}
          {reason === "presumed-read-only" && <BannerButton label={t("editor.editAnyway")} onPress={onEditAnyway} />}
          {reason === "incomplete" && (
            <BannerButton label={t("editor.menu.reload")} isBusy={state.isReloading} onPress={commands.reloadFile} />
          )}
        </Banner>
      )}
      {state.draftError ? (
        <Banner
          tone="warning"
          title={t("editor.draft.notStored.title")}
          message={isKeyboardVisible ? undefined : t("editor.draft.notStored.message")}
          className={BANNER_CLASS}
        />
      ) : null}
    </ScrollView>
  );
}
