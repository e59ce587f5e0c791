import { CameraView } from "expo-camera";
import { LinearGradient } from "expo-linear-gradient";
import { router } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { PhotoProblemNotice } from "@/components/photo/PhotoProblemNotice";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { colors, gradients, radii, spacing } from "@/config/theme";
import { usePhotoImport } from "@/hooks/usePhotoImport";
import { useServices } from "@/hooks/useServices";
import { type PhotoResult, preparePhoto } from "@/services/photos/preparePhoto";
import { useDraftStore } from "@/stores/draftStore";
import { playImpactHaptic } from "@/utils/haptics";
import { navigateBack } from "@/utils/navigation";

import { ShutterButton } from "./ShutterButton";

const NEXT_FLASH_MODE = { off: "auto", auto: "on", on: "off" } as const;

interface ViewfinderProps {
  /** False while the system has yet to answer the permission request. */
  isPermitted: boolean;
  onUnavailable: () => void;
}

export function Viewfinder({ isPermitted, onUnavailable }: ViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const { files } = useServices();
  const insets = useSafeAreaInsets();
  const tool = useDraftStore((draft) => draft.tool);
  const camera = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const [flashMode, setFlashMode] = useState<keyof typeof NEXT_FLASH_MODE>("off");
  // Replacing this screen releases the camera, and makes Back from the preview lead to Photo Source.
  const { isImporting, problem, importPhoto } = usePhotoImport("captureFailed", () =>
    router.replace("/create/preview"),
  );

  async function capturePhoto(): Promise<PhotoResult | null> {
    playImpactHaptic();
    return camera.current && preparePhoto(files, await camera.current.takePictureAsync(), "camera");
  }

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      {isPermitted && (
        <CameraView
          ref={camera}
          flash={flashMode}
          responsiveOrientationWhenOrientationLocked
          onCameraReady={() => setIsReady(true)}
          onMountError={onUnavailable}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[styles.topBar, { paddingTop: insets.top + spacing.sm }]}>
        <IconButton icon="close" label={t("common.close")} isOnPhoto onPress={navigateBack} />
        <Button
          label={t(`photo.camera.flash.${flashMode}`)}
          icon={flashMode === "off" ? "flash-off" : "flash"}
          variant="onPhoto"
          isCompact
          onPress={() => setFlashMode(NEXT_FLASH_MODE[flashMode])}
        />
      </View>
      <LinearGradient
        colors={gradients.toDark}
        style={[styles.bottomBar, { paddingBottom: insets.bottom + spacing.xl }]}
      >
        {problem ? (
          <PhotoProblemNotice problem={problem} />
        ) : (
          <View style={styles.tip}>
            <AppText variant="caption" color="onPhoto" isCentered>
              {t(`photo.source.tools.${tool}.tip`)}
            </AppText>
          </View>
        )}
        <ShutterButton
          isReady={isReady}
          isCapturing={isImporting}
          onPress={() => void importPhoto(capturePhoto)}
        />
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: "space-between", backgroundColor: colors.viewerBackground },
  topBar: { flexDirection: "row", justifyContent: "space-between", paddingHorizontal: spacing.gutter },
  bottomBar: { gap: spacing.gutter, paddingTop: spacing.xxl, paddingHorizontal: spacing.gutter },
  tip: {
    alignSelf: "center",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.photoControl,
  },
});
