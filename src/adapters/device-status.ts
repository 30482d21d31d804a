import { getLocales } from "expo-localization";
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { AppState } from "react-native";
import { createStore } from "zustand/vanilla";
import type { DeviceStatus } from "@/core/device/device-status";
import type { ReadonlyStore } from "@/core/storage/persisted-store";

function getLanguageTags(): string[] {
  return getLocales().map((locale) => locale.languageTag);
}

export function createDeviceStatus(): ReadonlyStore<DeviceStatus> {
  const store = createStore<DeviceStatus>(() => ({
    isOnline: true,
    isForeground: AppState.currentState !== "background",
    languageTags: getLanguageTags(),
  }));

  function applyNetworkState({ isConnected }: NetworkState): void {
    store.setState({ isOnline: isConnected !== false });
  }

  void getNetworkStateAsync().then(applyNetworkState);
  addNetworkStateListener(applyNetworkState);
  AppState.addEventListener("change", (appState) => {
    store.setState({ isForeground: appState !== "background", languageTags: getLanguageTags() });
    // A suspended app receives no network events.
    if (appState === "active") void getNetworkStateAsync().then(applyNetworkState);
  });
  return store;
}
