import { formatEventTime } from '@prelude/domain/announcements/announcementSchedule';
import type { Announcement } from '@prelude/domain/announcements/announcementSchemas';
import { normalizePhone } from '@prelude/domain/contact/phone';
import { IconLine } from '../IconLine';
import { Column } from '../Stack';

export interface AnnouncementFactsProps {
  announcement: Announcement;
  today: string;
  timeZone: string;
  onOpenUrl: (url: string) => void;
}

/** When, where and whom to call. */
export function AnnouncementFacts({ announcement, today, timeZone, onOpenUrl }: AnnouncementFactsProps) {
  const { location, phone } = announcement;
  const dialledNumber = normalizePhone(phone);
  const phoneLink = dialledNumber
    ? { label: `Call ${phone}`, onPress: () => onOpenUrl(`tel:${dialledNumber}`) }
    : undefined;
  return (
    <Column gap="sm">
      <IconLine icon="calendar-outline" text={formatEventTime(announcement, today, timeZone)} />
      {location !== '' && <IconLine icon="location-outline" text={location} />}
      {phone !== null && <IconLine icon="call-outline" text={phone} link={phoneLink} />}
    </Column>
  );
}
