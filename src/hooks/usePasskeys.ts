import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { deletePasskey, listPasskeys } from "@/services/api/passkeys";
import { addPasskey } from "@/services/passkeys/passkeyCeremonies";
import { useSessionStore } from "@/stores/sessionStore";
import { showToast } from "@/stores/toastStore";
import type { PasskeyResponse } from "@/types/api";

import { type ExclusiveMutation, useExclusiveMutation } from "./useExclusiveMutation";
import { useServices } from "./useServices";

const PASSKEYS_QUERY_KEY = ["passkeys"];

export function usePasskeys(): UseQueryResult<PasskeyResponse[]> {
  const { http } = useServices();
  const userId = useSessionStore((session) => session.userId);
  return useQuery({ queryKey: [...PASSKEYS_QUERY_KEY, userId], queryFn: () => listPasskeys(http) });
}

export function useAddPasskey(onAdded?: () => Promise<void>): ExclusiveMutation {
  const { t } = useTranslation();
  const services = useServices();
  return useExclusiveMutation(async () => {
    if (!(await addPasskey(services))) return;
    showToast({ tone: "success", message: t("passkeys.added") });
    await services.queryClient.invalidateQueries({ queryKey: PASSKEYS_QUERY_KEY });
    await onAdded?.();
  });
}

export function useRemovePasskey(): (passkeyId: string) => Promise<void> {
  const { http, queryClient } = useServices();
  return async (passkeyId) => {
    await deletePasskey(http, passkeyId);
    await queryClient.invalidateQueries({ queryKey: PASSKEYS_QUERY_KEY });
  };
}
