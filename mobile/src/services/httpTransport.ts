import type { ApiErrorBody, MediaRef } from '@homefolk/contract';
import {
  API_PREFIX,
  interpolatePath,
  parseRouteKey,
} from '@homefolk/contract/routeKey';
import { MINUTE_MS, SECOND_MS } from '@homefolk/contract/rules/time';
import axios, { AxiosError } from 'axios';
import { ApiError, type ApiErrorCode } from './apiError';
import type { ApiTransport } from './apiTransport';

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/** An upload on a slow network has no total time limit, so only a lack of progress ends it. */
const UPLOAD_IDLE_TIMEOUT_MS = MINUTE_MS;

/** A reverse proxy responds with these statuses without the API's error body. */
const PROXY_ERROR_CODES: Record<number, ApiErrorCode> = {
  413: 'payload_too_large',
  429: 'rate_limited',
};

function throwApiError(error: unknown): never {
  if (!axios.isAxiosError<{ error?: ApiErrorBody } | null>(error)) {
    throw error;
  }
  const { code, message, response } = error;
  if (code === AxiosError.ERR_CANCELED) {
    throw error;
  }
  if (response?.data?.error?.code) {
    throw new ApiError(response.data.error);
  }
  if (response) {
    const proxyCode = PROXY_ERROR_CODES[response.status] ?? 'unavailable';
    throw new ApiError({ code: proxyCode, message });
  }
  const isTimeout = code === AxiosError.ETIMEDOUT;
  throw new ApiError({ code: isTimeout ? 'timeout' : 'network', message });
}

export function createHttpTransport(serverUrl: string): ApiTransport {
  const http = axios.create({
    baseURL: serverUrl + API_PREFIX,
    responseType: 'json',
    transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
  });
  http.interceptors.response.use(undefined, throwApiError);

  return {
    async sendRequest({ route, token, params, query, body, signal }) {
      const { method, path } = parseRouteKey(route);
      const response = await http.request<unknown>({
        method,
        url: interpolatePath(path, params),
        params: query,
        data: body,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        timeout: REQUEST_TIMEOUT_MS,
        signal,
      });
      return response.status === 204 ? undefined : response.data;
    },

    async uploadForm(uploadUrl, form, { onProgress, signal }) {
      const controller = new AbortController();
      const abortUpload = () => controller.abort();
      let idleTimer = setTimeout(abortUpload, UPLOAD_IDLE_TIMEOUT_MS);
      signal?.addEventListener('abort', abortUpload);
      if (signal?.aborted) {
        abortUpload();
      }
      try {
        const response = await http.postForm<MediaRef>(uploadUrl, form, {
          signal: controller.signal,
          onUploadProgress({ progress = 0 }) {
            clearTimeout(idleTimer);
            idleTimer = setTimeout(abortUpload, UPLOAD_IDLE_TIMEOUT_MS);
            onProgress?.(progress);
          },
        });
        return response.data;
      } catch (error) {
        if (controller.signal.aborted && !signal?.aborted) {
          throw new ApiError({
            code: 'timeout',
            message: `No upload progress for ${UPLOAD_IDLE_TIMEOUT_MS} ms`,
          });
        }
        throw error;
      } finally {
        clearTimeout(idleTimer);
        signal?.removeEventListener('abort', abortUpload);
      }
    },
  };
}
