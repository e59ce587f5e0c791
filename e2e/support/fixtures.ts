import { test as base } from "@playwright/test";

import type { SubscriptionStatus } from "@/types/api";

import { DevApi } from "./DevApi";
import { API_URL } from "./environment";
import { scaleText } from "./scaleText";

export interface CaptureOptions {
  /** The system text size to imitate in captures, where 1 is the default. */
  textScale: number;
}

interface Fixtures extends CaptureOptions {
  api: DevApi;
  /** Makes the next page load start signed in as `api`'s user. */
  signIn: (subscriptionStatus: SubscriptionStatus | null) => Promise<void>;
  /** Saves `screenshots/<size>/<name>.png`. */
  capture: (name: string) => Promise<void>;
}

const ANIMATION_SETTLE_MS = 700;

export const test = base.extend<Fixtures>({
  textScale: [1, { option: true }],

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
      await api.releaseModel();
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

  capture: async ({ page, textScale }, provide, { project }) => {
    await provide(async (name) => {
      await page.waitForTimeout(ANIMATION_SETTLE_MS);
      if (textScale !== 1) await scaleText(page, textScale);
      await page.screenshot({ path: `screenshots/${project.name.replace("screenshots-", "")}/${name}.png` });
    });
  },
});

export { expect } from "@playwright/test";
