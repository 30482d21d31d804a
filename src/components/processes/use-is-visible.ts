import { useIsFocused } from "expo-router";
import { useStore } from "zustand";
import { useServices } from "@/hooks/use-services";

/** Reports whether this screen is the current one and the app is in the foreground. */
export function useIsVisible(): boolean {
  const isForeground = useStore(useServices().deviceStatus, (device) => device.isForeground);
  return useIsFocused() && isForeground;
}
