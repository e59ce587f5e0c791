import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { spacing } from "@/config/theme";

export function BenefitList({ benefits }: { benefits: string[] }): ReactNode {
  return (
    <View style={styles.list}>
      {benefits.map((benefit) => (
        <View key={benefit} style={styles.row}>
          <Icon name="checkmark-circle" color="primary" />
          <AppText style={styles.text}>{benefit}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs + spacing.xxs },
  row: { flexDirection: "row", gap: spacing.sm },
  text: { flex: 1 },
});
