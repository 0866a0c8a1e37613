import { expect, type Locator } from '@playwright/test';
import { createWardTeam } from '../support/wardTeam';
import { test } from './announcements/devEntryTest';
import { getButton, getText } from './pageActions';

/** The result reads the number of frames so far in which a tap on the center of `target` would have missed it. */
async function recordCoveredFrames(target: Locator): Promise<() => Promise<number>> {
  const counter = await target.evaluateHandle((element) => {
    const counter = { frameCount: 0 };
    requestAnimationFrame(function checkFrame() {
      const { x, y, width, height } = element.getBoundingClientRect();
      if (!element.contains(document.elementFromPoint(x + width / 2, y + height / 2)))
        counter.frameCount += 1;
      requestAnimationFrame(checkFrame);
    });
    return counter;
  });
  return async () => (await counter.jsonValue()).frameCount;
}

test('a toast never covers the tab bar', async ({ devServer, openDevice }) => {
  const { member } = await createWardTeam(devServer);
  const page = await openDevice(member, { baseURL: devServer.url, permissions: ['notifications'] });
  const getCoveredFrameCount = await recordCoveredFrames(page.getByRole('tab', { name: 'Settings' }));

  await getButton(page, 'Turn on').click();
  await getText(page, 'Notifications are on').waitFor();
  await getText(page, 'Notifications are on').waitFor({ state: 'hidden' });

  expect(await getCoveredFrameCount()).toBe(0);
});
