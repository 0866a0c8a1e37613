import { randomUUID } from 'node:crypto';
import type { WorkingProgram } from '@prelude/domain/programs/programSchemas';
import { describe, expect } from 'vitest';
import { isDraftOutdated } from '../../mobile/src/services/queue/recordDrafts';
import { buildMissionarySave, buildProgramSave, DAY_MS, shiftClock, test } from './offlineTest';
import type { SimulatedDevice } from './simulatedDevice';

describe('a program’s draft', () => {
  function startDraft(device: SimulatedDevice, program: WorkingProgram): Promise<void> {
    const { id, wardId, revision: baseRevision } = program;
    return device.stores.drafts.set(id, { wardId, kind: 'program', baseRevision, values: program });
  }

  function hasOutdatedDraft(device: SimulatedDevice, { id, wardId }: WorkingProgram): boolean {
    const [cachedProgram] = device.getWorkspace(wardId)!.programs;
    return isDraftOutdated(device.session, device.stores.drafts.get(id)!, cachedProgram!);
  }

  test('is outdated by the same account’s save on another device', async ({
    team,
    program,
    device,
    openDevice,
  }) => {
    await startDraft(device, program);
    const laptop = await openDevice(team.editor);
    await laptop.queueCommands(program, buildProgramSave(program, { theme: 'Hope' }));
    await laptop.runSync();

    await device.runSync();

    expect(hasOutdatedDraft(device, program)).toBe(true);
  });

  test('is not outdated by the queued save it started from, even after a relaunch', async ({
    program,
    device,
  }) => {
    await device.queueCommands(program, buildProgramSave(program, { theme: 'Hope' }));
    await startDraft(device, program);

    await device.runSync();
    await device.launchApp();

    expect(hasOutdatedDraft(device, program)).toBe(false);
  });
});

describe('a superseded save of a record without History', () => {
  let record: { id: string; wardId: string; revision: number };

  test.beforeEach(async ({ team, device, openDevice }) => {
    record = { id: randomUUID(), wardId: team.ward.id, revision: 1 };
    await device.queueCommands({ ...record, revision: 0 }, buildMissionarySave({}));
    await device.runSync();
    await device.queueCommands(record, buildMissionarySave({ mission: 'Mine' }));
    shiftClock(DAY_MS);
    const adminDevice = await openDevice(team.admin);
    await adminDevice.queueCommands(record, buildMissionarySave({ mission: 'Theirs' }));
    await adminDevice.runSync();
  });

  test('is kept on disk as the record’s draft', async ({ device }) => {
    await device.runSync();
    await device.launchApp();

    expect(device.stores.drafts.get(record.id)?.values).toMatchObject({ mission: 'Mine' });
  });

  test('has a notice that says the input is kept', async ({ device }) => {
    await device.runSync();

    expect(device.stores.notices.get(record.id)?.message).toContain('What you typed is still on this device');
  });

  test('does not replace a newer draft', async ({ device }) => {
    const values = { mission: 'Newer' };
    await device.stores.drafts.set(record.id, {
      wardId: record.wardId,
      kind: 'missionary',
      baseRevision: 1,
      values,
    });

    await device.runSync();

    expect(device.stores.drafts.get(record.id)?.values).toEqual(values);
  });

  test('leaves no draft if a later save follows it', async ({ device }) => {
    shiftClock(DAY_MS);
    await device.queueCommands(record, buildMissionarySave({ mission: 'Mine again' }));

    await device.runSync();

    expect(device.stores.drafts.get(record.id)).toBeUndefined();
  });
});
