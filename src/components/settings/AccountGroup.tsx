import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { RowGroup } from "@/components/ui/RowGroup";
import { useAccountActions } from "@/hooks/useAccountActions";
import { useExternalLinks } from "@/hooks/useExternalLinks";

import { ConfirmedRow } from "./ConfirmedRow";

export function AccountGroup(): ReactNode {
  const { t } = useTranslation();
  const { openManagement } = useExternalLinks();
  const actions = useAccountActions();

  return (
    <RowGroup title={t("settings.groups.account")}>
      <ConfirmedRow
        icon="log-out-outline"
        label={t("settings.signOut.label")}
        confirmation={t("settings.signOut.confirmation", { returnObjects: true })}
        onConfirm={actions.signOut}
      />
      <ConfirmedRow
        icon="trash-outline"
        label={t("settings.deleteDesigns.label")}
        isDestructive
        confirmation={t("settings.deleteDesigns.confirmation", { returnObjects: true })}
        onConfirm={actions.deleteAllDesigns}
      />
      <ConfirmedRow
        icon="person-remove-outline"
        label={t("settings.deleteAccount.label")}
        isDestructive
        confirmation={t("settings.deleteAccount.confirmation", { returnObjects: true })}
        onConfirm={actions.deleteAccount}
      >
        <Notice
          tone="warning"
          icon="card-outline"
          {...t("settings.deleteAccount.billingWarning", { returnObjects: true })}
        />
        <Button label={t("settings.manageSubscription")} variant="outlined" onPress={openManagement} />
      </ConfirmedRow>
    </RowGroup>
  );
}
