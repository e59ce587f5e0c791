import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { MaskEditor } from "@/components/mask/MaskEditor";
import { useRequiredDraftPhoto } from "@/hooks/useRequiredDraftPhoto";

export default function MaskEditorScreen(): ReactNode {
  const photo = useRequiredDraftPhoto();
  return (
    <>
      {/* The swipe-back gesture would take over a stroke that moves to the right. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      {photo && <MaskEditor key={JSON.stringify(photo)} photo={photo} />}
    </>
  );
}
