import { router } from "expo-router";

import { useSessionStore } from "@/stores/sessionStore";

/** Returns a function that opens the Paywall, after Sign-in for a visitor. Both return to the caller's screen. */
export function useOpenPaywall(): () => void {
  const isSignedIn = useSessionStore((session) => session.userId !== null);
  return () => router.navigate(isSignedIn ? "/paywall" : "/sign-in?next=paywall");
}
