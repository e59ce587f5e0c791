import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useRef } from "react";

import { hasErrorCode } from "@/services/api/apiError";
import { trackDesign } from "@/services/designs/designUpdates";
import type { DesignResponse } from "@/types/api";
import { playImpactHaptic } from "@/utils/haptics";

import { useRefreshAccount } from "./useAccount";
import { useExclusiveAction } from "./useExclusiveAction";
import { useNeedsPro } from "./useNeedsPro";
import { useOpenPaywall } from "./useOpenPaywall";
import { useServices } from "./useServices";

interface DesignStart {
  /** Serializable and equal for equal requests: a retry with the same `identity` reuses the idempotency key. */
  identity: unknown;
  sendRequest: (idempotencyKey: string) => Promise<DesignResponse>;
  /** Not called if the screen has closed; the design is tracked either way. */
  onStarted: (design: DesignResponse) => void;
}

interface DesignStarter {
  startDesign: (start: DesignStart) => Promise<void>;
  isStarting: boolean;
  /** For GenerationErrorNotice. */
  error: Error | null;
}

/** The one way to start a design. Without PRO it opens the Paywall instead. */
export function useStartDesign(): DesignStarter {
  const services = useServices();
  const needsPro = useNeedsPro();
  const openPaywall = useOpenPaywall();
  const refreshAccount = useRefreshAccount();
  const idempotencyKeys = useRef(new Map<string, string>());

  const mutation = useMutation({
    mutationFn: ({ identity, sendRequest }: DesignStart) => {
      const requestId = JSON.stringify(identity);
      const idempotencyKey = idempotencyKeys.current.get(requestId) ?? randomUUID();
      idempotencyKeys.current.set(requestId, idempotencyKey);
      return sendRequest(idempotencyKey);
    },
    onSuccess: (design) => {
      idempotencyKeys.current.clear();
      trackDesign(services, design);
    },
  });

  function handleError(error: Error): void {
    if (hasErrorCode(error, "subscription_required")) {
      void refreshAccount();
      openPaywall();
    }
  }

  const startDesign = useExclusiveAction(async (start: DesignStart) => {
    if (needsPro) {
      openPaywall();
      return;
    }
    playImpactHaptic();
    // A failure reaches the screen as `mutation.error`.
    await mutation
      .mutateAsync(start, { onSuccess: (design) => start.onStarted(design), onError: handleError })
      .catch(() => undefined);
  });

  const error = hasErrorCode(mutation.error, "subscription_required") ? null : mutation.error;
  return { startDesign, isStarting: mutation.isPending, error };
}
