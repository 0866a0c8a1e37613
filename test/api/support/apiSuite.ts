/* eslint-disable no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern. */
import { afterAll, beforeAll, describe, test } from 'vitest';
import { createApiUser, createHttpClient, type ApiUser } from '../../support/apiUser';
import { startInProcessApi, STORE_NAMES, type InProcessApi } from '../../support/inProcessApi';
import { createWardTeam, type WardTeam } from '../../support/wardTeam';
import { createTableReader, type TableReader } from './tableReader';

/** The server's time at the start of every test: Wednesday, 11:00 in the ward's zone. */
const START_TIME = new Date('2030-01-09T18:00:00Z');

export type HttpClient = ReturnType<typeof createHttpClient>;

interface Fixtures extends Omit<WardTeam, 'addFollower'> {
  api: InProcessApi;
  tables: TableReader;
  team: WardTeam;
  /** Signed in, and follows no ward. */
  nonMember: ApiUser;
  /** Not signed in. */
  stranger: HttpClient;
}

function extendTest(getSuite: () => Pick<Fixtures, 'api' | 'tables'>) {
  return test.extend<Fixtures>({
    api: async ({}, use) => {
      const { api } = getSuite();
      api.clock.now = START_TIME;
      await use(api);
    },
    tables: ({}, use) => use(getSuite().tables),
    team: async ({ api }, use) => use(await createWardTeam(api)),
    ward: ({ team }, use) => use(team.ward),
    admin: ({ team }, use) => use(team.admin),
    editor: ({ team }, use) => use(team.editor),
    auxiliary: ({ team }, use) => use(team.auxiliary),
    member: ({ team }, use) => use(team.member),
    nonMember: async ({ api }, use) => use(await createApiUser(api)),
    stranger: ({ api }, use) => use(createHttpClient(api.url)),
  });
}

/** Defines the same tests for the in-memory store and for PostgreSQL. Each test gets its own ward and users. */
export function describeOnEachStore(
  title: string,
  defineTests: (test: ReturnType<typeof extendTest>) => void,
) {
  describe.each(STORE_NAMES)(`${title} on %s`, (storeName) => {
    let api: InProcessApi;
    let tables: TableReader;

    beforeAll(async () => {
      api = await startInProcessApi(storeName);
      tables = createTableReader(api);
    });
    afterAll(async () => {
      await tables.close();
      await api.stop();
    });

    defineTests(extendTest(() => ({ api, tables })));
  });
}

export function advanceClock(api: InProcessApi, durationMs: number): void {
  api.clock.now = new Date(api.context.getNow().getTime() + durationMs);
}
