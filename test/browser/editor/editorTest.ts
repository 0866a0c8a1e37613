import { randomUUID } from 'node:crypto';
import type { BrowserContextOptions, Page } from '@playwright/test';
import { addDays, findWeekdayOnOrAfter } from '@prelude/domain/time/calendarDate';
import { getWardDate } from '@prelude/domain/time/wardTime';
import { createWardTeam, requireSuccess, WARD_SETTINGS, type WardTeam } from '../../support/wardTeam';
import { test as appTest } from '../appTest';
import { getButton } from '../pageActions';

/** The Sunday on or after today in the ward's zone, moved by `weekOffset` weeks. */
export function getSunday(weekOffset = 0): string {
  const today = getWardDate(new Date(), WARD_SETTINGS.timeZone);
  return addDays(findWeekdayOnOrAfter(today, 0), weekOffset * 7);
}

/** Saves through the API as the admin, so the editor's browser sees it as another editor's save. */
export function saveProgram(
  team: WardTeam,
  { id = randomUUID(), ...fields }: Record<string, any> = {},
): Promise<any> {
  const defaults = {
    date: getSunday(1),
    time: '09:00',
    items: [{ type: 'speaker', personName: 'Ruth Kim' }],
  };
  return requireSuccess(team.admin.put(`/programs/${id}`, { wardId: team.ward.id, ...defaults, ...fields }));
}

export function savePerson({ editor, ward }: WardTeam, name: string, groups: string[] = []): Promise<any> {
  return requireSuccess(editor.put(`/people/${randomUUID()}`, { wardId: ward.id, name, groups }));
}

export function fetchPublishedPrograms({ member, ward }: WardTeam): Promise<any[]> {
  return requireSuccess(member.get(`/wards/${ward.id}/programs?from=${getSunday()}`));
}

export function fetchWorkingPrograms({ editor, ward }: WardTeam): Promise<any[]> {
  return requireSuccess(editor.get(`/wards/${ward.id}/programs?from=${getSunday()}&view=working`));
}

interface EditorFixtures {
  team: WardTeam;
  /** Opens the editor's browser on `program`. */
  openEditor: (program: { id: string }, options?: BrowserContextOptions) => Promise<Page>;
}

export const test = appTest.extend<EditorFixtures>({
  async team({ stack }, use) {
    await use(await createWardTeam(stack));
  },

  async openEditor({ team, openDevice }, use) {
    await use(async ({ id }, options) => {
      const page = await openDevice(team.editor, { path: `/lead/program/${id}`, ...options });
      await getButton(page, /^Meeting details/).waitFor();
      return page;
    });
  },
});
