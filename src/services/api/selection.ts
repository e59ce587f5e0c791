import type { AxiosInstance, AxiosResponseHeaders } from "axios";

import type { Point } from "@/types/mask";

/** An error's JSON body arrives as bytes too, and `parseApiError` needs its fields. */
function parseJsonBody(body: ArrayBuffer, headers: AxiosResponseHeaders): unknown {
  return headers.has("content-type", /json/) ? JSON.parse(new TextDecoder().decode(body)) : body;
}

/** Returns a 1-bit PNG of the surface at `pixel`. */
export async function getSelection(
  http: AxiosInstance,
  sourcePhotoId: string,
  pixel: Point,
): Promise<Uint8Array> {
  const response = await http.post<ArrayBuffer>(`/photos/${sourcePhotoId}/selection`, pixel, {
    responseType: "arraybuffer",
    transformResponse: parseJsonBody,
  });
  return new Uint8Array(response.data);
}
