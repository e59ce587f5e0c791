import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { CompareView } from "@/components/result/CompareView";
import { DesignUnavailable } from "@/components/result/DesignUnavailable";
import { useDesign } from "@/hooks/useDesign";

export default function CompareScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const state = useDesign(id);
  return state.design ? <CompareView design={state.design} /> : <DesignUnavailable {...state} />;
}
