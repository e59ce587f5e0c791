import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii, sizes, spacing } from "@/config/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { IconName } from "@/types/icon";

import { AppText } from "./AppText";
import type { Action } from "./Button";
import { Icon } from "./Icon";
import { PressableScale } from "./PressableScale";

const TONES = {
  info: { icon: "information-circle-outline", accent: "primary", fill: "surfaceVariant" },
  warning: { icon: "time-outline", accent: "textPrimary", fill: "warningContainer" },
  error: { icon: "alert-circle-outline", accent: "error", fill: "errorContainer" },
} as const;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: Action;
}

/** An inline message that takes its own space, with an optional next step. */
export function Notice({ message, title, tone = "info", icon, action }: NoticeProps): ReactNode {
  const { icon: defaultIcon, accent, fill } = TONES[tone];
  useAnnouncement(title ? `${title}. ${message}` : message);

  return (
    <View
      role={tone === "info" ? undefined : "alert"}
      style={[styles.notice, { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon ?? defaultIcon} color={accent} />
      <View style={styles.text}>
        {title && <AppText variant="captionStrong">{title}</AppText>}
        <AppText variant="caption">{message}</AppText>
      </View>
      {action && (
        <PressableScale onPress={action.onPress} style={styles.action}>
          <AppText variant="captionStrong" color="primary" isCentered>
            {action.label}
          </AppText>
        </PressableScale>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
  },
  text: { flex: 1, paddingVertical: spacing.md },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: "27%",
    justifyContent: "center",
  },
});
