import { expect } from '@playwright/test';
import { getButton, getField } from '../pageActions';
import { createPointer, dragItem, getHandleCenter, pressAndMove } from './dragActions';
import { getItemRows } from './editorActions';
import { saveProgram, test } from './editorTest';

const LETTERS = 'ABCDEFGHIJKLMNOP';
const items = [...LETTERS].map((letter) => ({ type: 'note', text: `Note ${letter}` }));
const toRowTexts = (letters: string) => [...letters].map((letter) => new RegExp(`Note ${letter}`));

for (const pointerType of ['mouse', 'touch'] as const) {
  test(`a ${pointerType} drag moves an item down, and a second one moves another up`, async ({
    team,
    openEditor,
  }) => {
    const page = await openEditor(await saveProgram(team, { items }));
    const pointer = await createPointer(page, pointerType);

    await dragItem(page, pointer, 0, 3);
    await expect(getItemRows(page)).toHaveText(toRowTexts('BCDAEFGHIJKLMNOP'));
    await dragItem(page, pointer, 4, 1);
    await expect(getItemRows(page)).toHaveText(toRowTexts('BECDAFGHIJKLMNOP'));
  });

  test(`a ${pointerType} drag drops on the right row when the list is scrolled`, async ({
    team,
    openEditor,
  }) => {
    const page = await openEditor(await saveProgram(team, { items }));
    await getItemRows(page).last().scrollIntoViewIfNeeded();

    await dragItem(page, await createPointer(page, pointerType), 13, 10);

    await expect(getItemRows(page)).toHaveText(toRowTexts('ABCDEFGHIJNKLMOP'));
  });
}

test('a drag drops on the right row after another row has grown', async ({ team, openEditor }) => {
  const page = await openEditor(await saveProgram(team, { items }));
  await getButton(page, 'Note B').click();
  await getField(page, 'Note')
    .and(page.getByRole('textbox'))
    .fill(`Note B${'\nmore'.repeat(7)}`);
  await getButton(page, 'Done').click();

  await dragItem(page, await createPointer(page, 'mouse'), 0, 2);

  await expect(getItemRows(page)).toHaveText(toRowTexts('BCADEFGHIJKLMNOP'));
});

test('a flick past the first row makes the item first', async ({ team, openEditor }) => {
  const page = await openEditor(await saveProgram(team, { items }));
  const pointer = await createPointer(page, 'mouse');
  const start = await getHandleCenter(page, 4);

  await pressAndMove(page, pointer, start, start.y - 60);
  await pointer.move({ x: start.x, y: 150 });
  await expect.poll(async () => (await getHandleCenter(page, 4)).y).toBeLessThan(200);
  await pointer.release();

  await expect(getItemRows(page)).toHaveText(toRowTexts('EABCDFGHIJKLMNOP'));
});

test('holding an item at the bottom edge scrolls the list to its end', async ({ team, openEditor }) => {
  const page = await openEditor(await saveProgram(team, { items }));
  const pointer = await createPointer(page, 'touch');

  await pressAndMove(page, pointer, await getHandleCenter(page, 0), page.viewportSize()!.height - 10);
  // The last row moves up to make room.
  await expect
    .poll(async () => (await getHandleCenter(page, 0)).y - (await getHandleCenter(page, 15)).y)
    .toBeGreaterThan(40);
  await pointer.release();

  await expect(getItemRows(page)).toHaveText(toRowTexts('BCDEFGHIJKLMNOPA'));
});

test('an item drops on the right row after a tap on its handle and a swipe that scrolls', async ({
  team,
  openEditor,
}) => {
  const page = await openEditor(await saveProgram(team, { items }));
  const pointer = await createPointer(page, 'touch');
  await page.getByTestId('drag-handle').nth(7).tap();
  await getItemRows(page).first().hover();
  await pressAndMove(page, pointer, { x: 150, y: 740 }, 80);
  await pointer.release();
  await expect(getButton(page, 'Note P')).toBeInViewport({ ratio: 1 });

  await dragItem(page, pointer, 7, 9);

  await expect(getItemRows(page)).toHaveText(toRowTexts('ABCDEFGIJHKLMNOP'));
});
