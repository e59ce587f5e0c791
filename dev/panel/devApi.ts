import type { AppServices } from "@/services/appServices";
import { startSession } from "@/services/session/session";
import type { DesignErrorCode, SubscriptionStatus, TokensResponse } from "@/types/api";

export interface TestUser {
  email: string;
  subscriptionStatus: SubscriptionStatus | null;
}

export interface ModelBehavior {
  delaySeconds: number;
  errorCode: DesignErrorCode | null;
}

export async function signInTestUser(services: AppServices, user: TestUser): Promise<void> {
  const { data: tokens } = await services.http.post<TokensResponse>("/dev/login", user, {
    isAnonymous: true,
  });
  await startSession(services, tokens);
}

export async function setModelBehavior({ http }: AppServices, behavior: ModelBehavior): Promise<void> {
  await http.put("/dev/model", behavior, { isAnonymous: true });
}
