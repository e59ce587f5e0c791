import type { Dispatch, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/IconButton";
import type { HistoryAction, MaskHistory } from "@/utils/mask/history";

interface HistoryButtonsProps {
  history: MaskHistory;
  dispatch: Dispatch<HistoryAction>;
}

export function HistoryButtons({ history, dispatch }: HistoryButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon="arrow-undo-outline"
        label={t("mask.undo")}
        isDisabled={!history.undoStack}
        onPress={() => dispatch({ kind: "undo" })}
      />
      <IconButton
        icon="arrow-redo-outline"
        label={t("mask.redo")}
        isDisabled={!history.redoStack}
        onPress={() => dispatch({ kind: "redo" })}
      />
    </>
  );
}
