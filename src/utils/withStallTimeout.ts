import { AxiosError } from "axios";

// Longer than a request's timeout: progress pauses while the socket's buffer drains on a slow link.
export const STALL_TIMEOUT_MS = 30_000;

/** Runs `transfer` with no overall time limit, and aborts it after STALL_TIMEOUT_MS without a `reportProgress` call. */
export async function withStallTimeout<Result>(
  transfer: (signal: AbortSignal, reportProgress: () => void) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
  }

  restartTimer();
  try {
    return await transfer(controller.signal, restartTimer);
  } catch (error) {
    throw controller.signal.aborted
      ? new AxiosError(`transfer made no progress for ${STALL_TIMEOUT_MS} ms`, AxiosError.ETIMEDOUT)
      : error;
  } finally {
    clearTimeout(timer);
  }
}
