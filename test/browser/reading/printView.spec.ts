import { expect, type Page } from '@playwright/test';
import { createSampleWardTeam } from '../../support/wardTeam';
import { test } from '../appTest';
import { getButton, getText } from '../pageActions';
import { createReadingWard, disconnectEditor, findNoonTimeZone } from './readingActions';

function getPreview(page: Page) {
  return page.getByTitle('Print preview').contentFrame().locator('body');
}

/** Replaces print() in each frame as it loads. The result reads the text of every printed document. */
async function recordPrintedTexts(page: Page): Promise<() => Promise<string[]>> {
  const printedTexts = await page.evaluateHandle(() => {
    const texts: string[] = [];
    document.addEventListener(
      'load',
      ({ target }) => {
        if (target instanceof HTMLIFrameElement)
          target.contentWindow!.print = () => texts.push(target.contentDocument!.body.textContent);
      },
      { capture: true },
    );
    return texts;
  });
  return () => printedTexts.jsonValue();
}

test('an editor prints the conductor’s copy offline', async ({ stack, openDevice }) => {
  const { editor } = await createSampleWardTeam(stack, { timeZone: findNoonTimeZone() });
  const page = await disconnectEditor(await openDevice(editor));
  const listPrintedTexts = await recordPrintedTexts(page);
  await getButton(page, 'Print or share').click();
  await getButton(page, /^Options/).click();
  await page.getByRole('switch', { name: /^Conductor’s copy/ }).click();
  await getButton(page, 'Done').click();

  await getButton(page, 'Print').click();

  await expect
    .poll(listPrintedTexts)
    .toEqual([expect.stringMatching(/The Spirit of God.*Sustain Ravi Haverleigh/s)]);
});

test('a member adds the missionaries to the preview, and is offered no conductor’s copy', async ({
  stack,
  openDevice,
}) => {
  const { member } = await createSampleWardTeam(stack, { timeZone: findNoonTimeZone() });
  const page = await openDevice(member);
  await getButton(page, 'Print or share').click();
  await expect(getPreview(page)).toContainText('The Spirit of God');
  await expect(getPreview(page)).not.toContainText('Sister Mia Kim');

  await getButton(page, /^Options/).click();
  await page.getByRole('switch', { name: 'Missionaries' }).click();

  await expect(getPreview(page)).toContainText('Sister Mia Kim');
  await expect(getText(page, 'Conductor’s copy')).toBeHidden();
});

test('"Share as text" copies the program in a browser without a share sheet', async ({
  stack,
  openDevice,
}) => {
  const { member, publishSpeaker } = await createReadingWard(stack);
  await publishSpeaker(0, 'Sione Fakalelu');
  const page = await openDevice(member, { permissions: ['clipboard-read', 'clipboard-write'] });
  await getButton(page, 'Print or share').click();

  await getButton(page, 'Share as text').click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain('Speaker: Sione Fakalelu');
});
