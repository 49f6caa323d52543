import type {
  MediaRef,
  RouteInput,
  RouteKey,
  RouteResponse,
} from '@homefolk/contract';
import type { FileStore, LocalMedia } from '../device';
import { ApiError, isApiError } from './apiError';
import type { ApiTransport, UploadOptions } from './apiTransport';

type OptionalPart<Input> = {
  [Part in keyof Input]: object extends Input[Part] ? Part : never;
}[keyof Input];

/** A route's `params`, `query` and `body`. A part without a required field may be omitted. */
export type ApiInput<Key extends RouteKey> = Partial<RouteInput<Key>> &
  Omit<RouteInput<Key>, OptionalPart<RouteInput<Key>>>;

type RequestOptions<Key extends RouteKey> = ApiInput<Key> & {
  signal?: AbortSignal;
};

type RequestArguments<Key extends RouteKey> =
  [options: RequestOptions<Key>] | (object extends ApiInput<Key> ? [] : never);

/** Both methods reject with an ApiError when the server refuses or cannot be reached. */
export interface ApiClient {
  request<Key extends RouteKey>(
    route: Key,
    ...args: RequestArguments<Key>
  ): Promise<RouteResponse<Key>>;
  uploadMedia(media: LocalMedia, options?: UploadOptions): Promise<MediaRef>;
}

interface ApiClientOptions {
  transport: ApiTransport;
  files: FileStore;
  getToken(): string | null;
  /** Called when the server rejects the session or reports a restricted account. */
  onSessionError(error: ApiError): Promise<void>;
}

export function createApiClient({
  transport,
  files,
  getToken,
  onSessionError,
}: ApiClientOptions): ApiClient {
  async function request<Key extends RouteKey>(route: Key, options?: object) {
    const token = getToken();
    let response: unknown;
    try {
      response = await transport.sendRequest({ ...options, route, token });
    } catch (error) {
      if (
        token === getToken() &&
        isApiError(error, 'unauthorized', 'account_suspended', 'account_banned')
      ) {
        await onSessionError(error);
      }
      throw error;
    }
    // A late response for one member must not reach the next member's cache.
    if (token !== null && getToken() !== null && token !== getToken()) {
      throw new ApiError({
        code: 'unauthorized',
        message: `The session changed during ${route}`,
      });
    }
    return response as RouteResponse<Key>;
  }

  return {
    request,
    async uploadMedia(media, options = {}) {
      const form = await files.createUploadBody(media);
      const { uploadUrl } = await request('POST /media/uploads', {
        body: { kind: media.kind },
        signal: options.signal,
      });
      return transport.uploadForm(uploadUrl, form, options);
    },
  };
}
