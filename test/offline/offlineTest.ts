import { missionaryContentSchema } from '@prelude/domain/missionaries/missionarySchemas';
import {
  programContentSchema,
  type ProgramContent,
  type WorkingProgram,
} from '@prelude/domain/programs/programSchemas';
import { test as baseTest, vi } from 'vitest';
import type { WriteCommand } from '../../mobile/src/stores/queuedWrite';
import type { ApiUser } from '../support/apiUser';
import { startInProcessApi, type InProcessApi } from '../support/inProcessApi';
import { createWardTeam, publishNewProgram, requireSuccess, type WardTeam } from '../support/wardTeam';
import { SimulatedDevice } from './simulatedDevice';

/** The Tuesday before MEETING_DATE. */
const START_TIME = '2027-01-05T19:00:00Z';
export const MEETING_DATE = '2027-01-10';
export const DAY_MS = 86_400_000;
export const PUBLISH_COMMAND: WriteCommand = { action: 'publish', kind: 'program' };

interface Fixtures {
  /** The in-memory API. Its clock and the devices' are frozen at START_TIME. */
  api: InProcessApi;
  team: WardTeam;
  /** Published for MEETING_DATE. */
  program: WorkingProgram;
  /** Signs `user` in on a new device, and synchronizes it. */
  openDevice: (user: ApiUser) => Promise<SimulatedDevice>;
  /** The device of `team.editor`, with `program` cached. */
  device: SimulatedDevice;
}

export const test = baseTest.extend<Fixtures & { server: InProcessApi }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Vitest requires a destructuring pattern here
    async ({}, use) => {
      const server = await startInProcessApi('memory');
      await use(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
  api: async ({ server }, use) => {
    vi.useFakeTimers({ toFake: ['Date'], now: new Date(START_TIME) });
    server.faultSwitch.mode = 'normal';
    server.clock.now = undefined;
    await use(server);
    vi.useRealTimers();
  },
  team: async ({ api }, use) => use(await createWardTeam(api)),
  program: async ({ team }, use) => use(await publishNewProgram(team, { date: MEETING_DATE })),
  openDevice: ({ api }, use) =>
    use(async (user) => {
      const device = new SimulatedDevice(api.url);
      await device.launchApp();
      await device.signIn(user);
      await device.runSync();
      return device;
    }),
  device: async ({ team, program: _program, openDevice }, use) => use(await openDevice(team.editor)),
});

export function shiftClock(durationMs: number): void {
  vi.setSystemTime(Date.now() + durationMs);
}

export function buildProgramSave(program: WorkingProgram, changes: Partial<ProgramContent>): WriteCommand {
  return { action: 'save', kind: 'program', content: programContentSchema.parse({ ...program, ...changes }) };
}

export function buildMissionarySave(fields: object): WriteCommand {
  const defaults = { name: 'Sister Mia Kim', mission: 'Japan Kobe Mission', startDate: '2025-08-01' };
  return {
    action: 'save',
    kind: 'missionary',
    content: missionaryContentSchema.parse({ ...defaults, ...fields }),
  };
}

/** Saves directly through the API, as a second editor who is online. */
export function saveAsAdmin({ admin }: WardTeam, program: WorkingProgram, changes: Partial<ProgramContent>) {
  return requireSuccess(admin.put(`/programs/${program.id}`, { ...program, ...changes }));
}

/** The theme of each revision in the program's history, oldest first, without the fixture's first revision. */
export async function listSavedThemes({ admin }: WardTeam, { id }: WorkingProgram): Promise<string[]> {
  const revisions: any[] = await requireSuccess(admin.get(`/programs/${id}/revisions?limit=100`));
  return revisions
    .map(({ content }) => content.theme)
    .reverse()
    .slice(1);
}

export async function listThemes(
  { admin, ward }: WardTeam,
  view: 'published' | 'working',
): Promise<string[]> {
  const programs: any[] = await requireSuccess(
    admin.get(`/wards/${ward.id}/programs?from=2000-01-01&view=${view}`),
  );
  return programs.map(({ theme }) => theme);
}
