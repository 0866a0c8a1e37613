import { announcementContentSchema } from '@prelude/domain/announcements/announcementSchemas';
import { addDays } from '@prelude/domain/time/calendarDate';
import { toInstant } from '@prelude/domain/time/zonedTime';

/** Dates are offsets from `meetingDate`, the coming Sunday. */
export function createSampleAnnouncements(meetingDate: string, timeZone: string) {
  const toTimestamp = (dayOffset: number, time: string) =>
    toInstant(addDays(meetingDate, dayOffset), time, timeZone).toISOString();
  const listSchema = announcementContentSchema.array();
  return {
    published: listSchema.parse([
      {
        title: 'Ward chili cook-off',
        body: 'Bring a pot to share, and a neighbor. Bowls and cornbread provided.',
        startsAt: toTimestamp(12, '18:00'),
        endsAt: toTimestamp(12, '20:00'),
        location: 'Cultural hall',
        phone: '+1 555 010 0199',
        wholeWard: true,
      },
      {
        title: 'Help the Larkmoors move',
        body: 'Gloves and a truck are welcome.',
        startsAt: toTimestamp(6, '08:30'),
        location: '412 Juniper Lane',
        phone: '(801) 555-0134',
        groups: ['EQ', 'YM'],
      },
      {
        title: 'Blanket drive',
        body: 'We are tying fleece blankets for the shelter. Sign up at https://example.org/blankets',
        startsAt: toTimestamp(3, '19:00'),
        location: 'Room 12',
        groups: ['YW'],
      },
      {
        title: 'Soup and scripture night',
        body: 'Send your recipe to marabel@example.org for the ward cookbook.',
        startsAt: toTimestamp(-12, '18:30'),
        location: 'Relief Society room',
        groups: ['RS'],
      },
    ]),
    submitted: listSchema.parse([
      {
        title: 'Young Women camp kickoff',
        body: 'Parents are invited. We will share dates, the packing list and s’mores.',
        startsAt: toTimestamp(17, '19:00'),
        location: 'Pavilion',
        groups: ['YW'],
      },
      {
        title: 'Temple baptisms',
        body: 'Meet at the church to carpool.',
        startsAt: toTimestamp(20, '07:00'),
        groups: ['YW'],
      },
    ]),
    rejected: announcementContentSchema.parse({
      title: 'Ice skating',
      body: 'Dress warmly.',
      startsAt: toTimestamp(24, '18:00'),
      groups: ['YW'],
    }),
  };
}
