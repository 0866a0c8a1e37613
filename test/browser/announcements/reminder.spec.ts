import { expect, type Page } from '@playwright/test';
import { addDays } from '@prelude/domain/time/calendarDate';
import { getWardDate } from '@prelude/domain/time/wardTime';
import { toInstant } from '@prelude/domain/time/zonedTime';
import { createWardTeam, publishNewProgram } from '../../support/wardTeam';
import { test } from '../appTest';
import { getButton, getText, openTab } from '../pageActions';
import { getSwitch } from './announcementFixtures';

/** Returns a handle to the list of the system notifications that the page creates from now on. */
function recordSystemNotifications(page: Page) {
  return page.evaluateHandle(() => {
    const notifications: Notification[] = [];
    window.Notification = class extends Notification {
      constructor(title: string, options?: NotificationOptions) {
        super(title, options);
        notifications.push(this);
      }
    };
    return notifications;
  });
}

test('Acceptance check 10: Meeting reminder', async ({ stack, openDevice }) => {
  const team = await createWardTeam(stack);
  const { timeZone } = team.ward;
  const date = addDays(getWardDate(Date.now(), timeZone), 1);
  const page = await openDevice(team.member, { permissions: ['notifications'], timezoneId: 'Asia/Tokyo' });
  await page.clock.install({ time: toInstant(date, '12:55', timeZone) });
  await publishNewProgram(team, {
    date,
    time: '13:00',
    items: [{ type: 'speaker', personName: 'Ana López' }],
  });
  await publishNewProgram(team, { date: addDays(date, 7) });
  await page.reload();
  const notifications = await recordSystemNotifications(page);
  const listTitles = () => notifications.evaluate((list) => list.map(({ title }) => title));
  await getButton(page, 'Next week').click();
  await openTab(page, 'Settings');
  await getSwitch(page, 'Allow notifications').click();
  await expect(getSwitch(page, 'Meeting-time reminder')).toBeChecked();

  await page.clock.pauseAt(toInstant(date, '12:59', timeZone));
  expect(await listTitles()).toEqual([]);
  await page.clock.fastForward('01:00');
  await page.clock.resume();
  await expect.poll(listTitles).toEqual(['Cedar Hollow Ward']);

  await notifications.evaluate(([notification]) => notification?.dispatchEvent(new Event('click')));
  await expect(page.getByRole('tab', { name: 'Program', selected: true })).toBeVisible();
  await expect(getText(page, 'Ana López')).toBeVisible();
});
