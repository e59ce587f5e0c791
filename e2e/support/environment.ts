import { execSync } from "node:child_process";
import { availableParallelism } from "node:os";

const FIRST_API_PORT = Number(process.env.E2E_API_PORT ?? 8100);
const WORKER_COUNT = availableParallelism() >= 4 ? 2 : 1;

/** Each Playwright worker has its own server, because the tint model's delay and failure apply to all of one. */
export const API_PORTS = Array.from({ length: WORKER_COUNT }, (_, index) => FIRST_API_PORT + index);
export const API_URL = `http://127.0.0.1:${API_PORTS[Number(process.env.TEST_PARALLEL_INDEX ?? 0)]}`;
export const APP_PORT = Number(process.env.E2E_APP_PORT ?? 8181);
export const APP_URL = `http://127.0.0.1:${APP_PORT}`;

/** Keeps the rows, Redis keys and files of the server on `apiPort` apart from those of any other. */
export function createServerEnvironment(apiPort: number): Record<string, string> {
  const databaseUrl = new URL(process.env.DATABASE_URL ?? "postgresql://127.0.0.1:5432/remaison_dev");
  const namespace = `${databaseUrl.pathname.slice(1)}_e2e_${apiPort}`;
  databaseUrl.pathname = namespace;
  return {
    DATABASE_URL: databaseUrl.href,
    REDIS_KEY_PREFIX: `${namespace}:`,
    STORAGE_URL: `.data/${namespace}`,
  };
}

export function findChromium(): string {
  return process.env.CHROMIUM_PATH ?? execSync("command -v chromium", { encoding: "utf8" }).trim();
}
