import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii, sizes } from "@/config/theme";
import type { IconName } from "@/types/icon";

import { Icon } from "./Icon";

/** A large icon on a tinted disc, above the title of a message. */
export function Emblem({ icon, isError = false }: { icon: IconName; isError?: boolean }): ReactNode {
  return (
    <View style={[styles.disc, isError && styles.errorDisc]}>
      <Icon name={icon} size="xl" color={isError ? "error" : "primary"} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: sizes.emblem,
    height: sizes.emblem,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  errorDisc: { backgroundColor: colors.errorContainer },
});
