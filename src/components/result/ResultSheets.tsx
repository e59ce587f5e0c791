import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActionRow } from "@/components/ui/ActionRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Sheet } from "@/components/ui/Sheet";
import type { ActiveSheet } from "@/hooks/useActiveSheet";
import type { DesignResponse } from "@/types/api";

import { DeleteDesignSheet } from "./DeleteDesignSheet";
import { KeepEditingSheet } from "./KeepEditingSheet";
import { ReportSheet } from "./ReportSheet";
import { ShareDesignSheet } from "./ShareDesignSheet";

export type ResultSheetName = "menu" | "share" | "keepEditing" | "report" | "delete";

interface ResultSheetsProps extends ActiveSheet<ResultSheetName> {
  design: DesignResponse;
  beforeKey: string;
  onDeleted: () => void;
}

export function ResultSheets({
  design,
  beforeKey,
  onDeleted,
  activeSheet,
  openSheet,
  closeSheet,
}: ResultSheetsProps): ReactNode {
  const { t } = useTranslation();
  const sheetProps = { design, onClose: closeSheet };

  return (
    <>
      <Sheet isOpen={activeSheet === "menu"} title={t("result.menu.title")} onClose={closeSheet}>
        <RowGroup>
          <ActionRow
            label={t("result.menu.report")}
            icon="flag-outline"
            onPress={() => openSheet("report")}
          />
          <ActionRow
            label={t("result.menu.delete")}
            icon="trash-outline"
            isDestructive
            onPress={() => openSheet("delete")}
          />
        </RowGroup>
      </Sheet>
      <ShareDesignSheet isOpen={activeSheet === "share"} beforeKey={beforeKey} {...sheetProps} />
      <KeepEditingSheet isOpen={activeSheet === "keepEditing"} {...sheetProps} />
      <ReportSheet key={design.id} isOpen={activeSheet === "report"} {...sheetProps} />
      <DeleteDesignSheet isOpen={activeSheet === "delete"} onDeleted={onDeleted} {...sheetProps} />
    </>
  );
}
