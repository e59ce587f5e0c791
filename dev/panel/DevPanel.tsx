import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import { PressableScale } from "@/components/ui/PressableScale";
import { Sheet } from "@/components/ui/Sheet";
import { colors, radii, sizes, spacing } from "@/config/theme";
import { useServices } from "@/hooks/useServices";
import { getErrorMessage } from "@/services/api/errorMessage";
import { getKeys } from "@/utils/getKeys";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { initialWindowMetrics, SafeAreaInsetsContext } from "react-native-safe-area-context";

import { FAKE_BILLING_MODES, setFakeBillingMode, useFakeBillingStore } from "../billing/fakeBillingStore";

import { ChipGroup } from "./ChipGroup";
import { type ModelBehavior, setModelBehavior, signInTestUser, type TestUser } from "./devApi";

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

const PRO_USER: TestUser = { email: "pro@example.com", subscriptionStatus: "active" };
const FREE_USER: TestUser = { email: "free@example.com", subscriptionStatus: null };

const MODEL_BEHAVIORS = {
  normal: { delaySeconds: 3, errorCode: null },
  slow: { delaySeconds: 45, errorCode: null },
  model_error: { delaySeconds: 3, errorCode: "model_error" },
  timeout: { delaySeconds: 3, errorCode: "timeout" },
  content_refused: { delaySeconds: 3, errorCode: "content_refused" },
  storage_error: { delaySeconds: 3, errorCode: "storage_error" },
} satisfies Record<string, ModelBehavior>;

/** A tab at the screen's edge that opens the test logins and the stand-ins' settings. */
export function DevPanel(): ReactNode {
  const services = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const [modelMode, setModelMode] = useState<keyof typeof MODEL_BEHAVIORS>("normal");
  const billingMode = useFakeBillingStore((billing) => billing.mode);

  const signIn = useMutation({
    mutationFn: (user: TestUser) => signInTestUser(services, user),
    onSuccess: () => setIsOpen(false),
  });
  const changeModel = useMutation({
    mutationFn: (mode: typeof modelMode) => setModelBehavior(services, MODEL_BEHAVIORS[mode]),
    onSuccess: (_result, mode) => setModelMode(mode),
  });
  const error = signIn.error ?? changeModel.error;

  return (
    // A SafeAreaProvider over the app would take every touch on Android, where it ignores pointerEvents.
    <SafeAreaInsetsContext value={initialWindowMetrics?.insets ?? NO_INSETS}>
      <PressableScale
        aria-label="Open the dev panel"
        hitSlop={spacing.md}
        style={styles.tab}
        onPress={() => setIsOpen(true)}
      >
        <Icon name="flask" size="sm" color="onPhoto" />
      </PressableScale>
      <Sheet isOpen={isOpen} title="Dev panel" onClose={() => setIsOpen(false)}>
        {error && <Notice tone="error" message={getErrorMessage(error)} />}
        <AppText variant="bodyStrong">Test users</AppText>
        <Button
          label="Sign in as PRO"
          isCompact
          isLoading={signIn.isPending}
          onPress={() => signIn.mutate(PRO_USER)}
        />
        <Button
          label="Sign in as free"
          variant="outlined"
          isCompact
          onPress={() => signIn.mutate(FREE_USER)}
        />
        <ChipGroup
          title="Fake billing"
          names={FAKE_BILLING_MODES}
          selectedName={billingMode}
          onSelect={setFakeBillingMode}
        />
        <ChipGroup
          title="Tint model"
          names={getKeys(MODEL_BEHAVIORS)}
          selectedName={modelMode}
          onSelect={changeModel.mutate}
        />
      </Sheet>
    </SafeAreaInsetsContext>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: "absolute",
    right: 0,
    top: "42%",
    width: spacing.gutter,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderTopLeftRadius: radii.inset,
    borderBottomLeftRadius: radii.inset,
    backgroundColor: colors.photoControl,
  },
});
