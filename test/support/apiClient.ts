import type {
  ApiErrorBody,
  MediaRef,
  RouteInput,
  RouteKey,
  RouteResponse,
} from '@homefolk/contract';
import {
  API_PREFIX,
  interpolatePath,
  parseRouteKey,
} from '@homefolk/contract/routeKey';
import type { MediaKind } from '@homefolk/contract/rules/media';

interface RawInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

/** Returns the JSON body, or throws an error that has the HTTP `status` and the API error's fields. */
export async function readResponse<Body>(response: Response): Promise<Body> {
  const text = await response.text();
  if (!response.ok) {
    const { error } = JSON.parse(text) as { error: ApiErrorBody };
    throw Object.assign(new Error(), error, { status: response.status });
  }
  return (text ? JSON.parse(text) : undefined) as Body;
}

export function postFile(
  uploadUrl: string,
  content: Uint8Array,
  fileName = 'photo.jpg',
): Promise<Response> {
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(content)]), fileName);
  return fetch(uploadUrl, { method: 'POST', body: form });
}

export class ApiClient {
  constructor(
    private readonly serverUrl: string,
    private readonly token?: string,
  ) {}

  /** Sends unchecked input and returns the raw response. */
  fetchRoute(
    routeKey: string,
    { params, query = {}, body }: RawInput = {},
  ): Promise<Response> {
    const { method, path } = parseRouteKey(routeKey);
    const url = new URL(
      `${this.serverUrl}${API_PREFIX}${interpolatePath(path, params)}`,
    );
    for (const [name, value] of Object.entries(query)) {
      if (value !== undefined) {
        url.searchParams.set(name, String(value));
      }
    }
    return fetch(url, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
      },
      body: JSON.stringify(body),
    });
  }

  async request<Key extends RouteKey>(
    routeKey: Key,
    input?: RouteInput<Key>,
  ): Promise<RouteResponse<Key>> {
    return readResponse(await this.fetchRoute(routeKey, input as RawInput));
  }

  async uploadMedia(
    content: Uint8Array,
    kind: MediaKind = 'image',
  ): Promise<MediaRef> {
    const { uploadUrl } = await this.request('POST /media/uploads', {
      body: { kind },
    });
    return readResponse(await postFile(uploadUrl, content));
  }
}
