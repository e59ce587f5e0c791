import type {
  AccountResponse,
  DesignResponse,
  SourcePhotoResponse,
  SubscriptionResponse,
  TokensResponse,
} from "@/types/api";

export const USER_ID = "user-1";

export function createTokens({ userId = USER_ID, lifetimeSeconds = 900 } = {}): TokensResponse {
  const claims = { sub: userId, exp: Math.floor(Date.now() / 1000) + lifetimeSeconds };
  return { accessToken: `header.${btoa(JSON.stringify(claims))}.signature`, refreshToken: "refresh-token" };
}

export function createSubscription(overrides: Partial<SubscriptionResponse> = {}): SubscriptionResponse {
  return {
    plan: "yearly",
    status: "active",
    currentPeriodEnd: "2099-03-01T12:00:00Z",
    trialEnd: null,
    willRenew: true,
    isEntitled: true,
    ...overrides,
  };
}

export function createAccount(subscription: SubscriptionResponse | null): AccountResponse {
  return { id: USER_ID, email: "user@example.com", createdAt: "2027-01-01T12:00:00Z", subscription };
}

export function createSourcePhoto(overrides: Partial<SourcePhotoResponse> = {}): SourcePhotoResponse {
  return {
    id: "photo-1",
    storageKey: "photos/photo-1.jpg",
    thumbnailKey: "thumbnails/photo-1.jpg",
    width: 1280,
    height: 960,
    origin: "library",
    createdAt: "2027-01-02T12:00:00Z",
    ...overrides,
  };
}

export function createDesign(overrides: Partial<DesignResponse> = {}): DesignResponse {
  const id = overrides.id ?? "design-1";
  return {
    id,
    tool: "interior",
    status: "succeeded",
    options: { roomType: "bedroom", style: "japandi", palette: "sage" },
    sourcePhotoId: "photo-1",
    sourcePhotoKey: "photos/photo-1.jpg",
    originalPhotoKey: "photos/photo-1.jpg",
    parentDesignId: null,
    maskId: null,
    maskKey: null,
    resultKey: `results/${id}.jpg`,
    thumbnailKey: `thumbnails/${id}.jpg`,
    errorCode: null,
    width: 1280,
    height: 960,
    createdAt: "2027-01-02T12:00:00Z",
    deadlineAt: "2027-01-02T12:02:00Z",
    finishedAt: "2027-01-02T12:00:20Z",
    ...overrides,
  };
}
