import { Platform } from "react-native";

let openCount = 0;

/** Wraps a call that opens a picker, a share sheet or a prompt of the system, and settles when that closes. */
export async function trackSystemUi<T>(interaction: Promise<T>): Promise<T> {
  openCount += 1;
  try {
    return await interaction;
  } finally {
    openCount -= 1;
  }
}

/** On Android these are activities of their own, which put the app in the background. On iOS they do not. */
export function isCoveredBySystemUi(): boolean {
  return Platform.OS === "android" && openCount > 0;
}
