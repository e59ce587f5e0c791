import type { ExampleKey } from "@/types/api";

export interface Size {
  width: number;
  height: number;
}

/** The photo that the user is about to redesign, by where its pixels are. */
export type DraftPhoto = Size &
  (
    | { kind: "example"; exampleKey: ExampleKey }
    | { kind: "file"; origin: "library" | "camera"; fileName: string }
    | { kind: "stored"; sourcePhotoId: string; storageKey: string }
    | { kind: "design"; designId: string; storageKey: string }
  );

export type PhotoFile = Extract<DraftPhoto, { kind: "file" }>;

/** The marked area: a PNG in the file store, or the mask of an earlier design. */
export type DraftMask =
  { kind: "file"; fileName: string } | { kind: "stored"; maskId: string; storageKey: string };
