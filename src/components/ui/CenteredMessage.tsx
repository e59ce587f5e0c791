import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/config/theme";

import { AppText } from "./AppText";

export function CenteredMessage({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <View style={styles.text}>
      <AppText variant="title" role="heading" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.sm },
});
