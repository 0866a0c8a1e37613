import type { Locator, Page } from '@playwright/test';
import type { Announcement, AnnouncementContent } from '@prelude/domain/announcements/announcementSchemas';
import type { ApiUser } from '../../support/apiUser';
import { requireSuccess, type WardTeam } from '../../support/wardTeam';

const DAY_MS = 86_400_000;

type Fields = Partial<AnnouncementContent>;

export function getTimestampFromNow(dayCount: number): string {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString();
}

function createDraft(author: ApiUser, wardId: string, fields: Fields): Promise<Announcement> {
  return requireSuccess(
    author.post(`/wards/${wardId}/announcements`, { startsAt: getTimestampFromNow(7), ...fields }),
  );
}

/** The editor publishes "Ward chili cook-off" to the whole ward, with `fields` overriding. */
export async function publishNewAnnouncement(
  { editor, ward }: WardTeam,
  fields: Fields = {},
): Promise<Announcement> {
  const { id } = await createDraft(editor, ward.id, {
    title: 'Ward chili cook-off',
    wholeWard: true,
    ...fields,
  });
  return requireSuccess(editor.post(`/announcements/${id}/publish`));
}

/** The Young Women leader submits "Blanket drive" for review. */
export async function submitNewDraft({ auxiliary, ward }: WardTeam): Promise<Announcement> {
  const { id } = await createDraft(auxiliary, ward.id, { title: 'Blanket drive', groups: ['YW'] });
  return requireSuccess(auxiliary.post(`/announcements/${id}/submit`));
}

export function listPublishedAnnouncements({ member, ward }: WardTeam): Promise<Announcement[]> {
  return requireSuccess(member.get(`/wards/${ward.id}/announcements`));
}

export function getHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true });
}

export function getSwitch(page: Page, name: string): Locator {
  return page.getByRole('switch', { name, exact: true });
}
