import { Redirect } from "expo-router";
import type { ReactNode } from "react";

import { OptionsForm } from "@/components/options/OptionsForm";
import { TOOLS } from "@/config/tools";
import { useRequiredDraftPhoto } from "@/hooks/useRequiredDraftPhoto";
import { useDraftStore } from "@/stores/draftStore";

export default function OptionsScreen(): ReactNode {
  const photo = useRequiredDraftPhoto();
  const { tool, mask } = useDraftStore();

  if (!photo) return null;
  if (TOOLS[tool].requiresMask && !mask) return <Redirect href="/create/mask" />;
  return <OptionsForm key={tool} tool={tool} photo={photo} mask={mask} />;
}
