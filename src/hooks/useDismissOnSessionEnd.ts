import { router } from "expo-router";
import { useEffect } from "react";

import { useSessionStore } from "@/stores/sessionStore";

/** Closes the screens above the tabs when a session ends, as they show that user's pictures. */
export function useDismissOnSessionEnd(): void {
  useEffect(
    () =>
      useSessionStore.subscribe(({ userId }, previous) => {
        const hasEnded = previous.userId !== null && userId !== previous.userId;
        if (hasEnded && router.canDismiss()) router.dismissAll();
      }),
    [],
  );
}
