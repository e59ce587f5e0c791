import { randomUUID } from "node:crypto";

import type { APIRequestContext, APIResponse } from "@playwright/test";

import type {
  DesignResponse,
  DesignErrorCode,
  DesignOptions,
  ExampleKey,
  SubscriptionStatus,
  TokensResponse,
} from "@/types/api";

import { API_URL } from "./environment";

const INTERIOR_OPTIONS: DesignOptions = { roomType: "bedroom", style: "japandi", palette: "sage" };
// Longer than a test's timeout.
const HOLD_DELAY_SECONDS = 100;

/** One new user's view of the dev API, as from a second device. */
export class DevApi {
  readonly email = `${randomUUID().slice(0, 8)}@example.com`;
  private accessToken = "";

  constructor(private readonly request: APIRequestContext) {}

  send(method: string, path: string, data?: object): Promise<APIResponse> {
    const headers = { Authorization: `Bearer ${this.accessToken}` };
    return this.request.fetch(API_URL + path, { method, data, headers });
  }

  async sendJson<Result>(method: string, path: string, data?: object): Promise<Result> {
    const response = await this.send(method, path, data);
    if (!response.ok()) {
      throw new Error(`${method} ${path} returned ${response.status()}: ${await response.text()}`);
    }
    return response.json();
  }

  /** Creates the user if needed and sets the subscription's status. */
  async logIn(subscriptionStatus: SubscriptionStatus | null): Promise<TokensResponse> {
    const tokens = await this.sendJson<TokensResponse>("POST", "/dev/login", {
      email: this.email,
      subscriptionStatus,
    });
    this.accessToken = tokens.accessToken;
    return tokens;
  }

  async getSignInCode(): Promise<string> {
    return (await this.sendJson<{ code: string }>("GET", `/dev/code?email=${this.email}`)).code;
  }

  async setModel(delaySeconds: number, errorCode: DesignErrorCode | null = null): Promise<void> {
    await this.request.put(`${API_URL}/dev/model`, {
      data: { delaySeconds, errorCode },
      failOnStatusCode: true,
    });
  }

  /** Keeps designs running until `releaseModel`, or until the next test starts. */
  holdModel(): Promise<void> {
    return this.setModel(HOLD_DELAY_SECONDS);
  }

  releaseModel(): Promise<void> {
    return this.setModel(0);
  }

  async startDesign(
    options = INTERIOR_OPTIONS,
    exampleKey: ExampleKey = "interior-1",
  ): Promise<DesignResponse> {
    const photo = await this.sendJson<{ id: string }>("POST", "/photos/from-example", { exampleKey });
    const tool = exampleKey.split("-")[0];
    return this.sendJson("POST", "/designs", { tool, sourcePhotoId: photo.id, options });
  }

  async generateDesign(options?: DesignOptions, exampleKey?: ExampleKey): Promise<DesignResponse> {
    return this.waitForDesign(await this.startDesign(options, exampleKey));
  }

  async waitForDesign(startedDesign: DesignResponse): Promise<DesignResponse> {
    let design = startedDesign;
    while (design.status === "queued" || design.status === "running") {
      await new Promise((resolve) => setTimeout(resolve, 100));
      design = await this.sendJson("GET", `/designs/${design.id}`);
    }
    return design;
  }

  async uploadMask(sourcePhotoId: string, buffer: Buffer): Promise<{ id: string }> {
    const response = await this.request.post(`${API_URL}/masks`, {
      headers: { Authorization: `Bearer ${this.accessToken}` },
      multipart: { sourcePhotoId, file: { name: "mask.png", mimeType: "image/png", buffer } },
      failOnStatusCode: true,
    });
    return response.json();
  }

  async downloadFile(storageKey: string | null): Promise<Buffer> {
    return (await this.send("GET", `/files/${storageKey}`)).body();
  }

  async listDesigns(): Promise<DesignResponse[]> {
    return (await this.sendJson<{ items: DesignResponse[] }>("GET", "/designs")).items;
  }
}
