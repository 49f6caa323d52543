import { URL } from 'node:url';
import { routeTable } from '@homefolk/contract';
import { API_PREFIX } from '@homefolk/contract/routeKey';
import { DeviceEventEmitter, Platform } from 'react-native';
import { isApiError } from '../../../../mobile/src/services/apiError';
import type { FakeApi } from '../../../fakes/fakeApi';
import { phoneFiles } from './fileSystemModule';
import { nativeModules } from './nativeModules';

/** A literal path, such as `/channels/unread`, takes precedence over `/channels/:id`. */
function matchRoute(method: string, { pathname }: URL) {
  const requestLine = `${method} ${pathname.slice(API_PREFIX.length)}`;
  if (requestLine in routeTable) {
    return { route: requestLine };
  }
  for (const route of Object.keys(routeTable)) {
    const pattern = `^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`;
    const match = requestLine.match(pattern);
    if (match) {
      return { route, params: { ...match.groups } };
    }
  }
  throw new Error(`No route matches ${requestLine}`);
}

function emitResponse(requestId: number, status: number, body: unknown) {
  const headers = { 'content-type': 'application/json' };
  DeviceEventEmitter.emit('didReceiveNetworkResponse', [
    requestId,
    status,
    headers,
  ]);
  DeviceEventEmitter.emit('didReceiveNetworkData', [
    requestId,
    JSON.stringify(body) ?? '',
  ]);
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, null]);
}

/** Answers the native Networking module's requests from `api`. Returns the list that collects uploaded files. */
export function serveHttp(api: FakeApi) {
  const uploadedFiles = [];

  function callApi({ method, url, headers, data }) {
    if (data.formData) {
      const [{ fieldName, uri, type }] = data.formData;
      uploadedFiles.push({
        fieldName,
        type,
        contents: phoneFiles.get(new URL(uri).pathname),
      });
      return api.uploadForm(url, data.formData, {});
    }
    const parsedUrl = new URL(url);
    return api.sendRequest({
      ...matchRoute(method, parsedUrl),
      token: headers.authorization?.replace('Bearer ', '') ?? null,
      query: Object.fromEntries(parsedUrl.searchParams),
      body: data.string && JSON.parse(data.string),
    });
  }

  async function handleRequest(requestId: number, request) {
    try {
      const body = await callApi(request);
      emitResponse(requestId, body === undefined ? 204 : 200, body);
    } catch (error) {
      if (!isApiError(error)) {
        throw error;
      }
      emitResponse(requestId, 400, { error: error.body });
    }
  }

  let lastIosRequestId = 0;

  function sendIosRequest(request, onRequestId) {
    lastIosRequestId += 1;
    onRequestId(lastIosRequestId);
    return handleRequest(lastIosRequestId, request);
  }

  function sendAndroidRequest(method, url, requestId, headerEntries, data) {
    const headers = Object.fromEntries(headerEntries);
    return handleRequest(requestId, { method, url, headers, data });
  }

  nativeModules.Networking.sendRequest.mockImplementation(
    Platform.OS === 'ios' ? sendIosRequest : sendAndroidRequest,
  );
  return uploadedFiles;
}
