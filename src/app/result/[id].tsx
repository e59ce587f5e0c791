import { Redirect, Stack, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { DesignUnavailable } from "@/components/result/DesignUnavailable";
import { ResultView } from "@/components/result/ResultView";
import { useDesign } from "@/hooks/useDesign";
import type { DesignResponse } from "@/types/api";
import { navigateBack } from "@/utils/navigation";

export default function ResultScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const state = useDesign(id);
  // Stays on screen during the exit animation.
  const [deletedDesign, setDeletedDesign] = useState<DesignResponse | null>(null);
  const design = deletedDesign ?? state.design;

  if (!design) return <DesignUnavailable {...state} />;
  if (design.status !== "succeeded") return <Redirect href={`/generating/${id}`} />;
  return (
    <>
      {/* Since iOS 26 a swipe anywhere goes back by default, which would take the slider's drag. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <ResultView
        design={design}
        onDeleted={() => {
          setDeletedDesign(design);
          navigateBack();
        }}
      />
    </>
  );
}
