import type { ImagePickerErrorResult, ImagePickerResult } from "expo-image-picker";
import { create } from "zustand";

export type PickerResult = ImagePickerResult | ImagePickerErrorResult;

/** Carries a picker result that outlived the app's process from the app's start to Photo Source. */
const usePendingPickerStore = create<{ result: PickerResult | null }>(() => ({ result: null }));

export function setPendingPickerResult(result: PickerResult): void {
  usePendingPickerStore.setState({ result });
}

export function takePendingPickerResult(): PickerResult | null {
  const { result } = usePendingPickerStore.getState();
  usePendingPickerStore.setState({ result: null });
  return result;
}
