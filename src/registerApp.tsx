import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";

import { AppProviders } from "@/components/layout/AppProviders";
import { createAppServices, type PlatformServices } from "@/services/appServices";

// The routes are passed explicitly because the dev entry is a second Expo project outside src/.
const routes = require.context("./app", true, /\.tsx$/);

/** Starts the app on `platformServices`. `overlay` is rendered above every screen. */
export function registerApp(platformServices: PlatformServices, overlay?: ReactNode): void {
  const services = createAppServices(platformServices);

  registerRootComponent(() => (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
      {overlay}
    </AppProviders>
  ));
}
