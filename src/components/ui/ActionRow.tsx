import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { colors, sizes, spacing } from "@/config/theme";
import type { IconName } from "@/types/icon";

import { AppText } from "./AppText";
import type { Action } from "./Button";
import { Icon } from "./Icon";
import { PressableScale } from "./PressableScale";

interface ActionRowProps extends Action {
  icon: IconName;
  detail?: string;
  trailingIcon?: IconName;
  accessibilityHint?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
}

export function ActionRow({
  icon,
  label,
  detail,
  trailingIcon = "chevron-forward",
  accessibilityHint,
  isDestructive = false,
  isLoading = false,
  onPress,
}: ActionRowProps): ReactNode {
  return (
    <PressableScale
      onPress={onPress}
      disabled={isLoading}
      aria-label={detail ? `${label}, ${detail}` : label}
      aria-busy={isLoading}
      accessibilityHint={accessibilityHint}
      style={styles.row}
    >
      <Icon name={icon} color={isDestructive ? "error" : "primary"} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={isDestructive ? "error" : "textPrimary"}>
          {label}
        </AppText>
        {detail && (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      {isLoading ? (
        <ActivityIndicator color={colors.primary} aria-hidden />
      ) : (
        <Icon name={trailingIcon} size="sm" color="borderStrong" />
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.row, flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1, paddingVertical: spacing.sm },
});
