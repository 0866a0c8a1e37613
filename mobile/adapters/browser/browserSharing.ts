import type { Sharing } from '../../src/ports/deviceFeatures';

export const browserSharing: Sharing = {
  copyText: (text) => navigator.clipboard.writeText(text),

  async shareText(text) {
    if (typeof navigator.share !== 'function') {
      await navigator.clipboard.writeText(text);
      return 'copied';
    }
    await navigator.share({ text }).catch((error: Error) => {
      // AbortError means that the user closed the share sheet.
      if (error.name !== 'AbortError') throw error;
    });
    return 'shared';
  },

  async saveJsonFile(fileName, json) {
    const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
  },
};
