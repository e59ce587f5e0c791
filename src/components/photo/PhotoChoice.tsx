import type { PropsWithChildren, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { AppText } from "@/components/ui/AppText";
import type { Action } from "@/components/ui/Button";
import { PressableScale } from "@/components/ui/PressableScale";
import { colors, radii, spacing } from "@/config/theme";
import type { DraftPhoto } from "@/types/draft";

interface PhotoChoiceProps extends PropsWithChildren<Action> {
  style?: StyleProp<ViewStyle>;
}

export function PhotoChoice({ label, onPress, style, children }: PhotoChoiceProps): ReactNode {
  return (
    <PressableScale aria-label={label} onPress={onPress} style={[styles.thumbnail, style]}>
      {children}
    </PressableScale>
  );
}

export function PhotoChoiceSection({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View style={styles.section}>
      <AppText variant="button" role="heading">
        {title}
      </AppText>
      {children}
    </View>
  );
}

export interface PhotoListProps {
  onChoose: (photo: DraftPhoto) => void;
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  thumbnail: {
    aspectRatio: 4 / 3,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceVariant,
    overflow: "hidden",
  },
});
