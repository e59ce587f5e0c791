import { useMutation } from "@tanstack/react-query";

import { useExclusiveAction } from "./useExclusiveAction";

export interface ExclusiveMutation<Variables = void> {
  /** Never rejects: a failure appears in `error`. */
  run: (variables: Variables) => Promise<void>;
  isPending: boolean;
  error: Error | null;
  reset: () => void;
}

/** A mutation that ignores a second tap while it runs. */
export function useExclusiveMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<unknown>,
): ExclusiveMutation<Variables> {
  const { mutateAsync, isPending, error, reset } = useMutation({ mutationFn });
  const run = useExclusiveAction((variables: Variables) => mutateAsync(variables).catch(() => undefined));
  return { run, isPending, error, reset };
}
