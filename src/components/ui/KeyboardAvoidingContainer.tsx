import type { ReactNode } from "react";
import { KeyboardAvoidingView, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "@/config/theme";

/** A view that reaches the bottom of the window, and whose content the keyboard shortens. */
export function KeyboardAvoidingContainer(viewProps: ViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      // Android draws edge to edge and does not resize the window, so both platforms need the padding.
      behavior="padding"
      // The content ends with padding for the bottom inset, which would be an empty band above the keyboard.
      keyboardVerticalOffset={Math.min(0, spacing.md - insets.bottom)}
      {...viewProps}
    />
  );
}
