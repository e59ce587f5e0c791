import { setDraftOptions, setDraftPhoto } from "@/stores/draftStore";
import type { DraftPhoto } from "@/types/draft";
import { createDesign, createSourcePhoto } from "@test/factories";
import { createTestServices } from "@test/testServices";

import { createDesignFromDraft, resolveSourcePhotoId } from "./draftUpload";

function createContext() {
  const { services, api } = createTestServices();
  let uploadCount = 0;
  api.onPost("/photos").reply(() => [201, createSourcePhoto({ id: `photo-${++uploadCount}` })]);

  async function createPhoto(fileName: string, bytes: number[]): Promise<DraftPhoto> {
    await services.files.writeFile(fileName, new Uint8Array(bytes), "image/jpeg");
    return { kind: "file", origin: "library", fileName, width: 800, height: 600 };
  }

  return { services, api, createPhoto };
}

test("concurrent callers share one upload", async () => {
  const { services, createPhoto } = createContext();
  const photo = await createPhoto("a.jpg", [1]);

  const ids = await Promise.all([
    resolveSourcePhotoId(services, photo),
    resolveSourcePhotoId(services, photo),
  ]);

  expect(ids).toEqual(["photo-1", "photo-1"]);
});

test("the same photo picked again is not uploaded again", async () => {
  const { services, createPhoto } = createContext();
  await resolveSourcePhotoId(services, await createPhoto("a.jpg", [1]));

  expect(await resolveSourcePhotoId(services, await createPhoto("b.jpg", [1]))).toBe("photo-1");
});

test("a different photo gets its own upload", async () => {
  const { services, createPhoto } = createContext();
  await resolveSourcePhotoId(services, await createPhoto("a.jpg", [1]));

  expect(await resolveSourcePhotoId(services, await createPhoto("b.jpg", [2]))).toBe("photo-2");
});

describe("an upload in progress", () => {
  async function uploadWhile(changeDraft: (otherPhoto: DraftPhoto) => void) {
    const { services, api, createPhoto } = createContext();
    const [photo, otherPhoto] = [await createPhoto("a.jpg", [1]), await createPhoto("b.jpg", [2])];
    setDraftPhoto(photo);
    api.onPost("/photos").reply(() => {
      changeDraft(otherPhoto);
      return [201, createSourcePhoto({ id: "photo-1" })];
    });
    return resolveSourcePhotoId(services, photo);
  }

  test("is aborted when the draft gets another photo", async () => {
    await expect(uploadWhile(setDraftPhoto)).rejects.toMatchObject({ code: "ERR_CANCELED" });
  });

  test("continues when the draft's options change", async () => {
    expect(await uploadWhile(() => setDraftOptions({ style: "zen" }))).toBe("photo-1");
  });
});

test("a photo that the server purged is uploaded again", async () => {
  const { services, api, createPhoto } = createContext();
  api.onPost("/designs").reply(({ data }) => {
    const { sourcePhotoId } = JSON.parse(data);
    return sourcePhotoId === "photo-1"
      ? [404, { code: "not_found" }]
      : [201, createDesign({ sourcePhotoId })];
  });
  const draft = { photo: await createPhoto("a.jpg", [1]), mask: null };

  const design = await createDesignFromDraft(services, draft, { tool: "garden", options: { style: "zen" } });

  expect(design.sourcePhotoId).toBe("photo-2");
});

describe("a new design's source photo", () => {
  async function listDownloads({ services, api }: ReturnType<typeof createContext>, photo: DraftPhoto) {
    api.onPost("/photos/from-design").reply(201, createSourcePhoto());
    api.onPost("/designs").reply(201, createDesign());
    const downloadFile = jest.spyOn(services.files, "downloadFile");
    const design = await createDesignFromDraft(
      services,
      { photo, mask: null },
      { tool: "garden", options: { style: "zen" } },
    );
    await services.pictures.loadFile(design.sourcePhotoKey);
    return downloadFile.mock.calls;
  }

  test("is not downloaded after it was uploaded", async () => {
    const context = createContext();

    expect(await listDownloads(context, await context.createPhoto("a.jpg", [1]))).toEqual([]);
  });

  test("is not downloaded when it is a cached result", async () => {
    const context = createContext();
    await context.services.pictures.loadFile("earlier.png");
    const photo = {
      kind: "design",
      designId: "design-0",
      storageKey: "earlier.png",
      width: 800,
      height: 600,
    } as const;

    expect(await listDownloads(context, photo)).toEqual([]);
  });
});
