// A value that passes a route's schema reaches SQL and the response's schema, which must accept it too.
import { routeTable } from '@homefolk/contract';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { createModerator } from '../../support/safety';
import { createProbe } from '../privacy/routeProbes';
import { createScenario, SCENARIO_SERVER_OPTIONS } from '../privacy/scenario';
import { setUpServer } from '../setUpServer';

const BOUNDARY_VALUES = [
  ...[null, true, false, [], {}],
  ...[0, -1, 90, -90, 180, -180, 1e-320, 2 ** 15, 2 ** 31],
  Number.MAX_SAFE_INTEGER,
  ...['', 'a\0b', '\ud800', '%_\\', `'"{,}`, '\u200d', '\u0301'],
  // This ligature expands to 18 characters when it is folded for search.
  '\ufdfa'.repeat(30),
  ['\ufdfa'.repeat(30)],
  ['NULL'],
  ['\u0640'],
  ...['0000-01-01', '9999-12-31', '0000-01-01T00:00:00Z'],
  ...['9999-12-31T23:59:59-23:59', '2099-01-01T00:00:00.123456789+23:59'],
];

/** Optional objects that the probes omit. */
const EXTRA_BODIES = {
  'POST /posts': {
    meetup: {
      title: 'Picnic',
      startsAt: '2099-01-01T12:00:00Z',
      timeZone: 'UTC',
      place: 'Platt Fields',
    },
  },
};

const server = await setUpServer(SCENARIO_SERVER_OPTIONS);
const { subject, ids } = await createScenario(server);
const moderator = await createModerator(server);

function listFieldPaths({ properties = {}, anyOf = [], oneOf = [] }) {
  return [
    ...Object.entries(properties).flatMap(([name, field]) => [
      [name],
      ...listFieldPaths(field).map(path => [name, ...path]),
    ]),
    ...[...anyOf, ...oneOf].flatMap(listFieldPaths),
  ];
}

function replaceField(input, [name, ...path], value) {
  return {
    ...input,
    [name]: path.length > 0 ? replaceField(input?.[name], path, value) : value,
  };
}

/** Returns the route's probe once for each field and each boundary value that the schema accepts. */
function listValidInputs(routeKey) {
  const part = routeTable[routeKey].body ? 'body' : 'query';
  const schema = routeTable[routeKey][part];
  const createInput = () => {
    const probe = createProbe(routeKey, ids);
    return { ...probe, [part]: { ...probe[part], ...EXTRA_BODIES[routeKey] } };
  };
  return listFieldPaths(z.toJSONSchema(schema, { io: 'input' }))
    .flatMap(path =>
      BOUNDARY_VALUES.map(value =>
        replaceField(createInput(), [part, ...path], value),
      ),
    )
    .filter(input => schema.safeParse(input[part]).success);
}

const cases = Object.keys(routeTable)
  .filter(routeKey => routeTable[routeKey].body ?? routeTable[routeKey].query)
  .map(routeKey => [routeKey, listValidInputs(routeKey)])
  .filter(([, inputs]) => inputs.length > 0);

test.each(cases)(
  '%s answers no boundary value with 500',
  async (routeKey, inputs) => {
    const { api } =
      routeTable[routeKey].access === 'moderator' ? moderator : subject;
    const failedInputs = [];

    for (const input of inputs) {
      if ((await api.fetchRoute(routeKey, input)).status === 500) {
        failedInputs.push(input);
      }
    }

    expect(failedInputs).toEqual([]);
  },
);
