import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { BrandHeader } from "@/components/create/BrandHeader";
import { DraftCard } from "@/components/create/DraftCard";
import { ToolCard } from "@/components/create/ToolCard";
import { ActiveDesignCard } from "@/components/generation/ActiveDesignCard";
import { AppText } from "@/components/ui/AppText";
import { Grid } from "@/components/ui/Grid";
import { Screen } from "@/components/ui/Screen";
import { spacing } from "@/config/theme";
import { TOOLS } from "@/config/tools";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import { useTabBarHeight } from "@/hooks/useTabBarHeight";
import { startDraft } from "@/stores/draftStore";
import type { Tool } from "@/types/api";
import { getKeys } from "@/utils/getKeys";

function openTool(tool: Tool): void {
  startDraft({ tool });
  router.navigate("/create/source");
}

export default function CreateScreen(): ReactNode {
  const { t } = useTranslation();
  const tabBarHeight = useTabBarHeight();
  const isShortScreen = useIsShortScreen();

  return (
    <Screen>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: tabBarHeight + spacing.lg }]}>
        <BrandHeader />
        <AppText variant={isShortScreen ? "title" : "display"} role="heading">
          {t("create.heading")}
        </AppText>
        <ActiveDesignCard />
        <DraftCard />
        <Grid columnCount={2} gap={spacing.md}>
          {getKeys(TOOLS).map((tool) => (
            <ToolCard key={tool} tool={tool} onPress={() => openTool(tool)} />
          ))}
        </Grid>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, gap: spacing.md },
});
