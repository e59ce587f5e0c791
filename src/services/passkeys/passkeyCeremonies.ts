import { isAxiosError } from "axios";
import Constants from "expo-constants";
import { t } from "i18next";

import { hasErrorCode } from "../api/apiError";
import { getErrorMessage } from "../api/errorMessage";
import {
  getPasskeyCreationOptions,
  getPasskeyRequestOptions,
  registerPasskey,
  verifyPasskey,
} from "../api/passkeys";
import type { AppServices } from "../appServices";
import { startSession } from "../session/session";

const MAX_NAME_LENGTH = 100;

/** Resolves to false if the user cancels. */
export async function addPasskey({ http, passkeys }: AppServices): Promise<boolean> {
  const credential = await passkeys.createCredential(await getPasskeyCreationOptions(http));
  if (!credential) return false;
  await registerPasskey(http, credential, Constants.deviceName?.slice(0, MAX_NAME_LENGTH));
  return true;
}

/** Resolves to false if the user cancels. */
export async function signInWithPasskey(services: AppServices): Promise<boolean> {
  const credential = await services.passkeys.getCredential(await getPasskeyRequestOptions(services.http));
  if (!credential) return false;
  await startSession(services, await verifyPasskey(services.http, credential));
  return true;
}

export function getPasskeyErrorMessage(error: unknown, ceremony: "add" | "signIn"): string {
  const isRequestError = isAxiosError(error) && !hasErrorCode(error, "invalid_request");
  return isRequestError ? getErrorMessage(error) : t(`passkeys.failures.${ceremony}`);
}
