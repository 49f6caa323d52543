import { routeTable } from '@homefolk/contract';
import { MAX_PAYLOAD_BYTES } from '@homefolk/contract/rules/transport';
import { describe, expect, test } from 'vitest';
import { getNetworkAddress } from '../../../server/src/middleware/routeGuard';
import { createLogger } from '../../../server/src/runtime/logger';
import { findFreePort } from '../../support/serverProcess';
import { setUpServer } from '../setUpServer';

const logLines = [];
const logger = createLogger('info', { write: line => logLines.push(line) });
const metricsPort = await findFreePort();
const server = await setUpServer({
  logger,
  settings: { METRICS_PORT: String(metricsPort) },
});
const member = await server.createMember();

async function postRawBody(body) {
  const response = await fetch(`${server.url}/api/media/uploads`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      Authorization: `Bearer ${member.token}`,
    },
    body,
  });
  return { status: response.status, ...(await response.json()).error };
}

describe('bad requests', () => {
  test('invalid input names the field', async () => {
    expect(await postRawBody('{"kind":"audio"}')).toMatchObject({
      status: 400,
      code: 'invalid_input',
      fields: { kind: expect.any(String) },
    });
  });

  test('malformed JSON is invalid input', async () => {
    expect(await postRawBody('{"kind":')).toMatchObject({
      status: 400,
      code: 'invalid_input',
    });
  });

  test('deeply nested JSON is invalid input', async () => {
    expect(
      await postRawBody('['.repeat(100_000) + ']'.repeat(100_000)),
    ).toMatchObject({ status: 400, code: 'invalid_input' });
  });

  test('an oversized body is refused', async () => {
    expect(
      await postRawBody(`"${'x'.repeat(MAX_PAYLOAD_BYTES)}"`),
    ).toMatchObject({ status: 413, code: 'payload_too_large' });
  });

  test('an unknown route gets a JSON error', async () => {
    const response = await fetch(`${server.url}/api/unknown`);

    expect(await response.json()).toMatchObject({
      error: { code: 'not_found' },
    });
  });

  test("a request past a route's rate limit gets 429 with Retry-After", async () => {
    const { api } = await server.createMember();
    const requestUploadUrl = () =>
      api.fetchRoute('POST /media/uploads', { body: { kind: 'image' } });
    for (
      let count = 0;
      count < routeTable['POST /media/uploads'].rateLimit.maxCount;
      count += 1
    ) {
      await requestUploadUrl();
    }

    const response = await requestUploadUrl();

    expect(response.status).toBe(429);
    expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
  });
});

test('addresses in one IPv6 /64 share a rate limit', () => {
  expect(getNetworkAddress({ ip: '2001:db8::1' })).toBe(
    getNetworkAddress({ ip: '2001:db8::ffff:2' }),
  );
});

test('API responses have security headers and are not cached', async () => {
  const { headers } = await member.api.fetchRoute('GET /me');

  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'strict-transport-security': expect.stringContaining('max-age'),
  });
});

describe('logs', () => {
  test('a request is logged by its route, without its query or token', async () => {
    await member.api.fetchRoute('GET /me', { query: { q: 'asylum' } });

    expect(logLines.join()).toContain('"route":"/me"');
    expect(logLines.join()).not.toContain('asylum');
    expect(logLines.join()).not.toContain(member.token);
  });

  test('an error is logged without its message or properties', () => {
    logger.error({
      error: Object.assign(new Error('amara@homefolk.example\nline two'), {
        code: '23505',
        detail: '53.48',
      }),
    });

    expect(logLines.at(-1)).toContain('"code":"23505"');
    expect(logLines.at(-1)).not.toMatch(/amara|line two|53\.48/);
  });
});

describe('metrics', () => {
  test('are served on METRICS_PORT', async () => {
    await server.api.request('GET /health');

    const response = await fetch(`http://127.0.0.1:${metricsPort}/metrics`);

    expect(await response.text()).toContain('route="/health",status="200"');
  });

  test('are not served on the public port', async () => {
    expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
  });
});
