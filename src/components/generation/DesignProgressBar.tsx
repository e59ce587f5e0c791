import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { ProgressBar } from "@/components/ui/ProgressBar";
import { durations } from "@/config/theme";
import type { DesignResponse } from "@/types/api";
import { computeDesignProgress } from "@/utils/computeDesignProgress";

export function DesignProgressBar({ design }: { design: DesignResponse }): ReactNode {
  const { t } = useTranslation();
  const [currentTime, setCurrentTime] = useState(Date.now);
  // The phone's clock may be behind the server's.
  const [startTime] = useState(Math.min(currentTime, Date.parse(design.createdAt)));

  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(Date.now()), durations.pulse);
    return () => clearInterval(timer);
  }, []);

  return (
    <ProgressBar
      progress={computeDesignProgress(design, currentTime - startTime)}
      label={t("generation.progress")}
    />
  );
}
