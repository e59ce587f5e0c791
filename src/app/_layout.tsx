import { Stack } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { BackgroundSync } from "@/components/layout/BackgroundSync";
import { NavigationTouchBlocker } from "@/components/layout/NavigationTouchBlocker";
import { ToastHost } from "@/components/ui/ToastHost";
import { colors } from "@/config/theme";
import { useAppReady } from "@/hooks/useAppReady";

export { CrashScreen as ErrorBoundary } from "@/components/layout/CrashScreen";

// A link that opens a flow directly still has the tabs beneath it.
export const unstable_settings = { anchor: "(tabs)" };

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactNode {
  const isReady = useAppReady();

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    // The router's own provider reports no insets in the screenshot captures.
    <SafeAreaProvider>
      <StatusBar style="dark" />
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }} />
      <BackgroundSync />
      <ToastHost />
      <NavigationTouchBlocker />
    </SafeAreaProvider>
  );
}
