import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";

import { TabBar } from "@/components/layout/TabBar";
import { colors } from "@/config/theme";
import { useDraftLifecycle } from "@/hooks/useDraftLifecycle";

export default function TabsLayout(): ReactNode {
  useDraftLifecycle();

  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="recents" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
