import * as ImagePicker from "expo-image-picker";

import { persistDraft } from "@/stores/draftStore";
import type { PickerResult } from "@/stores/pendingPickerStore";

import type { FileStore } from "../files/fileStore";

import { type PhotoResult, preparePhoto } from "./preparePhoto";

/** Resolves to null if the user closed the picker without a photo. */
export async function preparePickerResult(
  files: FileStore,
  result: PickerResult,
): Promise<PhotoResult | null> {
  if ("code" in result) return { problem: "unreadable" };
  const asset = result.assets?.[0];
  return asset ? preparePhoto(files, asset, "library") : null;
}

/** Asks the system for permission on every call, because the answer can change in Settings. */
export async function pickLibraryPhoto(files: FileStore): Promise<PhotoResult | null> {
  const { granted, accessPrivileges } = await ImagePicker.requestMediaLibraryPermissionsAsync();
  if (!granted && accessPrivileges !== "limited") return { problem: "libraryDenied" };
  await persistDraft();
  return preparePickerResult(files, await ImagePicker.launchImageLibraryAsync({ mediaTypes: "images" }));
}
