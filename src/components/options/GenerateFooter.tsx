import { t } from "i18next";
import type { PropsWithChildren, ReactNode } from "react";
import { type Control, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ScreenFooter, useFooterBottomPadding } from "@/components/ui/ScreenFooter";
import { borderWidths, sizes, spacing, typography } from "@/config/theme";
import type { OptionName } from "@/config/tools";
import { useConnectionStatus } from "@/hooks/useConnectionStatus";
import { useNeedsPro } from "@/hooks/useNeedsPro";
import { useTextScale } from "@/hooks/useTextScale";
import type { DesignOptions, Tool } from "@/types/api";
import { getOptionsSummary } from "@/utils/designLabels";
import { createOptionsSchema, findMissingOptions } from "@/utils/optionsSchema";

interface GenerateFooterProps extends PropsWithChildren {
  tool: Tool;
  control: Control<DesignOptions>;
  isStarting: boolean;
  onGenerate: () => void;
}

function describeMissingOptions(optionNames: OptionName[]): string {
  const labels = optionNames.map((name) => t(`options.missing.${name}`));
  const last = labels.pop();
  const names = labels.length > 0 ? t("options.missing.lastPair", { first: labels.join(", "), last }) : last;
  return t("options.missing.prefix", { names });
}

/** Returns the footer's height with a one-line summary and no notice. */
export function useGenerateFooterHeight(): number {
  const summaryHeight = typography.caption.lineHeight * useTextScale();
  const bottomPadding = useFooterBottomPadding();
  return borderWidths.thin + spacing.md + summaryHeight + spacing.sm + sizes.button + bottomPadding;
}

/** Sums up the choices, or names what is missing, above Generate. `children` are notices. */
export function GenerateFooter({
  tool,
  control,
  isStarting,
  onGenerate,
  children,
}: GenerateFooterProps): ReactNode {
  const options = useWatch({ control });
  const needsPro = useNeedsPro();
  const isOnline = useConnectionStatus() === "online";
  const missingOptions = findMissingOptions(tool, options);
  const isComplete = missingOptions.length === 0;

  return (
    <ScreenFooter hasDivider>
      {children}
      <View style={styles.summary}>
        {isComplete ? (
          <AppText variant="captionStrong" numberOfLines={1} style={styles.summaryText}>
            {getOptionsSummary(createOptionsSchema(tool).cast(options))}
          </AppText>
        ) : (
          <AppText variant="caption" color="textSecondary" style={styles.summaryText}>
            {describeMissingOptions(missingOptions)}
          </AppText>
        )}
        {needsPro && isComplete && (
          <AppText variant="caption" color="primary">
            {t("options.needsPro")}
          </AppText>
        )}
      </View>
      <Button
        label={t("options.generate")}
        icon="sparkles"
        isDisabled={!isComplete || !isOnline}
        isLoading={isStarting}
        onPress={onGenerate}
      />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: spacing.md },
  summaryText: { flexShrink: 1 },
});
