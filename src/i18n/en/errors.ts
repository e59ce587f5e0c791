import type { ApiErrorCode } from "@/services/api/apiError";

export const errors: Record<ApiErrorCode, string> = {
  unauthorized: "Your session has ended. Sign in again.",
  invalid_code: "That code is wrong or has expired.",
  invalid_passkey: "That passkey didn't work. Sign in with your e-mail instead.",
  subscription_required: "Generating designs needs PRO.",
  not_found: "This is no longer available.",
  busy: "Another design is still being made. Please wait for it to finish.",
  subscription_in_use: "This subscription belongs to another Remaison account.",
  purchase_pending: "Your payment is still being processed. PRO starts as soon as it goes through.",
  invalid_purchase: "The store couldn't confirm this purchase.",
  file_too_large: "This photo is too large. Choose a smaller one.",
  unsupported_image: "We couldn't read this photo. Choose another one.",
  invalid_request: "Something in your choices wasn't accepted. Check them and try again.",
  photo_too_small: "Photo too small. Choose one that is at least 512 pixels on each side.",
  invalid_mask: "The marked area doesn't fit this photo. Mark it again.",
  rate_limited: "Please wait {{minutes}} min, then try again.",
  storage_error: "We couldn't store your picture. Try again.",
  service_unavailable: "Remaison is unavailable right now. Try again in a moment.",
  request_timeout: "Remaison took too long to answer. Try again.",
  unreachable: "Can't reach Remaison. Check your connection and try again.",
  unknown: "Something went wrong. Try again.",
};
