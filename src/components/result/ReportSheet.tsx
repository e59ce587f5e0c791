import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { Notice } from "@/components/ui/Notice";
import { Sheet } from "@/components/ui/Sheet";
import { TextField } from "@/components/ui/TextField";
import { spacing } from "@/config/theme";
import { useReportDesign } from "@/hooks/useReportDesign";
import { getErrorMessage } from "@/services/api/errorMessage";
import type { ReportReason } from "@/types/api";

import type { DesignSheetProps } from "./designSheetProps";

const REASONS: ReportReason[] = ["offensive", "unsafe", "inaccurate", "other"];
const MAX_COMMENT_LENGTH = 1000;

/** Keeps what was typed when it is closed, for as long as the design is on screen. */
export function ReportSheet({ design, isOpen, onClose }: DesignSheetProps): ReactNode {
  const { t } = useTranslation();
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [comment, setComment] = useState("");
  const report = useReportDesign(design.id, onClose);

  return (
    <Sheet isOpen={isOpen} title={t("result.report.title")} onClose={onClose}>
      <AppText color="textSecondary">{t("result.report.question")}</AppText>
      <View role="radiogroup" aria-label={t("result.report.question")} style={styles.reasons}>
        {REASONS.map((candidate) => (
          <Chip
            key={candidate}
            label={t(`result.report.reasons.${candidate}`)}
            isSelected={candidate === reason}
            onPress={() => setReason(candidate)}
          />
        ))}
      </View>
      <TextField
        label={t("result.report.comment")}
        value={comment}
        maxLength={MAX_COMMENT_LENGTH}
        multiline
        onChangeText={setComment}
      />
      {report.error && <Notice tone="error" message={getErrorMessage(report.error)} />}
      <Button
        label={t("result.report.send")}
        isDisabled={reason === null}
        isLoading={report.isPending}
        onPress={() => reason && report.run({ reason, comment: comment.trim() || null })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reasons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
