import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActionRow } from "@/components/ui/ActionRow";
import { Notice } from "@/components/ui/Notice";
import { RowGroup } from "@/components/ui/RowGroup";
import { useAddPasskey, usePasskeys, useRemovePasskey } from "@/hooks/usePasskeys";
import { useServices } from "@/hooks/useServices";
import { getPasskeyErrorMessage } from "@/services/passkeys/passkeyCeremonies";
import { formatLongDate } from "@/utils/formatLongDate";

import { ConfirmedRow } from "./ConfirmedRow";

export function PasskeyGroup(): ReactNode {
  const { t } = useTranslation();
  const { isSupported } = useServices().passkeys;
  const { data: passkeys = [], isLoadingError, refetch } = usePasskeys();
  const addition = useAddPasskey();
  const removePasskey = useRemovePasskey();

  if (!isSupported && passkeys.length === 0) return null;

  return (
    <>
      <RowGroup title={t("settings.groups.passkeys")}>
        {passkeys.map(({ id, name, createdAt, lastUsedAt }) => (
          <ConfirmedRow
            key={id}
            icon="finger-print"
            label={name || t("passkeys.unnamed")}
            detail={t(lastUsedAt ? "passkeys.lastUsed" : "passkeys.created", {
              date: formatLongDate(lastUsedAt ?? createdAt),
            })}
            trailingIcon="trash-outline"
            accessibilityHint={t("passkeys.removeHint")}
            confirmation={t("passkeys.remove", { returnObjects: true })}
            onConfirm={() => removePasskey(id)}
          />
        ))}
        {isLoadingError && (
          <ActionRow icon="refresh-outline" label={t("passkeys.reload")} onPress={refetch} />
        )}
        {isSupported && (
          <ActionRow
            icon="add-circle-outline"
            label={t("passkeys.add")}
            isLoading={addition.isPending}
            onPress={addition.run}
          />
        )}
      </RowGroup>
      {addition.error && <Notice tone="error" message={getPasskeyErrorMessage(addition.error, "add")} />}
    </>
  );
}
