import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import { useServices } from "@/hooks/useServices";
import type { PhotoProblem } from "@/utils/photoValidation";

export function PhotoProblemNotice({ problem }: { problem: PhotoProblem }): ReactNode {
  const { t } = useTranslation();
  const { openSettings } = useServices();
  const isDenied = problem === "libraryDenied" || problem === "cameraDenied";

  return (
    <Notice
      tone={isDenied ? "warning" : "error"}
      icon={isDenied ? "lock-closed-outline" : undefined}
      title={t(`photo.problems.${problem}.title`)}
      message={t(`photo.problems.${problem}.message`)}
      action={isDenied ? { label: t("common.openSettings"), onPress: openSettings } : undefined}
    />
  );
}
