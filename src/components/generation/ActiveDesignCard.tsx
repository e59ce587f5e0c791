import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { ResumeCard } from "@/components/create/ResumeCard";
import { StoredImage } from "@/components/ui/StoredImage";
import { useRunningDesign } from "@/hooks/useRunningDesign";
import { getGenerationTitle } from "@/utils/generationLabels";

import { DesignProgressBar } from "./DesignProgressBar";

/** Leads back to the design in progress. Renders nothing when there is none. */
export function ActiveDesignCard(): ReactNode {
  const design = useRunningDesign();
  if (!design) return null;

  return (
    <ResumeCard
      label={getGenerationTitle(design)}
      picture={<StoredImage storageKey={design.sourcePhotoKey} alt="" style={StyleSheet.absoluteFill} />}
      onPress={() => router.navigate(`/generating/${design.id}`)}
    >
      <DesignProgressBar key={design.id} design={design} />
    </ResumeCard>
  );
}
