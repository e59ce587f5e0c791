import { AxiosError, isAxiosError } from "axios";

import type { ErrorCode, ErrorResponse } from "@/types/api";

export type ApiErrorCode = ErrorCode | "request_timeout" | "unreachable" | "unknown";

export interface ApiError {
  code: ApiErrorCode;
  /** Set for `rate_limited`. */
  retryAfterSeconds?: number | null;
  /** Set for `busy`: the design that is running. */
  designId?: string | null;
  /** Set for `invalid_code`, unless the code has expired. */
  attemptsRemaining?: number | null;
}

const TIMEOUT_CODES: unknown[] = [AxiosError.ECONNABORTED, AxiosError.ETIMEDOUT];

/** Classifies whatever a request threw. */
export function parseApiError(error: unknown): ApiError {
  if (!isAxiosError<Partial<ErrorResponse> | undefined>(error)) {
    return { code: "unknown" };
  }
  if (!error.response) {
    return { code: TIMEOUT_CODES.includes(error.code) ? "request_timeout" : "unreachable" };
  }
  const { status, data } = error.response;
  // A proxy in front of a stopped API answers 5xx with a body of its own.
  const fallbackCode = status >= 500 ? "service_unavailable" : "unknown";
  return {
    code: data?.code ?? fallbackCode,
    retryAfterSeconds: data?.retryAfter,
    designId: data?.designId,
    attemptsRemaining: data?.attemptsRemaining,
  };
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return parseApiError(error).code === code;
}
