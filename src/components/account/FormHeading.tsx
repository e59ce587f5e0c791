import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { spacing } from "@/config/theme";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";

/** A title, with `children` as the sentence below it. */
export function FormHeading({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const isShortScreen = useIsShortScreen();
  return (
    <View style={styles.heading}>
      <AppText variant={isShortScreen ? "title" : "display"} role="heading">
        {title}
      </AppText>
      {children && <AppText color="textSecondary">{children}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
});
