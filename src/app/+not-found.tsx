import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { dismissToTab } from "@/utils/navigation";

export default function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="compass-outline"
        title={t("common.notFound.title")}
        message={t("common.notFound.message")}
        action={{ label: t("common.notFound.action"), onPress: () => dismissToTab("/") }}
      />
    </Screen>
  );
}
