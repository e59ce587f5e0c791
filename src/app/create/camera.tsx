import { useCameraPermissions } from "expo-camera";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Viewfinder } from "@/components/camera/Viewfinder";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useAppResume } from "@/hooks/useAppResume";
import { useServices } from "@/hooks/useServices";
import { navigateBack } from "@/utils/navigation";

export default function CameraScreen(): ReactNode {
  const { t } = useTranslation();
  const { openSettings } = useServices();
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  const [isUnavailable, setIsUnavailable] = useState(false);

  useAppResume(refreshPermission);

  if (!permission || (permission.granted && !isUnavailable)) {
    return <Viewfinder isPermitted={permission !== null} onUnavailable={() => setIsUnavailable(true)} />;
  }

  return (
    <Screen>
      <ScreenHeader title={t("photo.source.camera")} />
      {permission.granted ? (
        <EmptyState
          icon="videocam-off-outline"
          title={t("photo.camera.unavailableTitle")}
          message={t("photo.camera.unavailableMessage")}
          action={{ label: t("photo.camera.chooseAnother"), onPress: navigateBack }}
        />
      ) : (
        <EmptyState
          icon="camera-outline"
          title={t("photo.problems.cameraDenied.title")}
          message={t("photo.problems.cameraDenied.message")}
          action={{ label: t("common.openSettings"), onPress: openSettings }}
        />
      )}
    </Screen>
  );
}
