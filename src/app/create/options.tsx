import { Redirect } from "expo-router";
import type { ReactNode } from "react";

import { OptionsForm } from "@/components/options/OptionsForm";
import { TOOLS } from "@/config/tools";
import { useDraftStore } from "@/stores/draftStore";

export default function OptionsScreen(): ReactNode {
  const { tool, photo, mask } = useDraftStore();

  if (!photo) return <Redirect href="/create/source" />;
  if (TOOLS[tool].requiresMask && !mask) return <Redirect href="/create/mask" />;
  return <OptionsForm key={tool} tool={tool} photo={photo} mask={mask} />;
}
