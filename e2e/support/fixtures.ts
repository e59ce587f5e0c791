import { test as base } from "@playwright/test";

import type { SubscriptionStatus } from "@/types/api";

import { DevApi } from "./DevApi";
import { API_URL } from "./environment";

interface Fixtures {
  api: DevApi;
  /** Makes the next page load start signed in as `api`'s user. */
  signIn: (subscriptionStatus: SubscriptionStatus | null) => Promise<void>;
  /** Saves `screenshots/<size>/<name>.png`. */
  capture: (name: string) => Promise<void>;
}

const ANIMATION_SETTLE_MS = 700;

export const test = base.extend<Fixtures>({
  page: async ({ page, viewport }, provide) => {
    await page.addInitScript((apiUrl) => {
      globalThis.devConfigOverrides = { apiUrl, isPanelVisible: false };
    }, API_URL);
    const insets = viewport!.height < 700 ? { top: 20, bottom: 0 } : { top: 59, bottom: 34 };
    const devTools = await page.context().newCDPSession(page);
    await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });
    await provide(page);
  },

  api: [
    async ({ request }, provide) => {
      const api = new DevApi(request);
      await api.setModel(0);
      await provide(api);
    },
    { auto: true },
  ],

  signIn: async ({ page, api }, provide) => {
    await provide(async (subscriptionStatus) => {
      const tokens = await api.logIn(subscriptionStatus);
      await page.addInitScript((storedTokens) => {
        // Only once, so that a reload keeps a refreshed session or a sign-out.
        if (sessionStorage.getItem("isSessionSeeded")) return;
        sessionStorage.setItem("isSessionSeeded", "true");
        localStorage.setItem("session-v1", storedTokens);
        localStorage.setItem("has-launched", "true");
      }, JSON.stringify(tokens));
    });
  },

  capture: async ({ page, viewport }, provide) => {
    await provide(async (name) => {
      await page.waitForTimeout(ANIMATION_SETTLE_MS);
      await page.screenshot({ path: `screenshots/${viewport!.width}x${viewport!.height}/${name}.png` });
    });
  },
});

export { expect } from "@playwright/test";
