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
  const buttons = [
    { kind: "undo", icon: "arrow-undo-outline", isDisabled: !history.undoStack },
    { kind: "redo", icon: "arrow-redo-outline", isDisabled: !history.redoStack },
    { kind: "clear", icon: "trash-outline", isDisabled: history.raster.markedPixelCount === 0 },
  ] as const;

  return buttons.map(({ kind, icon, isDisabled }) => (
    <IconButton
      key={kind}
      icon={icon}
      label={t(`mask.${kind}`)}
      isDisabled={isDisabled}
      onPress={() => dispatch({ kind })}
    />
  ));
}
