import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import type { SurfaceSelection } from "@/hooks/useSurfaceSelection";

/** Says why Select is unavailable, or why the last tap marked nothing. */
export function SelectionNotice({ selection }: { selection: SurfaceSelection }): ReactNode {
  const { t } = useTranslation();
  const { unavailableReason, failureMessage } = selection;
  const message = unavailableReason ? t(`mask.selectionProblems.${unavailableReason}`) : failureMessage;
  if (!message) return null;

  const signIn = { label: t("common.signIn"), onPress: () => router.navigate("/sign-in") };
  return (
    <Notice
      tone="warning"
      icon="color-wand-outline"
      message={message}
      action={unavailableReason === "signedOut" ? signIn : undefined}
    />
  );
}
