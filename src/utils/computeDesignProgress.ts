import type { DesignResponse } from "@/types/api";

const QUEUED_PROGRESS = 0.04;
const MAX_PROGRESS = 0.95;
const PAINT_TIME_CONSTANT_MS = 1_000;
const MODEL_TIME_CONSTANT_MS = 15_000;

/** The model reports no progress, so this is a fraction that slows down with time and never reaches 1. */
export function computeDesignProgress({ status, tool }: DesignResponse, elapsedMs: number): number {
  if (status === "queued") return QUEUED_PROGRESS;
  const timeConstantMs = tool === "paint" ? PAINT_TIME_CONSTANT_MS : MODEL_TIME_CONSTANT_MS;
  const fraction = 1 - Math.exp(-Math.max(0, elapsedMs) / timeConstantMs);
  return QUEUED_PROGRESS + (MAX_PROGRESS - QUEUED_PROGRESS) * fraction;
}
