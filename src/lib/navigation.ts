import { router } from "expo-router";

/** Returns to the previous screen, or to Home if this screen was opened by a link. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
