import { hasErrorCode } from "@/services/api/apiError";

import { STALL_TIMEOUT_MS, withStallTimeout } from "./withStallTimeout";

function startTransfer({ stepCount, stepMs }: { stepCount: number; stepMs: number }) {
  return withStallTimeout(async (signal, reportProgress) => {
    for (let step = 0; step < stepCount; step++) {
      await new Promise((resolve) => setTimeout(resolve, stepMs));
      if (signal.aborted) throw new Error("aborted");
      reportProgress();
    }
    return "complete";
  });
}

beforeEach(() => jest.useFakeTimers());

test("a slow transfer that keeps making progress completes", async () => {
  const transfer = startTransfer({ stepCount: 10, stepMs: STALL_TIMEOUT_MS - 1 });

  await jest.runAllTimersAsync();

  expect(await transfer).toBe("complete");
});

test("a stalled transfer fails as a timeout", async () => {
  const failure = startTransfer({ stepCount: 1, stepMs: STALL_TIMEOUT_MS + 1 }).catch((error) => error);

  await jest.runAllTimersAsync();

  expect(hasErrorCode(await failure, "request_timeout")).toBe(true);
});
