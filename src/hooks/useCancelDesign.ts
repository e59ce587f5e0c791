import { useMutation } from "@tanstack/react-query";

import { cancelDesign } from "@/services/api/designs";
import { recordDesign } from "@/services/designs/designUpdates";
import { navigateBack } from "@/utils/navigation";

import { useServices } from "./useServices";

export interface DesignCancellation {
  cancel: () => void;
  /** Stays true after the response, while the screen closes. */
  isCanceling: boolean;
  error: Error | null;
}

/** Cancels a design and goes back. A design that finished first keeps its outcome, and the screen shows it. */
export function useCancelDesign(designId: string): DesignCancellation {
  const services = useServices();
  const mutation = useMutation({
    mutationFn: async () => recordDesign(services, await cancelDesign(services.http, designId)),
  });

  return {
    cancel: () =>
      mutation.mutate(undefined, {
        onSuccess: ({ status }) => {
          if (status === "canceled") navigateBack();
        },
      }),
    isCanceling: mutation.isPending || mutation.data?.status === "canceled",
    error: mutation.error,
  };
}
