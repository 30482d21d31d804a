import Search from "lucide-react-native/icons/search";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { ConnectionStatusLine } from "@/components/connection/connection-status";
import { Button, IconButton } from "@/components/ui/button";
import { ScreenHeader } from "@/components/ui/screen-header";
import { StatusLine } from "@/components/ui/status-line";
import { type EditorState, getViewReason, hasUnsavedChanges, isEditable } from "@/core/editor/editor-state";
import type { Server } from "@/core/servers/server";

const MIN_FULL_LABEL_WIDTH_PT = 375;
const STATUS_TONES = { saving: "info", unsaved: "warning", viewOnly: "neutral", saved: "success" } as const;

function getDocumentStatus(state: EditorState): keyof typeof STATUS_TONES | undefined {
  if (state.isSaving) return "saving";
  if (hasUnsavedChanges(state)) return "unsaved";
  if (state.document && getViewReason(state)) return "viewOnly";
  return state.document?.previousText === undefined ? undefined : "saved";
}

interface EditorHeaderProps {
  server: Server;
  name: string;
  state: EditorState;
  onFind(): void;
  onSave(): void;
}

export function EditorHeader({ server, name, state, onFind, onSave }: EditorHeaderProps): ReactNode {
  const { t } = useTranslation();
  const status = getDocumentStatus(state);
  const usesShortLabel = useWindowDimensions().width < MIN_FULL_LABEL_WIDTH_PT || state.usesSudo;
  const sudoDetail = state.usesSudo ? "sudo" : undefined;
  return (
    <ScreenHeader
      title={name}
      navigation="back"
      subtitle={
        status ? (
          <StatusLine
            tone={STATUS_TONES[status]}
            label={t(`editor.state.${status === "unsaved" && usesShortLabel ? "unsavedShort" : status}`)}
            detail={sudoDetail}
          />
        ) : (
          <ConnectionStatusLine serverId={server.id} detail={sudoDetail ?? server.name} />
        )
      }
      actions={
        <>
          {state.document && <IconButton icon={Search} label={t("editor.find.label")} onPress={onFind} />}
          {isEditable(state) && (
            <Button
              label={t("common.save")}
              isBusy={state.isSaving}
              isDisabled={!hasUnsavedChanges(state)}
              onPress={onSave}
            />
          )}
        </>
      }
    />
  );
}
