import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import type { ShareStatus } from "@/hooks/useSharePicture";

export function ShareErrorNotice({ status }: { status: ShareStatus }): ReactNode {
  const { t } = useTranslation();
  if (status !== "failed" && status !== "pictureMissing") return null;
  return (
    <Notice tone="error" message={t(status === "failed" ? "result.share.failed" : "result.pictureMissing")} />
  );
}
