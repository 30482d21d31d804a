import { router } from "expo-router";

/** Goes to the previous screen, or to Servers if a link opened this one. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
