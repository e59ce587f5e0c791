import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "@/config/theme";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Notice } from "./Notice";
import { Sheet, type SheetProps } from "./Sheet";

interface ConfirmationSheetProps extends SheetProps {
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  errorMessage?: string;
}

export function ConfirmationSheet({
  message,
  confirmLabel,
  onConfirm,
  isDestructive = false,
  isLoading = false,
  errorMessage,
  children,
  ...sheetProps
}: ConfirmationSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <AppText color="textSecondary">{message}</AppText>
      {children}
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <Button
        label={confirmLabel}
        variant={isDestructive ? "destructive" : "filled"}
        isLoading={isLoading}
        onPress={onConfirm}
        style={styles.confirm}
      />
      <Button label={t("common.cancel")} variant="tonal" onPress={sheetProps.onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  confirm: { marginTop: spacing.sm },
});
