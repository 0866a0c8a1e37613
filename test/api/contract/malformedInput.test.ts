import fc from 'fast-check';
import { expect } from 'vitest';
import { describeOnEachStore } from '../support/apiSuite';
import type { TableReader } from '../support/tableReader';
import { createActors } from './routeActors';
import { sendRouteRequest, type RouteRequest } from './routeRequests';
import { prepareRouteRequest, ROUTE_TABLE } from './routeTable';

const SEED = Number(process.env.PROPERTY_SEED ?? 1830);
const RUNS_PER_FIELD = Number(process.env.PROPERTY_RUNS ?? 4);

// prettier-ignore
const BOUNDARY_VALUES = [
  undefined, null, true, [], [null], [[]], {}, { length: 1 },
  0, -1, 1.5, 2 ** 31, 2 ** 53, 1e308, -1e308, 5e-324,
  '', ' ', 'a\ud800', 'x'.repeat(5001), '%', "'", 'NaN', 'Infinity', '1e400', '1e-320', '99999999999',
  '2030-02-30', '0000-01-01', '9999-12-31', '24:00', '2030-01-01T23:59:60Z', '1900-01-01T00:00:00+23:59',
  'Mars/Olympus', '+05:00', 'not-a-uuid', '00000000-0000-0000-0000-000000000000',
];

const malformedValue = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom<unknown>(...BOUNDARY_VALUES) },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }) },
);

/** The path of every property under `value`, such as ['body', 'items', '0', 'type']. */
function listPropertyPaths(value: unknown, path: string[]): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [...path, key],
    ...listPropertyPaths(child, [...path, key]),
  ]);
}

function listFieldPaths(route: string, { params, query, body }: RouteRequest): string[][] {
  return [
    route.startsWith('GET') ? ['query', 'unknown'] : ['body'],
    ...listPropertyPaths(params, ['params']),
    ...listPropertyPaths(query, ['query']),
    ...listPropertyPaths(body, ['body']),
  ];
}

function replaceField(request: RouteRequest, fieldPath: string[], value: unknown): RouteRequest {
  const copy = structuredClone({ query: {}, ...request });
  const parent = fieldPath.slice(0, -1).reduce((node: any, key) => node[key], copy);
  const needsText = fieldPath[0] !== 'body' && typeof value !== 'string';
  parent[fieldPath.at(-1)!] = needsText ? String(JSON.stringify(value)) : value;
  return copy;
}

/** Omits the two tables that count failed attempts, which a refusal is meant to change. */
async function dumpRecords(tables: TableReader) {
  const { rateEvents, signInCodes, ...records } = await tables.dump();
  return records;
}

describeOnEachStore('malformed input gets no 500 and makes no partial write', (test) => {
  test.for(Object.keys(ROUTE_TABLE))('%s', { timeout: 300_000 }, async (route, { api, tables }) => {
    let actors = await createActors(api);
    let request = await prepareRouteRequest(route, actors, 'admin');
    const fieldPaths = listFieldPaths(route, request);
    let expectedRecords = await dumpRecords(tables);

    const property = fc.asyncProperty(
      fc.constantFrom(...fieldPaths),
      malformedValue,
      async (fieldPath, value) => {
        const { status, body } = await sendRouteRequest(
          actors.admin,
          route,
          replaceField(request, fieldPath, value),
        );
        expect(status).toBeLessThan(500);

        if (status >= 400) {
          expect(body).toEqual({ code: expect.any(String), message: expect.any(String) });
          expect(await dumpRecords(tables)).toEqual(expectedRecords);
          return;
        }
        // The value was valid for its field, so the request ran and may have ended the admin's access.
        const accessCheck = await actors.admin.get(`/wards/${actors.ward.id}/removals`);
        if (accessCheck.status !== 200) actors = await createActors(api);
        request = await prepareRouteRequest(route, actors, 'admin');
        expectedRecords = await dumpRecords(tables);
      },
    );

    // PostgreSQL cannot store a NUL, so every field gets one before the random values.
    const examples = fieldPaths.map((fieldPath): [string[], unknown] => [fieldPath, 'a\0b']);
    await fc.assert(property, {
      seed: SEED,
      examples,
      numRuns: RUNS_PER_FIELD * fieldPaths.length,
      endOnFailure: true,
    });
  });
});
