import { getWardDate } from '@prelude/domain/time/wardTime';
import type { WardWriter } from '../wards/wardAccess';
import { storeRevision } from './programSaving';

/**
 * Moves programs from today on from the ward's previous `meetingTime` to `time`.
 * A program at any other time keeps it, and unpublished changes stay unpublished.
 */
export async function rescheduleUpcomingPrograms(writer: WardWriter, time: string): Promise<void> {
  const { repositories, ward, now } = writer;
  const range = { from: getWardDate(now, ward.timeZone), limit: Number.MAX_SAFE_INTEGER };

  for (const stored of await repositories.programs.listByDate(ward.id, range)) {
    const write = { ...writer, id: stored.id, stored, pressedAt: now, outcome: 'applied' as const };
    const isAtPreviousTime = stored.content.time === ward.meetingTime;
    const program = isAtPreviousTime ? await storeRevision(write, { ...stored.content, time }) : stored;

    const [publication] = await repositories.publications.findMany([stored.id]);
    if (publication?.content.time !== ward.meetingTime) continue;
    await repositories.publications.upsert({
      ...publication,
      revision: publication.revision === stored.revision ? program.revision : publication.revision,
      content: { ...publication.content, time },
      publishedAt: now,
    });
  }
}
