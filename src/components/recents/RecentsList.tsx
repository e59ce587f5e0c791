import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, ScrollView, StyleSheet } from "react-native";

import { colors, spacing } from "@/config/theme";
import { useRecents } from "@/hooks/useRecents";
import { useTabBarHeight } from "@/hooks/useTabBarHeight";
import type { DesignResponse } from "@/types/api";

import { DesignCard } from "./DesignCard";
import { RecentsHeader } from "./RecentsHeader";
import { RecentsPlaceholder } from "./RecentsPlaceholder";
import { CELL_PADDING, COLUMN_COUNT } from "./gridLayout";

// A new design must come into view at the top, where FlashList would by default keep the old first row.
const NO_SCROLL_ANCHORING = { disabled: true };

export function RecentsList({ onDelete }: { onDelete: (design: DesignResponse) => void }): ReactNode {
  const { t } = useTranslation();
  const recents = useRecents();
  const contentStyle = { ...styles.content, paddingBottom: useTabBarHeight() + spacing.md };

  if (recents.state !== "filled") {
    return (
      <ScrollView contentContainerStyle={[contentStyle, styles.placeholder]}>
        <RecentsHeader recents={recents} />
        <RecentsPlaceholder state={recents.state} onRetry={recents.refresh} />
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={recents.designs}
      numColumns={COLUMN_COUNT}
      keyExtractor={(design) => design.id}
      renderItem={({ item }) => <DesignCard design={item} onDelete={() => onDelete(item)} />}
      ListHeaderComponent={<RecentsHeader recents={recents} />}
      ListFooterComponent={
        recents.isLoadingMore ? (
          <ActivityIndicator
            color={colors.primary}
            accessibilityLabel={t("common.loading")}
            style={styles.spinner}
          />
        ) : null
      }
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      refreshing={recents.isRefreshing}
      onRefresh={recents.refresh}
      onEndReached={recents.loadMore}
      onEndReachedThreshold={1}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter - CELL_PADDING },
  placeholder: { flexGrow: 1 },
  spinner: { padding: spacing.lg },
});
