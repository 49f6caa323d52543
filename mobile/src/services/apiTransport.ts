import type { MediaRef, RouteKey } from '@homefolk/contract';

export interface RouteRequest {
  route: RouteKey;
  token: string | null;
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  signal?: AbortSignal;
}

export interface UploadOptions {
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Carries requests to the server. Both methods reject with an ApiError unless they are aborted. */
export interface ApiTransport {
  sendRequest(request: RouteRequest): Promise<unknown>;
  uploadForm(
    uploadUrl: string,
    form: FormData,
    options: UploadOptions,
  ): Promise<MediaRef>;
}
