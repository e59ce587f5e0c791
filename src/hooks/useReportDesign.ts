import { t } from "i18next";

import { reportDesign } from "@/services/api/designs";
import { showToast } from "@/stores/toastStore";
import type { ReportRequest } from "@/types/api";

import { type ExclusiveMutation, useExclusiveMutation } from "./useExclusiveMutation";
import { useServices } from "./useServices";

export function useReportDesign(designId: string, onReported: () => void): ExclusiveMutation<ReportRequest> {
  const { http } = useServices();
  return useExclusiveMutation(async (report: ReportRequest) => {
    await reportDesign(http, designId, report);
    onReported();
    showToast({ tone: "success", message: t("result.report.done") });
  });
}
