import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";
import { useStore } from "zustand";
import { isNetworkError } from "@/core/remote/remote-error";
import { useServices } from "@/hooks/use-services";
import { useStores } from "@/hooks/use-stores";

interface ConnectionRetry {
  /** The device's lack of a network explains the error. */
  isOffline: boolean;
  retryConnection(): void;
}

/** After a network `error`, also retries once the device is back online and the screen is focused. */
export function useConnectionRetry(serverId: string, error: unknown, onRetry: () => void): ConnectionRetry {
  const { connections } = useStores();
  const isOnline = useStore(useServices().deviceStatus, (status) => status.isOnline);
  const isFocused = useIsFocused();
  const wasOffline = useRef(false);
  const handleOnline = useEffectEvent(() => {
    wasOffline.current = false;
    if (isNetworkError(error)) onRetry();
  });
  useEffect(() => {
    if (!isOnline) wasOffline.current = true;
    else if (wasOffline.current && isFocused) handleOnline();
  }, [isOnline, isFocused]);

  function retryConnection(): void {
    connections.allowRetry(serverId);
    onRetry();
  }

  return { isOffline: !isOnline && isNetworkError(error), retryConnection };
}
