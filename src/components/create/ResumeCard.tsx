import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import type { Action } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { PressableScale } from "@/components/ui/PressableScale";
import { colors, radii, sizes, spacing } from "@/config/theme";

interface ResumeCardProps extends PropsWithChildren<Action> {
  /** Must fill its parent. */
  picture: ReactNode;
}

/** Leads back to unfinished work. `children` are shown below the label. */
export function ResumeCard({ label, onPress, picture, children }: ResumeCardProps): ReactNode {
  return (
    <PressableScale aria-label={label} style={styles.card} onPress={onPress}>
      <View style={styles.picture}>{picture}</View>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{label}</AppText>
        {children}
      </View>
      <Icon name="chevron-forward" color="primary" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.primaryContainer,
  },
  picture: { width: sizes.emblem, height: sizes.emblem, borderRadius: radii.field, overflow: "hidden" },
  text: { flex: 1, gap: spacing.xs },
});
