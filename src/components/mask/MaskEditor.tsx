import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { UploadConsentSheet } from "@/components/options/UploadConsentSheet";
import { Button } from "@/components/ui/Button";
import { ConfirmationSheet } from "@/components/ui/ConfirmationSheet";
import { IconButton } from "@/components/ui/IconButton";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { ScreenFooter } from "@/components/ui/ScreenFooter";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { spacing } from "@/config/theme";
import { useDraftMaskRaster } from "@/hooks/useDraftMaskRaster";
import { useMaskExit } from "@/hooks/useMaskExit";
import { useMaskHistory } from "@/hooks/useMaskHistory";
import { useSurfaceSelection } from "@/hooks/useSurfaceSelection";
import { useDraftStore } from "@/stores/draftStore";
import type { DraftPhoto } from "@/types/draft";
import type { EditorMode, Point } from "@/types/mask";
import { findPixel } from "@/utils/mask/canvasGeometry";
import { hasMinimumCoverage } from "@/utils/mask/raster";

import { BrushSizeSlider, DEFAULT_BRUSH_SIZE } from "./BrushSizeSlider";
import { CanvasHint } from "./CanvasHint";
import { HistoryButtons } from "./HistoryButtons";
import { MaskCanvas } from "./MaskCanvas";
import { ModePicker } from "./ModePicker";
import { SelectionNotice } from "./SelectionNotice";

export function MaskEditor({ photo }: { photo: DraftPhoto }): ReactNode {
  const { t } = useTranslation();
  const isPaint = useDraftStore((draft) => draft.tool === "paint");
  const { data: savedRaster, isLoading, isError, refetch } = useDraftMaskRaster();
  const [history, dispatch] = useMaskHistory(photo, savedRaster);
  const { raster } = history;
  const selection = useSurfaceSelection(photo, (bitmap) => dispatch({ kind: "bitmap", bitmap }));
  const exit = useMaskExit(raster, savedRaster);
  const [mode, setMode] = useState<EditorMode>(isPaint && !selection.unavailableReason ? "select" : "brush");
  const [brushSize, setBrushSize] = useState(DEFAULT_BRUSH_SIZE);
  const [isSliding, setIsSliding] = useState(false);

  function selectAtPoint(point: Point): void {
    const pixel = findPixel(photo, point);
    if (pixel) void selection.selectSurface(pixel);
  }

  return (
    <Screen>
      <ScreenHeader
        title={t(isPaint ? "mask.paintTitle" : "mask.replaceTitle")}
        subtitle={t("mask.zoomHint")}
        trailing={
          <IconButton
            icon="trash-outline"
            label={t("mask.clear")}
            isDisabled={raster.markedPixelCount === 0}
            onPress={() => dispatch({ kind: "clear" })}
          />
        }
      />
      <View style={styles.canvasContainer}>
        <MaskCanvas
          photo={photo}
          raster={raster}
          brushSize={brushSize}
          isEnabled={!isLoading && !exit.isSaving}
          isBrushRingVisible={isSliding}
          isErasing={mode === "eraser"}
          onStroke={(stroke) => dispatch({ kind: mode === "eraser" ? "eraser" : "brush", stroke })}
          onTap={mode === "select" ? selectAtPoint : undefined}
        />
        <CanvasHint
          raster={raster}
          mode={mode === "select" && selection.unavailableReason ? "brush" : mode}
          isLoading={isLoading}
          isSelecting={selection.isSelecting}
        />
      </View>
      <ScreenFooter>
        {isError && (
          <Notice
            tone="error"
            message={t("mask.loadFailed")}
            action={{ label: t("common.retry"), onPress: refetch }}
          />
        )}
        {mode === "select" && <SelectionNotice selection={selection} />}
        <ModePicker selectedMode={mode} onChange={setMode} />
        <View style={styles.toolbar}>
          <BrushSizeSlider brushSize={brushSize} onChange={setBrushSize} onSlidingChange={setIsSliding} />
          <HistoryButtons history={history} dispatch={dispatch} />
        </View>
        <Button
          label={t("common.continue")}
          isDisabled={!hasMinimumCoverage(raster) || selection.isSelecting}
          isLoading={exit.isSaving}
          onPress={exit.saveAndContinue}
        />
      </ScreenFooter>
      <UploadConsentSheet consent={selection.consent} />
      <ConfirmationSheet
        isOpen={exit.isDiscardSheetOpen}
        title={t("mask.discard.title")}
        message={t("mask.discard.message")}
        confirmLabel={t("mask.discard.confirm")}
        isDestructive
        onConfirm={exit.confirmDiscard}
        onClose={exit.cancelDiscard}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  canvasContainer: { flex: 1 },
  toolbar: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
});
