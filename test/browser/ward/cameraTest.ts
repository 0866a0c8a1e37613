import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Locator } from '@playwright/test';
import { getLaunchOptions } from '../../support/chromium';
import { test as appTest } from '../appTest';

const FRAME_SIZE = 336;

interface CameraFixtures {
  /** Makes a screenshot of `element` the video of every camera stream that starts afterwards. */
  setCameraFrame: (element: Locator) => Promise<void>;
}

/** Runs in a Chromium whose camera plays an MJPEG file. A single JPEG is a valid one. */
export const test = appTest.extend<CameraFixtures, { videoPath: string }>({
  videoPath: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here
    async ({}, use) => {
      const directory = await mkdtemp(path.join(tmpdir(), 'prelude-camera-'));
      await use(path.join(directory, 'frame.mjpeg'));
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ videoPath }, use) =>
      use(
        getLaunchOptions([
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${videoPath}`,
        ]),
      ),
    { scope: 'worker' },
  ],

  setCameraFrame: ({ videoPath }, use) =>
    use(async (element) => {
      const box = (await element.boundingBox())!;
      const clip = {
        x: Math.round(box.x + (box.width - FRAME_SIZE) / 2),
        y: Math.round(box.y + (box.height - FRAME_SIZE) / 2),
        width: FRAME_SIZE,
        height: FRAME_SIZE,
      };
      await writeFile(videoPath, await element.page().screenshot({ type: 'jpeg', clip }));
    }),
});
