import { Image } from "expo-image";
import Download from "lucide-react-native/icons/download";
import ImageOff from "lucide-react-native/icons/image-off";
import Share from "lucide-react-native/icons/share";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useTransferActions } from "@/components/transfers/use-transfer-actions";
import { Button, IconButton } from "@/components/ui/button";
import { ErrorPanel } from "@/components/ui/error-views";
import { BottomBar } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Sheet } from "@/components/ui/sheet";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { StatePanel } from "@/components/ui/state-panel";
import type { BrowserEntry } from "@/core/browser/browser-entry";
import { MAX_PREVIEW_BYTES } from "@/core/browser/open-action";
import { toBuffer } from "@/core/encoding/buffer";
import { toDisplayText } from "@/core/encoding/lossless-utf8";
import { readFileContent } from "@/core/remote/file-content";
import { readAfterRecovery } from "@/core/replacement/read-after-recovery";
import { useAsyncValue } from "@/hooks/use-async-value";
import { useStores } from "@/hooks/use-stores";
import { useEntrySummary } from "./use-entry-summary";

/** `uri` is undefined while the image loads. */
function PreviewImage({ uri, name }: { uri: string | undefined; name: string }): ReactNode {
  const { t } = useTranslation();
  const [isUndecodable, setIsUndecodable] = useState(false);

  if (isUndecodable)
    return (
      <StatePanel
        icon={ImageOff}
        tone="neutral"
        title={t("browser.preview.undecodable")}
        message={t("browser.preview.undecodableHint")}
      />
    );
  return (
    <View className="flex-1 justify-center border-t border-border bg-card">
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel={name}
          contentFit="scale-down"
          cachePolicy="none"
          onError={() => setIsUndecodable(true)}
          style={{ flex: 1 }}
        />
      ) : (
        <Skeleton className="p-5">
          <SkeletonBlock className="h-56 rounded-xl" />
        </Skeleton>
      )}
    </View>
  );
}

interface ImagePreviewSheetProps {
  serverId: string;
  entry: BrowserEntry;
  onClose(): void;
}

export function ImagePreviewSheet({ serverId, entry, onClose }: ImagePreviewSheetProps): ReactNode {
  const { t } = useTranslation();
  const { downloadEntries, shareEntry } = useTransferActions(serverId);
  const stores = useStores();
  const {
    value: uri,
    error,
    reload,
  } = useAsyncValue(entry.path, async (signal) => {
    const content = await readAfterRecovery(stores, { serverId, path: entry.path }, (client) =>
      readFileContent(client, entry.path, { endOffset: MAX_PREVIEW_BYTES, signal }),
    );
    // Image decoders identify the format by its content, whatever the declared type.
    return `data:image/png;base64,${toBuffer(content).toString("base64")}`;
  });
  const name = toDisplayText(entry.name);

  return (
    <Sheet size="tall" label={name} onClose={onClose}>
      <ScreenHeader title={name} subtitle={useEntrySummary(entry)} navigation="close" onNavigate={onClose} />
      {error ? (
        <ErrorPanel error={error} onRetry={reload} />
      ) : (
        <>
          <PreviewImage uri={uri} name={name} />
          <BottomBar>
            <IconButton icon={Share} label={t("browser.actions.share")} onPress={() => shareEntry(entry)} />
            <Button
              className="flex-1"
              icon={Download}
              label={t("browser.actions.download")}
              onPress={() => downloadEntries([entry])}
            />
          </BottomBar>
        </>
      )}
    </Sheet>
  );
}
