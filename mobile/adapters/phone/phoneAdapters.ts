import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import type { ApiClient } from '../../src/ports/apiClient';
import type { Links } from '../../src/ports/deviceFeatures';
import { CameraQrScanner } from '../CameraQrScanner';
import type { PlatformAdapters } from '../createAdapters';
import { createCredentialStorage } from '../credentialStorage';
import { expoLocator } from '../expoLocator';
import { phoneConnectivity } from './phoneConnectivity';
import { PhoneDateTimeInput } from './PhoneDateTimeInput';
import { PhoneHtmlPreview } from './PhoneHtmlPreview';
import { phoneNotificationPermission } from './phoneNotificationPermission';
import { phonePrinter } from './phonePrinter';
import { createPhonePushGateway } from './phonePushGateway';
import { phoneReminders } from './phoneReminders';
import { phoneSharing } from './phoneSharing';

const links: Links = {
  open: (url) => Linking.openURL(url),
  getLaunchUrl: () => Linking.getLinkingURL(),
  onIncoming(handler) {
    const subscription = Linking.addEventListener('url', ({ url }) => handler(url));
    return () => subscription.remove();
  },
};

export function createPlatformAdapters(api: ApiClient): PlatformAdapters {
  const credentials = createCredentialStorage({
    getItem: (key) => SecureStore.getItemAsync(key),
    // iOS can launch the app while the phone is locked; the default keychain class is unreadable then.
    setItem: (key, value) =>
      SecureStore.setItemAsync(key, value, {
        keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      }),
  });
  return {
    credentials,
    connectivity: phoneConnectivity,
    links,
    push: createPhonePushGateway({ api, credentials }),
    reminders: phoneReminders,
    notificationPermission: phoneNotificationPermission,
    printer: phonePrinter,
    sharing: phoneSharing,
    locator: expoLocator,
    DateTimeInput: PhoneDateTimeInput,
    HtmlPreview: PhoneHtmlPreview,
    QrScanner: CameraQrScanner,
  };
}
