import type MockAdapter from "axios-mock-adapter";

import type { DesignResponse } from "@/types/api";
import { isInProgress } from "@/utils/designStatus";

import { createDesign } from "./factories";

const DESIGN_PATH = /^\/designs\/design-[^/]+$/;

/** Returns a design that is older the higher its `index` is. */
export function createDatedDesign(index: number, overrides: Partial<DesignResponse> = {}) {
  const createdAt = new Date(Date.UTC(2025, 5, 15, 12) - index * 60_000).toISOString();
  return createDesign({ id: `design-${index}`, createdAt, ...overrides });
}

export function createRunningDesign(overrides: Partial<DesignResponse> = {}) {
  return createDesign({
    status: "running",
    resultKey: null,
    thumbnailKey: null,
    finishedAt: null,
    ...overrides,
  });
}

/** Answers the routes that read and delete designs from the returned `designs`, which a test may change. */
export function serveDesigns(api: MockAdapter, initialDesigns: DesignResponse[]) {
  const server = { designs: initialDesigns };
  const findDesign = (url = "") => server.designs.find(({ id }) => url.endsWith(`/${id}`));

  api.onGet("/designs/active").reply(() => [200, { design: server.designs.find(isInProgress) ?? null }]);
  api.onGet("/designs").reply(({ params: { cursor, limit, sourcePhotoId } }) => {
    const matches = server.designs
      .filter((design) => design.status === "succeeded" && (!cursor || design.createdAt < cursor))
      .filter((design) => !sourcePhotoId || design.sourcePhotoId === sourcePhotoId)
      .sort((first, second) => second.createdAt.localeCompare(first.createdAt));
    const items = matches.slice(0, limit);
    return [200, { items, nextCursor: matches.length > limit ? items.at(-1)!.createdAt : null }];
  });
  api.onGet(DESIGN_PATH).reply(({ url }) => {
    const design = findDesign(url);
    return design ? [200, design] : [404, { code: "not_found" }];
  });
  api.onDelete(DESIGN_PATH).reply(({ url }) => {
    const design = findDesign(url);
    server.designs = server.designs.filter((candidate) => candidate !== design);
    return design ? [204] : [404, { code: "not_found" }];
  });
  return server;
}
