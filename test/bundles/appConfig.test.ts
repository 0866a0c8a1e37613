import { existsSync, readFileSync } from 'node:fs';
import { ANNOUNCEMENT_CHANNEL_ID } from '@prelude/domain/notifications/pushTargeting';
import { beforeAll, describe, expect, test } from 'vitest';
import mobilePackage from '../../mobile/package.json' with { type: 'json' };
import { runExpoCli } from './expoCli';

let config: any;
/** The native projects' files, as the config plugins generate them. */
let ios: any;
let android: any;

beforeAll(async () => {
  config = JSON.parse(await runExpoCli(['config', '--type', 'introspect', '--json']));
  ({ ios, android } = config._internal.modResults);
});

/** Gradle merges these into the app's manifest. */
function listLibraryPermissions(): string[] {
  return Object.keys(mobilePackage.dependencies)
    .map((packageName) => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((filePath) => [
      ...readFileSync(filePath, 'utf8').matchAll(/<uses-permission\s+android:name="(.+?)"/g),
    ])
    .map((match) => match[1]!);
}

function listMergedPermissions(): string[] {
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of android.manifest.manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  return [...permissions].sort();
}

function getApplicationElement() {
  return android.manifest.manifest.application[0];
}

function getMetaDataValue(name: string): string | undefined {
  const element = getApplicationElement()['meta-data'].find(({ $ }: any) => $['android:name'] === name);
  return element?.$['android:value'];
}

test('both apps have the same identifier', () => {
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual([
    'org.prelude.app',
    'org.prelude.app',
  ]);
});

test('an API address without TLS is refused', async () => {
  await expect(runExpoCli(['config'], 'http://prelude.example')).rejects.toThrow('must start with https://');
});

describe('iOS', () => {
  test('it asks for the camera and for location in use only, in its own words', () => {
    const usageEntries = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(usageEntries)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('scan your ward’s QR code'),
      NSLocationWhenInUseUsageDescription: expect.stringContaining('find wards near you'),
    });
  });

  test('push is its only capability', () => {
    expect(Object.keys(ios.entitlements)).toEqual(['aps-environment']);
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test('it opens prelude:// links', () => {
    expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('prelude');
  });

  test('it requires TLS', () => {
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });
});

describe('Android', () => {
  test('it requests only the permissions that Prelude uses, its npm libraries included', () => {
    expect(listMergedPermissions()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
  });

  test('it opens prelude:// links', () => {
    const intentFilters = getApplicationElement().activity[0]['intent-filter'];

    expect(intentFilters.flatMap((filter: any) => filter.data ?? [])).toEqual([
      { $: { 'android:scheme': 'prelude' } },
    ]);
  });

  test('it is excluded from backups', () => {
    expect(getApplicationElement().$['android:allowBackup']).toBe('false');
  });

  test('it does not register for push before the user opts in', () => {
    expect(getMetaDataValue('firebase_messaging_auto_init_enabled')).toBe('false');
  });

  test('a push without a channel uses the announcements channel', () => {
    expect(getMetaDataValue('com.google.firebase.messaging.default_notification_channel_id')).toBe(
      ANNOUNCEMENT_CHANNEL_ID,
    );
  });

  test('AsyncStorage may hold 64 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '64',
    });
  });
});
