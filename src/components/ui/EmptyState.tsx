import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/config/theme";
import type { IconName } from "@/types/icon";

import { type Action, Button } from "./Button";
import { CenteredMessage } from "./CenteredMessage";
import { Emblem } from "./Emblem";

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  picture?: ReactNode;
  action?: Action;
}

/** Fills a screen that has no content to show, and says what to do next. */
export function EmptyState({ title, message, icon, picture, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      {picture}
      {icon && <Emblem icon={icon} />}
      <CenteredMessage title={title} message={message} />
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.gutter,
    padding: spacing.xxl,
  },
  action: { minWidth: "60%", paddingHorizontal: spacing.xxl },
});
