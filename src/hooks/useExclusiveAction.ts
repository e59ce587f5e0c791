import { useRef } from "react";

/** Wraps `action` so that calls are ignored while it runs. React state is too late for a double tap. */
export function useExclusiveAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
): (...actionArguments: Arguments) => Promise<void> {
  const isRunning = useRef(false);

  return async (...actionArguments) => {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      await action(...actionArguments);
    } finally {
      isRunning.current = false;
    }
  };
}
