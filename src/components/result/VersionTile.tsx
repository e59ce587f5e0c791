import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { PressableScale } from "@/components/ui/PressableScale";
import { SelectionRing } from "@/components/ui/SelectionRing";
import { StoredImage } from "@/components/ui/StoredImage";
import { radii, spacing } from "@/config/theme";
import type { DesignResponse } from "@/types/api";

import { DesignTitle } from "./DesignTitle";

export const VERSION_TILE_WIDTH = 112;

interface VersionTileProps {
  design: DesignResponse;
  role: "radio" | "checkbox";
  isSelected: boolean;
  /** The version's letter in a comparison. */
  letter?: string;
  onPress: () => void;
}

export function VersionTile({ design, role, isSelected, letter, onPress }: VersionTileProps): ReactNode {
  return (
    <PressableScale
      role={role}
      aria-checked={isSelected}
      style={styles.tile}
      hasSelectionHaptic
      onPress={onPress}
    >
      <SelectionRing isSelected={isSelected} letter={letter}>
        <StoredImage storageKey={design.thumbnailKey} alt="" style={styles.thumbnail} />
      </SelectionRing>
      <DesignTitle
        design={design}
        variant="label"
        color={isSelected ? "primary" : "textPrimary"}
        isCentered={design.tool !== "replace"}
        style={styles.title}
      />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: { width: VERSION_TILE_WIDTH, gap: spacing.xxs },
  title: { paddingHorizontal: spacing.xs },
  thumbnail: { aspectRatio: 4 / 3, borderRadius: radii.field },
});
