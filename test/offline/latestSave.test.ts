import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { awaitDelivery } from '../../mobile/src/services/queue/awaitDelivery';
import type { WriteCommand } from '../../mobile/src/stores/queuedWrite';
import {
  buildProgramSave,
  DAY_MS,
  listSavedThemes,
  listThemes,
  PUBLISH_COMMAND,
  saveAsAdmin,
  shiftClock,
  test,
} from './offlineTest';

const CONFLICT_TITLE = 'Updated by another editor';
const CANCELLED_PUBLISH_TITLE = 'Your version was not published';

const RECORD_CASES = [
  { kind: 'program', textField: 'theme', fields: { date: '2027-01-17', time: '09:00', items: [] } },
  { kind: 'announcement', textField: 'title', fields: { startsAt: '2027-02-01T00:00:00Z', wholeWard: true } },
  { kind: 'missionary', textField: 'name', fields: { mission: 'Peru', startDate: '2026-03-01' } },
  { kind: 'person', textField: 'name', fields: {} },
  { kind: 'template', textField: 'name', fields: { items: [] } },
];

test.for(RECORD_CASES)(
  'Tuesday’s queued edit of a $kind does not replace Saturday’s',
  async ({ kind, textField, fields }, { team, device, openDevice }) => {
    const buildSave = (text: string) =>
      ({ action: 'save', kind, content: { ...fields, [textField]: text } }) as WriteCommand;
    const record = { id: randomUUID(), wardId: team.ward.id, revision: 1 };
    await device.queueCommands({ ...record, revision: 0 }, buildSave('Original'));
    // An unpublished announcement is visible only to its author.
    if (kind === 'announcement') await device.queueCommands(record, { action: 'publish', kind });
    await device.runSync();
    const adminDevice = await openDevice(team.admin);

    await device.queueCommands(record, buildSave('Edited on Tuesday'));
    shiftClock(4 * DAY_MS);
    await adminDevice.queueCommands(record, buildSave('Edited on Saturday'));
    await adminDevice.runSync();
    await device.runSync();

    const cacheJson = JSON.stringify([device.getContent(team.ward.id), device.getWorkspace(team.ward.id)]);
    expect(cacheJson).toContain('Edited on Saturday');
    expect(device.listQueuedWrites()).toEqual([]);
    expect(cacheJson).not.toContain('Edited on Tuesday');
    expect(device.listNoticeTitles()).toEqual([CONFLICT_TITLE]);
  },
);

test('a later queued save replaces the other editor’s, which stays in History', async ({
  team,
  program,
  device,
}) => {
  await saveAsAdmin(team, program, { theme: 'Theirs' });
  shiftClock(DAY_MS);
  await device.queueCommands(program, buildProgramSave(program, { theme: 'Mine' }));

  expect(await awaitDelivery(device.session, program.id)).toBe('conflicted');

  expect(await listThemes(team, 'working')).toEqual(['Mine']);
  expect(await listSavedThemes(team, program)).toEqual(['Theirs', 'Mine']);
});

test('a device clock that runs a month ahead does not make an older save win', async ({
  api,
  team,
  program,
  device,
}) => {
  const serverStartTime = Date.now();
  shiftClock(30 * DAY_MS);
  await device.queueCommands(program, buildProgramSave(program, { theme: 'Mine' }));
  shiftClock(DAY_MS);
  api.clock.now = new Date(serverStartTime + DAY_MS);
  await saveAsAdmin(team, program, { theme: 'Theirs' });

  await device.runSync();

  expect(await listThemes(team, 'working')).toEqual(['Theirs']);
});

test('an editor’s own saves in a row are no conflict, even across a relaunch', async ({
  program,
  device,
}) => {
  await device.queueCommands(program, buildProgramSave(program, { theme: 'First' }));
  await device.runSync();
  await device.launchApp();
  shiftClock(1000);

  await device.queueCommands(program, buildProgramSave(program, { theme: 'Second' }), PUBLISH_COMMAND);

  expect(await awaitDelivery(device.session, program.id)).toBe('sent');
});

test('a Publish queued behind a losing save does not run', async ({ team, program, device }) => {
  await device.queueCommands(program, buildProgramSave(program, { theme: 'Mine' }), PUBLISH_COMMAND);
  shiftClock(DAY_MS);
  await saveAsAdmin(team, program, { theme: 'Theirs' });

  await device.runSync();

  expect(await listThemes(team, 'published')).toEqual([program.theme]);
  expect(device.listNoticeTitles()).toEqual([CONFLICT_TITLE, CANCELLED_PUBLISH_TITLE]);
});

test('the notice of a cancelled Publish stays through later saves, until a Publish succeeds', async ({
  team,
  program,
  device,
}) => {
  await device.queueCommands(program, buildProgramSave(program, { theme: 'Mine' }), PUBLISH_COMMAND);
  shiftClock(DAY_MS);
  await saveAsAdmin(team, program, { theme: 'Theirs' });
  shiftClock(DAY_MS);
  await device.queueCommands(program, buildProgramSave(program, { theme: 'Mine again' }));
  await device.runSync();
  expect(device.listNoticeTitles()).toContain(CANCELLED_PUBLISH_TITLE);

  await device.queueCommands(program, PUBLISH_COMMAND);
  await device.runSync();

  expect(device.listNoticeTitles()).not.toContain(CANCELLED_PUBLISH_TITLE);
});

test('a queued Publish is refused if the revision that the editor saw has changed', async ({
  team,
  program,
  device,
}) => {
  await saveAsAdmin(team, program, { theme: 'Unseen' });
  shiftClock(DAY_MS);
  await device.queueCommands(program, PUBLISH_COMMAND);

  await device.runSync();

  expect(device.listQueuedWrites()).toMatchObject([{ refusal: { code: 'revision_changed' } }]);
  expect(await listThemes(team, 'published')).toEqual([program.theme]);
});

describe('a Publish of a changed revision, with a save queued after it', () => {
  test.beforeEach(async ({ team, program, device }) => {
    await saveAsAdmin(team, program, { theme: 'Unseen' });
    shiftClock(DAY_MS);
    await device.queueCommands(program, PUBLISH_COMMAND);
    await device.queueCommands(program, buildProgramSave(program, { theme: 'Mine' }));
    await device.runSync();
  });

  test('does not block the save', async ({ team }) => {
    expect(await listThemes(team, 'working')).toEqual(['Mine']);
  });

  test('is cancelled with a notice', async ({ team, program, device }) => {
    expect(await listThemes(team, 'published')).toEqual([program.theme]);
    expect(device.listNoticeTitles()).toContain(CANCELLED_PUBLISH_TITLE);
  });
});
