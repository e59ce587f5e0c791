import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { AboutGroup } from "@/components/settings/AboutGroup";
import { AccountCard } from "@/components/settings/AccountCard";
import { AccountGroup } from "@/components/settings/AccountGroup";
import { PasskeyGroup } from "@/components/settings/PasskeyGroup";
import { SubscriptionGroup } from "@/components/settings/SubscriptionGroup";
import { VisitorCard } from "@/components/settings/VisitorCard";
import { AppText } from "@/components/ui/AppText";
import { Screen } from "@/components/ui/Screen";
import { spacing } from "@/config/theme";
import { useTabBarHeight } from "@/hooks/useTabBarHeight";
import { useSessionStore } from "@/stores/sessionStore";

export default function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const tabBarHeight = useTabBarHeight();
  const userId = useSessionStore((session) => session.userId);

  return (
    <Screen>
      <ScrollView
        // Each user starts at the top, with none of the last user's notices.
        key={userId}
        contentContainerStyle={[styles.content, { paddingBottom: tabBarHeight + spacing.lg }]}
      >
        <AppText variant="display" role="heading">
          {t("common.tabs.settings")}
        </AppText>
        {userId === null ? (
          <VisitorCard />
        ) : (
          <>
            <AccountCard />
            <SubscriptionGroup />
            <PasskeyGroup />
            <AccountGroup />
          </>
        )}
        <AboutGroup />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
