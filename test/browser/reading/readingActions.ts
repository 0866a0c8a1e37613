import { addDays } from '@prelude/domain/time/calendarDate';
import { getWardDate } from '@prelude/domain/time/wardTime';
import { expect, type Page } from '@playwright/test';
import type { Backend } from '../../support/apiUser';
import { createWardTeam, publishNewProgram, requireSuccess } from '../../support/wardTeam';

export const OFFLINE_BANNER = 'Offline – showing saved copy';

/** A zone in which it is now about noon, so that the ward's date cannot change during a test. */
export function findNoonTimeZone(): string {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

/** A ward whose programs a test tells apart by their only speaker. */
export async function createReadingWard(backend: Backend, settings: object = {}) {
  const team = await createWardTeam(backend, { timeZone: findNoonTimeZone(), ...settings });
  const today = getWardDate(Date.now(), team.ward.timeZone);

  /** Publishes a program `dayOffset` days from today. */
  function publishSpeaker(dayOffset: number, personName: string, fields: object = {}) {
    return publishNewProgram(team, {
      date: addDays(today, dayOffset),
      items: [{ type: 'speaker', personName }],
      ...fields,
    });
  }

  /** Saves and publishes as the admin. */
  async function replaceSpeaker(program: { id: string }, personName: string): Promise<void> {
    await requireSuccess(
      team.admin.put(`/programs/${program.id}`, { ...program, items: [{ type: 'speaker', personName }] }),
    );
    await requireSuccess(team.admin.post(`/programs/${program.id}/publish`));
  }

  return { ...team, today, publishSpeaker, replaceSpeaker };
}

export async function waitForServiceWorker(page: Page): Promise<void> {
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');
}

/** A real touch gesture across the program's heading. */
export async function swipeProgram(page: Page, direction: 'left' | 'right'): Promise<void> {
  const { y } = (await page.getByRole('button', { name: 'Previous week' }).boundingBox())!;
  const [startX, stepX] = direction === 'right' ? [100, 40] : [290, -40];
  const cdpSession = await page.context().newCDPSession(page);
  for (let index = 0; index <= 5; index += 1) {
    const type = index === 0 ? 'touchStart' : 'touchMove';
    await cdpSession.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [{ x: startX + index * stepX, y }],
    });
  }
  await cdpSession.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Waits until the app and an editor's data are saved, then relaunches `page` with the network off. */
export async function disconnectEditor(page: Page): Promise<Page> {
  await waitForServiceWorker(page);
  for (const storeName of ['content', 'workspace']) {
    await expect
      .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
      .toContain(`/${storeName}/`);
  }
  await page.context().setOffline(true);
  await page.reload();
  return page;
}
