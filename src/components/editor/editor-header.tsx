import Save from "lucide-react-native/icons/save";
import Search from "lucide-react-native/icons/search";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConnectionStatusLine } from "@/components/connection/connection-status";
import { Button, IconButton } from "@/components/ui/button";
import { ScreenHeader } from "@/components/ui/screen-header";
import { StatusLine } from "@/components/ui/status-line";
import { type EditorState, getViewReason, hasUnsavedChanges, isEditable } from "@/core/editor/editor-state";
import type { Server } from "@/core/servers/server";
import { useIsCompact } from "@/hooks/use-is-compact";

/** In a narrower window, Save is an icon, which leaves room for the file name. */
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
  const isCompact = useIsCompact(MIN_FULL_LABEL_WIDTH_PT);
  const usesShortLabel = isCompact || state.usesSudo;
  const sudoDetail = state.usesSudo ? "sudo" : undefined;
  const saveProps = { label: t("common.save"), onPress: onSave };
  // A spinner would widen the labelled button and truncate the status.
  const saveButton = isCompact ? (
    <IconButton
      {...saveProps}
      variant="primary"
      icon={Save}
      isDisabled={!hasUnsavedChanges(state)}
      isBusy={state.isSaving}
    />
  ) : (
    <Button {...saveProps} isDisabled={status !== "unsaved"} />
  );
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
          {isEditable(state) && saveButton}
        </>
      }
    />
  );
}
