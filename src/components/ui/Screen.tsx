import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors } from "@/config/theme";

import { KeyboardAvoidingContainer } from "./KeyboardAvoidingContainer";

interface ScreenProps extends PropsWithChildren {
  /** Lets the content extend under the status bar. */
  isFullBleed?: boolean;
}

/** The root of a route: clear of the status bar, and shortened by the keyboard. */
export function Screen({ isFullBleed = false, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingContainer style={[styles.screen, !isFullBleed && { paddingTop: insets.top }]}>
      {children}
    </KeyboardAvoidingContainer>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
