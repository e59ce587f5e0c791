import { defineConfig } from "@playwright/test";

import {
  API_PORTS,
  APP_PORT,
  APP_URL,
  createServerEnvironment,
  findChromium,
} from "./e2e/support/environment";
import type { CaptureOptions } from "./e2e/support/fixtures";

const PHONE_VIEWPORT = { width: 393, height: 852 };
const SCREENSHOT_VIEWPORTS = [{ width: 320, height: 568 }, PHONE_VIEWPORT, { width: 430, height: 932 }];
const CAPTURES = { testDir: "e2e/screenshots", testMatch: "*.capture.ts" };
const STARTUP_TIMEOUT_MS = 600_000;

export default defineConfig<CaptureOptions>({
  workers: API_PORTS.length,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: APP_URL,
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    isMobile: true,
    locale: "en-US",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "browser", testDir: "e2e", testMatch: "*.spec.ts" },
    ...SCREENSHOT_VIEWPORTS.map((viewport) => ({
      name: `screenshots-${viewport.width}x${viewport.height}`,
      use: { viewport, deviceScaleFactor: 2 },
      ...CAPTURES,
    })),
    { name: "screenshots-large-text", use: { textScale: 1.3 }, ...CAPTURES },
  ],
  webServer: [
    ...API_PORTS.map((apiPort) => ({
      name: `server on port ${apiPort}`,
      command: `npm run dev:prepare && concurrently --kill-others --raw npm:dev:worker "poetry -C server run uvicorn dev.main:app --port ${apiPort} --log-level warning"`,
      url: `http://127.0.0.1:${apiPort}/health`,
      env: createServerEnvironment(apiPort),
      timeout: STARTUP_TIMEOUT_MS,
      stderr: "ignore" as const,
      gracefulShutdown: { signal: "SIGTERM" as const, timeout: 10_000 },
    })),
    {
      name: "app",
      command: `expo export --platform web && serve dist --single --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${APP_PORT}`,
      cwd: "dev",
      url: APP_URL,
      env: { NO_UPDATE_CHECK: "1" },
      timeout: STARTUP_TIMEOUT_MS,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
