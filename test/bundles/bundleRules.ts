import logins from '../../dev/logins.json' with { type: 'json' };

export const PLATFORMS = ['ios', 'android', 'web'] as const;

export interface Bundle {
  platform: (typeof PLATFORMS)[number];
  /** From the source maps, relative to the repository, as in "/mobile/index.ts". */
  modulePaths: string[];
  /** JavaScript or Hermes bytecode. Both hold an ASCII string as its plain bytes. */
  code: Buffer;
}

const ENTRY_PATH = '/mobile/index.ts';
const DEV_MODULE = /^\/(dev|test|(domain|backend|mobile)\/test)\//;
const BROWSER_MODULE = /^\/(mobile\/adapters\/browser|node_modules\/react-native-web)\//;
const DEV_STRINGS = ['/dev/sign-in', ...Object.values(logins).map(({ email }) => email)];
const PRODUCTION_STRING = '/auth/sign-in';

export function listViolations({ platform, modulePaths, code }: Bundle): string[] {
  // A change in the export's format would otherwise make every search below pass.
  if (!modulePaths.includes(ENTRY_PATH)) return [`the source maps do not list ${ENTRY_PATH}`];
  if (!code.includes(PRODUCTION_STRING)) return [`the code does not contain "${PRODUCTION_STRING}"`];

  const forbiddenPatterns = platform === 'web' ? [DEV_MODULE] : [DEV_MODULE, BROWSER_MODULE];
  const forbiddenPaths = modulePaths.filter((modulePath) =>
    forbiddenPatterns.some((pattern) => pattern.test(modulePath)),
  );
  return [
    ...forbiddenPaths.map((modulePath) => `contains the module ${modulePath}`),
    ...DEV_STRINGS.filter((text) => code.includes(text)).map((text) => `contains the string "${text}"`),
  ];
}
