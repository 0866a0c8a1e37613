import { expect, test } from 'vitest';
import logins from '../../dev/logins.json' with { type: 'json' };
import { listViolations, type Bundle } from './bundleRules';

function createBundle(platform: Bundle['platform'], extraPaths: string[], extraCode = ''): Bundle {
  return {
    platform,
    modulePaths: ['/mobile/index.ts', ...extraPaths],
    code: Buffer.from(`/auth/sign-in ${extraCode}`),
  };
}

test.each(['/dev/app/DevApp.tsx', '/test/support/apiUser.ts', '/mobile/test/support/device.ts'])(
  '%s is a violation',
  (modulePath) => {
    expect(listViolations(createBundle('web', [modulePath]))).toEqual([`contains the module ${modulePath}`]);
  },
);

test('a library’s own dev directory is no violation', () => {
  expect(listViolations(createBundle('ios', ['/node_modules/library/dev/index.js']))).toEqual([]);
});

test('a browser adapter is a violation in a phone bundle only', () => {
  const modulePaths = ['/mobile/adapters/browser/browserPrinter.ts'];

  expect(listViolations(createBundle('android', modulePaths))).toHaveLength(1);
  expect(listViolations(createBundle('web', modulePaths))).toEqual([]);
});

test('a test login in the code is a violation', () => {
  const { email } = logins.editor;

  expect(listViolations(createBundle('ios', [], email))).toEqual([`contains the string "${email}"`]);
});

test('source maps in an unknown path format are a violation', () => {
  expect(listViolations({ ...createBundle('ios', []), modulePaths: ['index.ts'] })).toHaveLength(1);
});
