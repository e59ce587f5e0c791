import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import type { Action } from "@/components/ui/Button";
import { PressableScale } from "@/components/ui/PressableScale";
import { sizes, spacing } from "@/config/theme";

/** Small secondary actions on one centered line. */
export function LinkRow({ links }: { links: Action[] }): ReactNode {
  return (
    <View style={styles.row}>
      {links.map(({ label, onPress }) => (
        <PressableScale key={label} onPress={onPress} style={styles.link}>
          <AppText variant="label" color="primary" isCentered>
            {label}
          </AppText>
        </PressableScale>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The row extends into the gutters, so that four links fit on the narrowest phone.
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: spacing.xs,
    marginHorizontal: -spacing.lg,
  },
  link: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
  },
});
