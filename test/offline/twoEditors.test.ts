import { randomUUID } from 'node:crypto';
import type { WorkingProgram } from '@prelude/domain/programs/programSchemas';
import fc from 'fast-check';
import { expect } from 'vitest';
import { applyQueuedWrites } from '../../mobile/src/services/queue/localRecords';
import { createWardTeam, publishNewProgram } from '../support/wardTeam';
import {
  buildMissionarySave,
  buildProgramSave,
  listSavedThemes,
  listThemes,
  MEETING_DATE,
  PUBLISH_COMMAND,
  shiftClock,
  test,
} from './offlineTest';
import { NETWORK_MODES, type SimulatedDevice } from './simulatedDevice';

const RUN_OPTIONS = {
  seed: Number(process.env.PROPERTY_SEED ?? 20270110),
  numRuns: Number(process.env.PROPERTY_RUNS ?? 40),
};
const TEST_OPTIONS = { timeout: 600_000 };
const STEP_DURATION_MS = 60_000;

const SAVE_ACTIONS = [
  'saveProgram',
  'saveMissionary',
  'saveDuringSync',
  'sync',
  'syncBoth',
  'killDuringSync',
] as const;

interface Step {
  action: (typeof SAVE_ACTIONS)[number] | 'publishProgram';
  deviceIndex: number;
  networkMode: (typeof NETWORK_MODES)[number];
  operationsBeforeKill: number;
}

function generateSteps(actions: readonly Step['action'][]): fc.Arbitrary<Step[]> {
  const step = fc.record({
    action: fc.constantFrom(...actions),
    deviceIndex: fc.nat(1),
    networkMode: fc.constantFrom('online' as const, ...NETWORK_MODES),
    operationsBeforeKill: fc.nat(10),
  });
  return fc.array(step, { maxLength: 30, size: 'max' });
}

/** The record that an editing screen would open: the cached copy with the queued writes applied. */
function findLocalRecord(device: SimulatedDevice, wardId: string, id: string) {
  const cachedRecords = [
    ...device.getWorkspace(wardId)!.programs,
    ...device.getContent(wardId)!.missionaries,
  ];
  const localRecords = applyQueuedWrites(cachedRecords, device.listQueuedWrites());
  return localRecords.find((record) => record.id === id) ?? { id, wardId, revision: 0 };
}

/** Runs `steps`, then reconnects both devices. Returns the unique text of each save, in the order pressed. */
async function runSteps(devices: SimulatedDevice[], program: WorkingProgram, steps: Step[]) {
  const missionaryId = randomUUID();
  const log = { savedThemes: [] as string[], publishedThemes: [program.theme], missions: [] as string[] };

  for (const [index, step] of steps.entries()) {
    const device = devices[step.deviceIndex]!;
    const text = `Step ${index}`;
    const programSave = buildProgramSave(program, { theme: text });
    const localProgram = findLocalRecord(device, program.wardId, program.id);
    device.networkMode = step.networkMode;
    shiftClock(STEP_DURATION_MS);

    switch (step.action) {
      case 'saveProgram':
        await device.queueCommands(localProgram, programSave);
        log.savedThemes.push(text);
        break;
      case 'saveDuringSync':
        await Promise.all([device.runSync(), device.queueCommands(localProgram, programSave)]);
        log.savedThemes.push(text);
        break;
      case 'publishProgram':
        await device.queueCommands(localProgram, programSave, PUBLISH_COMMAND);
        log.publishedThemes.push(text);
        break;
      case 'saveMissionary':
        await device.queueCommands(
          findLocalRecord(device, program.wardId, missionaryId),
          buildMissionarySave({ mission: text }),
        );
        log.missions.push(text);
        break;
      case 'sync':
        await device.runSync();
        break;
      case 'syncBoth':
        await Promise.all(devices.map((eachDevice) => eachDevice.runSync()));
        break;
      case 'killDuringSync':
        device.scheduleKill(step.operationsBeforeKill);
        await device.runSync();
        await device.launchApp();
    }
  }

  // In the second round, the first device reads what the second one sent.
  for (const device of [...devices, ...devices]) {
    device.networkMode = 'online';
    await device.runSync();
  }
  return log;
}

test(
  'no save is lost or applied twice, and both editors end on the latest save',
  TEST_OPTIONS,
  async ({ api, openDevice }) => {
    const property = fc.asyncProperty(generateSteps(SAVE_ACTIONS), async (steps) => {
      const team = await createWardTeam(api);
      const program = await publishNewProgram(team, { date: MEETING_DATE });
      const devices = [await openDevice(team.editor), await openDevice(team.admin)];

      const { savedThemes, missions } = await runSteps(devices, program, steps);

      expect((await listSavedThemes(team, program)).toSorted()).toEqual(savedThemes.toSorted());
      for (const device of devices) {
        expect(device.listQueuedWrites()).toEqual([]);
        expect(device.getWorkspace(team.ward.id)!.programs).toMatchObject([
          { theme: savedThemes.at(-1) ?? '' },
        ]);
        expect(device.getContent(team.ward.id)!.missionaries.map(({ mission }) => mission)).toEqual(
          missions.slice(-1),
        );
      }
    });
    await fc.assert(property, RUN_OPTIONS);
  },
);

test(
  'members end on a version on which an editor pressed Publish, never on a draft',
  TEST_OPTIONS,
  async ({ api, openDevice }) => {
    const property = fc.asyncProperty(generateSteps([...SAVE_ACTIONS, 'publishProgram']), async (steps) => {
      const team = await createWardTeam(api);
      const program = await publishNewProgram(team, { date: MEETING_DATE });
      const devices = [await openDevice(team.editor), await openDevice(team.admin)];

      const { publishedThemes } = await runSteps(devices, program, steps);

      const [publishedTheme] = await listThemes(team, 'published');
      expect(publishedThemes).toContain(publishedTheme);
    });
    await fc.assert(property, RUN_OPTIONS);
  },
);
