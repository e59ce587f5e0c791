import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { colors, radii, sizes } from "@/config/theme";
import type { IconName } from "@/types/icon";

import type { Action } from "./Button";
import { Icon } from "./Icon";
import { PressableScale } from "./PressableScale";

interface IconButtonProps extends Action {
  icon: IconName;
  isOnPhoto?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isOnPhoto = false,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  return (
    <PressableScale
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, isOnPhoto && styles.onPhoto, isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={isOnPhoto ? "onPhoto" : "textPrimary"} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  onPhoto: { backgroundColor: colors.photoControl },
  disabled: { opacity: 0.4 },
});
