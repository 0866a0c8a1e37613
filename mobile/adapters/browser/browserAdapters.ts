import type { Connectivity, Links, Locator } from '../../src/ports/deviceFeatures';
import type { PlatformAdapters } from '../createAdapters';
import { createCredentialStorage } from '../credentialStorage';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { BrowserHtmlPreview } from './BrowserHtmlPreview';
import { browserNotificationPermission, createBrowserReminders } from './browserNotifications';
import { browserPrinter } from './browserPrinter';
import { BrowserQrScanner } from './BrowserQrScanner';
import { browserSharing } from './browserSharing';

const links: Links = {
  // A web page gets a new tab, so the program stays open; tel: and mailto: would leave that tab blank.
  open: (url) => Promise.resolve(window.open(url, url.startsWith('http') ? '_blank' : '_self', 'noreferrer')),
  getLaunchUrl: () => window.location.href,
  // In a browser, every incoming link is a page load.
  onIncoming: () => () => undefined,
};

const connectivity: Connectivity = {
  onChange(handler) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => handler(navigator.onLine), { signal: controller.signal });
    }
    return () => controller.abort();
  },
};

const locator: Locator = {
  getCoordinates: async () => (await import('../expoLocator')).expoLocator.getCoordinates(),
};

export function createPlatformAdapters(): PlatformAdapters {
  return {
    credentials: createCredentialStorage(window.localStorage),
    connectivity,
    links,
    locator,
    push: null,
    reminders: createBrowserReminders(),
    notificationPermission: browserNotificationPermission,
    printer: browserPrinter,
    sharing: browserSharing,
    DateTimeInput: BrowserDateTimeInput,
    HtmlPreview: BrowserHtmlPreview,
    QrScanner: BrowserQrScanner,
  };
}
