/** Reanimated's `clamp` cannot be imported by the Node benchmark, and its Jest mock returns undefined. */
export function clamp(value: number, min: number, max: number): number {
  "worklet";
  return Math.min(Math.max(value, min), max);
}
