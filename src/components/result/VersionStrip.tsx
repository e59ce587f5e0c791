import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ChoiceStrip } from "@/components/options/ChoiceStrip";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { sizes, spacing } from "@/config/theme";
import type { DesignResponse } from "@/types/api";
import { MIN_COMPARED_COUNT } from "@/utils/composition";

import { NewVersionTile } from "./NewVersionTile";
import { VersionTile } from "./VersionTile";

interface VersionStripProps {
  design: DesignResponse;
  versions: DesignResponse[];
  onSelect: (version: DesignResponse) => void;
  onEditOptions: () => void;
}

/** Switches between the designs of one photo. The last tile starts another. */
export function VersionStrip({ design, versions, onSelect, onEditOptions }: VersionStripProps): ReactNode {
  const { t } = useTranslation();
  const [initialIndex] = useState(versions.findIndex(({ id }) => id === design.id));
  const canCompare = versions.length >= MIN_COMPARED_COUNT;

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText variant="heading" role="heading">
          {t("result.versions.heading")}
        </AppText>
        {canCompare && (
          <Button
            label={t("result.versions.compare")}
            icon="grid-outline"
            variant="plain"
            isCompact
            onPress={() => router.navigate(`/compare/${design.id}`)}
            style={styles.compare}
          />
        )}
      </View>
      <View role="radiogroup" aria-label={t("result.versions.label")}>
        <ChoiceStrip initialIndex={initialIndex}>
          {versions.map((version) => (
            <VersionTile
              key={version.id}
              design={version}
              role="radio"
              isSelected={version.id === design.id}
              onPress={() => onSelect(version)}
            />
          ))}
          <NewVersionTile onPress={onEditOptions} />
        </ChoiceStrip>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -spacing.xs },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  compare: { flexShrink: 1, paddingHorizontal: 0 },
});
