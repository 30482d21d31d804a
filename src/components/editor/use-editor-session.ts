import { useEffect, useState } from "react";
import { createEditorSession, type EditorSession } from "@/core/editor/editor-session";
import type { FileLocation } from "@/core/editor/file-access";
import { useServices } from "@/hooks/use-services";
import { useStores } from "@/hooks/use-stores";

/** Opens `location`, which must not change while the component is mounted. */
export function useEditorSession(location: FileLocation): EditorSession {
  const stores = useStores();
  const { deviceStatus } = useServices();
  const [session] = useState(() => createEditorSession(stores, location));

  useEffect(() => {
    void session.open();
    // The system can kill an app in the background without running its timers again.
    const unsubscribe = deviceStatus.subscribe(({ isForeground }) => {
      if (!isForeground) void session.flushDraft();
    });
    return () => {
      unsubscribe();
      void session.flushDraft();
    };
  }, [session, deviceStatus]);

  return session;
}
