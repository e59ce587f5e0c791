import { execSync } from "node:child_process";

export const API_PORT = Number(process.env.E2E_API_PORT ?? 8100);
export const APP_PORT = Number(process.env.E2E_APP_PORT ?? 8181);
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://127.0.0.1:${APP_PORT}`;

const DEV_DATABASE_URL = new URL(process.env.DATABASE_URL ?? "postgresql://127.0.0.1:5432/remaison_dev");
const NAMESPACE = `${DEV_DATABASE_URL.pathname.slice(1)}_e2e_${API_PORT}`;

function getTestDatabaseUrl(): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = NAMESPACE;
  return url.href;
}

/** Keeps the tests' rows, Redis keys and files apart from those of `npm run dev`. */
export const SERVER_ENVIRONMENT = {
  DATABASE_URL: getTestDatabaseUrl(),
  REDIS_KEY_PREFIX: `${NAMESPACE}:`,
  STORAGE_URL: `.data/${NAMESPACE}`,
};

export function findChromium(): string {
  return process.env.CHROMIUM_PATH ?? execSync("command -v chromium", { encoding: "utf8" }).trim();
}
