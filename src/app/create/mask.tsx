import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { MaskEditor } from "@/components/mask/MaskEditor";
import { useRequiredDraftPhoto } from "@/hooks/useRequiredDraftPhoto";

export default function MaskEditorScreen(): ReactNode {
  const photo = useRequiredDraftPhoto();
  return (
    <>
      {/* On iOS, the swipe-back gesture would take over a stroke that moves to the right. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      {/* The key discards the history and the zoom when the photo is replaced. */}
      {photo && <MaskEditor key={JSON.stringify(photo)} photo={photo} />}
    </>
  );
}
