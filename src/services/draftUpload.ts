import { CanceledError } from "axios";
import { CryptoDigestAlgorithm, digest } from "expo-crypto";

import { useDraftStore } from "@/stores/draftStore";
import { setUploadProgress } from "@/stores/uploadStore";
import type { DesignRequest, DesignResponse, SourcePhotoResponse } from "@/types/api";
import type { DraftMask, DraftPhoto, PhotoFile } from "@/types/draft";

import { hasErrorCode } from "./api/apiError";
import { createDesign } from "./api/designs";
import { uploadMask } from "./api/masks";
import { createPhotoFromDesign, createPhotoFromExample, uploadPhoto } from "./api/photos";
import type { AppServices } from "./appServices";

const UPLOADS_QUERY_KEY = "uploads";

/** Shares one request between all callers with the same `key`, and remembers the id that it created. */
function createOnce(
  { queryClient }: AppServices,
  key: unknown[],
  createResource: () => Promise<{ id: string }>,
): Promise<string> {
  return queryClient.fetchQuery({
    queryKey: [UPLOADS_QUERY_KEY, ...key],
    queryFn: async () => (await createResource()).id,
    staleTime: Infinity,
    gcTime: Infinity,
    networkMode: "always",
    retry: false,
  });
}

/** Identifies a file by its content, so that a photo picked twice is uploaded once. */
async function hashFile({ files }: AppServices, fileName: string): Promise<string> {
  const content = new Uint8Array(await files.readFile(fileName));
  return new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, content)).join();
}

/** Aborts when the draft drops the photo, so that it does not take bandwidth from the next one. */
async function uploadPhotoFile(
  { http, files }: AppServices,
  { fileName, origin }: PhotoFile,
): Promise<SourcePhotoResponse> {
  const controller = new AbortController();
  const unsubscribe = useDraftStore.subscribe(({ photo }) => {
    if (photo?.kind !== "file" || photo.fileName !== fileName) controller.abort();
  });
  setUploadProgress(fileName, 0);
  try {
    const file = await files.createFormPart(fileName, "image/jpeg");
    return await uploadPhoto(
      http,
      { file, origin },
      {
        signal: controller.signal,
        onProgress: (fraction) => setUploadProgress(fileName, fraction),
      },
    );
  } finally {
    unsubscribe();
    setUploadProgress(fileName, undefined);
  }
}

/** Returns the server's id for `photo`. A photo file is uploaded first, so the caller needs the user's consent. */
export async function resolveSourcePhotoId(services: AppServices, photo: DraftPhoto): Promise<string> {
  switch (photo.kind) {
    case "stored":
      return photo.sourcePhotoId;
    case "example":
      return createOnce(services, [photo.exampleKey], () =>
        createPhotoFromExample(services.http, photo.exampleKey),
      );
    case "design":
      return createOnce(services, [photo.designId], () =>
        createPhotoFromDesign(services.http, photo.designId),
      );
    case "file":
      return createOnce(services, [await hashFile(services, photo.fileName)], () =>
        uploadPhotoFile(services, photo),
      );
  }
}

async function resolveMaskId(services: AppServices, mask: DraftMask, sourcePhotoId: string): Promise<string> {
  if (mask.kind === "stored") return mask.maskId;
  return createOnce(services, [sourcePhotoId, await hashFile(services, mask.fileName)], async () => {
    const file = await services.files.createFormPart(mask.fileName, "image/png");
    return uploadMask(services.http, { file, sourcePhotoId });
  });
}

/** Calls `sendRequest` with the id of `photo`, and uploads again if the server has since purged an upload. */
export async function withSourcePhotoId<Result>(
  services: AppServices,
  photo: DraftPhoto,
  sendRequest: (sourcePhotoId: string) => Promise<Result>,
): Promise<Result> {
  try {
    return await sendRequest(await resolveSourcePhotoId(services, photo));
  } catch (error) {
    if (!hasErrorCode(error, "not_found")) throw error;
    services.queryClient.removeQueries({ queryKey: [UPLOADS_QUERY_KEY] });
    return sendRequest(await resolveSourcePhotoId(services, photo));
  }
}

/** Spares Generating and Result the download of a photo that came from this phone. */
function seedSourcePhoto({ files, pictures }: AppServices, photo: DraftPhoto, storageKey: string): void {
  if (photo.kind === "file") {
    pictures.seedFile(storageKey, () => files.readFile(photo.fileName));
  } else if (photo.kind === "design") {
    pictures.seedFile(storageKey, async () =>
      files.readFile((await pictures.loadFile(photo.storageKey)).fileName),
    );
  }
}

/** Creates no design if `signal` aborts before the uploads have finished. */
export function createDesignFromDraft(
  services: AppServices,
  { photo, mask }: { photo: DraftPhoto; mask: DraftMask | null },
  request: Omit<DesignRequest, "sourcePhotoId" | "maskId">,
  signal?: AbortSignal,
): Promise<DesignResponse> {
  return withSourcePhotoId(services, photo, async (sourcePhotoId) => {
    const maskId = mask && (await resolveMaskId(services, mask, sourcePhotoId));
    if (signal?.aborted) throw new CanceledError(`design request for photo ${sourcePhotoId} was aborted`);
    const design = await createDesign(services.http, { ...request, sourcePhotoId, maskId });
    seedSourcePhoto(services, photo, design.sourcePhotoKey);
    return design;
  });
}
