import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { t } from "i18next";

import { reportDesign } from "@/services/api/designs";
import { showToast } from "@/stores/toastStore";
import type { ReportRequest } from "@/types/api";

import { useServices } from "./useServices";

export function useReportDesign(
  designId: string,
  onReported: () => void,
): UseMutationResult<void, Error, ReportRequest> {
  const { http } = useServices();
  return useMutation({
    mutationFn: (report: ReportRequest) => reportDesign(http, designId, report),
    onSuccess: () => {
      onReported();
      showToast({ tone: "success", message: t("result.report.done") });
    },
  });
}
