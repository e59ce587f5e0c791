import type { ReactNode } from "react";

import { useCancelDesign } from "@/hooks/useCancelDesign";
import type { DesignResponse } from "@/types/api";

import { GenerationFailure } from "./GenerationFailure";
import { GenerationProgress } from "./GenerationProgress";

export function GenerationView({
  design,
  hasReadFailed,
}: {
  design: DesignResponse;
  hasReadFailed: boolean;
}): ReactNode {
  const cancellation = useCancelDesign(design.id);
  const isCanceledElsewhere = design.status === "canceled" && !cancellation.isCanceling;

  if (design.status === "failed" || isCanceledElsewhere) return <GenerationFailure design={design} />;
  return <GenerationProgress design={design} hasReadFailed={hasReadFailed} cancellation={cancellation} />;
}
