import { type Href, router } from "expo-router";

/** Goes back, or to Create when a link opened the current screen directly. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace("/");
  }
}

/** Leaves a flow for a tab. Pushing the tab instead would mount a second tab navigator. */
export function dismissToTab(href: Extract<Href, string>): void {
  router.dismissTo(href);
}

/** Ends the flow at a result, so that Back leads to the tabs and not to the steps of an earlier draft. */
export function dismissToResult(designId: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(`/result/${designId}`);
}
