import type { Printer } from '../../src/ports/deviceFeatures';

const FRAME_ID = 'print-frame';

/** expo-print's web version ignores `html` and prints the whole page, so this prints from a frame. */
export const browserPrinter: Printer = {
  print({ html }) {
    // Mobile browsers return from print() early, so the frame stays until the next print.
    document.getElementById(FRAME_ID)?.remove();
    const frame = document.createElement('iframe');
    Object.assign(frame, { id: FRAME_ID, srcdoc: html, tabIndex: -1, ariaHidden: 'true' });
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
    frame.sandbox.add('allow-modals', 'allow-same-origin');

    return new Promise((resolve) => {
      frame.addEventListener('load', () => resolve(frame.contentWindow?.print()));
      document.body.append(frame);
    });
  },
};
