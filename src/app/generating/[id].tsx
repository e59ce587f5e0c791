import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { GenerationView } from "@/components/generation/GenerationView";
import { DesignUnavailable } from "@/components/result/DesignUnavailable";
import { useDesign } from "@/hooks/useDesign";
import { useDesignOutcome } from "@/hooks/useDesignOutcome";
import { dismissToResult } from "@/utils/navigation";

export default function GeneratingScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { design, hasReadFailed } = useDesign(id);
  useDesignOutcome(design, () => dismissToResult(id));

  if (!design) return <DesignUnavailable design={design} hasReadFailed={hasReadFailed} />;
  return <GenerationView key={id} design={design} hasReadFailed={hasReadFailed} />;
}
