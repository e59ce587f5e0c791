import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useRef } from "react";

import { hasErrorCode } from "@/services/api/apiError";
import { trackDesign } from "@/services/designs/designUpdates";
import type { DesignResponse } from "@/types/api";
import { playImpactHaptic } from "@/utils/haptics";

import { useRefreshAccount } from "./useAccount";
import { useConnectionStatus } from "./useConnectionStatus";
import { useNeedsPro } from "./useNeedsPro";
import { useOpenPaywall } from "./useOpenPaywall";
import { useServices } from "./useServices";

interface DesignStart {
  /** Serializable and equal for equal requests: a retry with the same `identity` reuses the idempotency key. */
  identity: unknown;
  /** `signal` aborts when the user leaves the screen. */
  sendRequest: (idempotencyKey: string, signal: AbortSignal) => Promise<DesignResponse>;
  /** Not called after the user has left the screen; the design is tracked either way. */
  onStarted: (design: DesignResponse) => void;
}

interface DesignStarter {
  startDesign: (start: DesignStart) => void;
  isStarting: boolean;
  /** For GenerationErrorNotice. */
  error: Error | null;
}

/** The one way to start a design. Without PRO it opens the Paywall instead. */
export function useStartDesign(): DesignStarter {
  const services = useServices();
  const needsPro = useNeedsPro();
  const isOnline = useConnectionStatus() === "online";
  const openPaywall = useOpenPaywall();
  const refreshAccount = useRefreshAccount();
  const idempotencyKeys = useRef(new Map<string, string>());
  // Also blocks the second tap of a double tap, for which React state is too late.
  const pendingStart = useRef<AbortController | null>(null);

  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: ({ identity, sendRequest, signal }: DesignStart & { signal: AbortSignal }) => {
      const requestId = JSON.stringify(identity);
      const idempotencyKey = idempotencyKeys.current.get(requestId) ?? randomUUID();
      idempotencyKeys.current.set(requestId, idempotencyKey);
      return sendRequest(idempotencyKey, signal);
    },
    onSuccess: (design) => {
      idempotencyKeys.current.clear();
      trackDesign(services, design);
    },
  });

  useFocusEffect(
    useCallback(
      () => () => {
        pendingStart.current?.abort();
        pendingStart.current = null;
        // Drops the callbacks of `mutate`, which would navigate from under another screen.
        reset();
      },
      [reset],
    ),
  );

  // The connection banner takes over, and the error would be out of date once the connection is back.
  useEffect(() => {
    if (error && !isOnline) reset();
  }, [error, isOnline, reset]);

  function handleError(requestError: Error): void {
    if (hasErrorCode(requestError, "subscription_required")) {
      void refreshAccount();
      openPaywall();
    }
  }

  function startDesign(start: DesignStart): void {
    if (pendingStart.current) return;
    if (needsPro) {
      openPaywall();
      return;
    }
    playImpactHaptic();
    pendingStart.current = new AbortController();
    mutate(
      { ...start, signal: pendingStart.current.signal },
      {
        onSuccess: (design) => start.onStarted(design),
        onError: handleError,
        onSettled: () => {
          pendingStart.current = null;
        },
      },
    );
  }

  return {
    startDesign,
    isStarting: isPending,
    error: hasErrorCode(error, "subscription_required") ? null : error,
  };
}
