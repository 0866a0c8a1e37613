import { randomUUID } from 'node:crypto';
import { announcementContentSchema } from '@prelude/domain/announcements/announcementSchemas';
import { expect, vi } from 'vitest';
import { findQueuedPublication } from '../../mobile/src/services/queue/localRecords';
import { buildProgramSave, PUBLISH_COMMAND, saveAsAdmin, test } from './offlineTest';

test('a queued publication excludes the saves queued after its Publish', async ({ program, device }) => {
  await device.queueCommands(program, buildProgramSave(program, { theme: 'Published' }), PUBLISH_COMMAND);
  await device.queueCommands(program, buildProgramSave(program, { theme: 'Draft' }));

  expect(findQueuedPublication([program], device.listQueuedWrites(), program.id)?.theme).toBe('Published');
});

test('a refused Publish is not a queued publication', async ({ team, program, device }) => {
  await saveAsAdmin(team, program, { theme: 'Unseen' });
  await device.queueCommands(program, PUBLISH_COMMAND);

  await device.runSync();

  expect(findQueuedPublication([program], device.listQueuedWrites(), program.id)).toBeUndefined();
});

test('an announcement that is removed before its Publish is sent is never published', async ({
  team,
  device,
}) => {
  const kind = 'announcement';
  const record = { id: randomUUID(), wardId: team.ward.id, revision: 0 };
  const content = announcementContentSchema.parse({
    title: 'Ward picnic',
    startsAt: '2027-02-01T00:00:00Z',
    wholeWard: true,
  });
  await device.queueCommands(record, { action: 'save', kind, content }, { action: 'publish', kind });
  await device.queueCommands(record, { action: 'delete', kind });
  const sendRequest = vi.spyOn(device, 'sendRequest');

  await device.runSync();

  const requestLines = sendRequest.mock.calls.map(([{ method, path }]) => `${method} ${path}`);
  expect(requestLines.filter((line) => line.includes(record.id))).toEqual([
    `DELETE /announcements/${record.id}`,
  ]);
});
