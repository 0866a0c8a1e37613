import type { Page } from '@playwright/test';

const MOVE_STEP_COUNT = 12;

interface Point {
  x: number;
  y: number;
}

export interface Pointer {
  press: (point: Point) => Promise<unknown>;
  move: (point: Point) => Promise<unknown>;
  release: () => Promise<unknown>;
}

export async function createPointer(page: Page, pointerType: 'mouse' | 'touch'): Promise<Pointer> {
  if (pointerType === 'mouse') {
    return {
      press: ({ x, y }) => page.mouse.move(x, y).then(() => page.mouse.down()),
      move: ({ x, y }) => page.mouse.move(x, y),
      release: () => page.mouse.up(),
    };
  }
  const session = await page.context().newCDPSession(page);
  return {
    press: (point) => session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] }),
    move: (point) => session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] }),
    release: () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  };
}

function waitForFrame(page: Page): Promise<unknown> {
  return page.evaluate(() => new Promise(requestAnimationFrame));
}

export async function getHandleCenter(page: Page, index: number): Promise<Point> {
  const box = await page.getByTestId('drag-handle').nth(index).boundingBox();
  if (!box) throw new Error(`The drag handle at index ${index} is not rendered.`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Presses at `start` and moves vertically to `endY`, one step per frame. The pointer stays pressed. */
export async function pressAndMove(page: Page, pointer: Pointer, start: Point, endY: number): Promise<void> {
  await pointer.press(start);
  for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
    await waitForFrame(page);
    await pointer.move({ x: start.x, y: start.y + ((endY - start.y) * step) / MOVE_STEP_COUNT });
  }
  await waitForFrame(page);
}

export async function dragItem(
  page: Page,
  pointer: Pointer,
  fromIndex: number,
  toIndex: number,
): Promise<void> {
  // Rows ignore the pointer until the previous drop has settled.
  await page.getByTestId('drag-handle').nth(fromIndex).hover();
  const end = await getHandleCenter(page, toIndex);
  await pressAndMove(page, pointer, await getHandleCenter(page, fromIndex), end.y);
  await pointer.release();
}
