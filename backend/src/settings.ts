import { z } from 'zod';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

function isSecureOrigin(text: string): boolean {
  const url = URL.canParse(text) ? new URL(text) : undefined;
  return url?.pathname === '/' && (url.protocol === 'https:' || LOOPBACK_HOSTS.includes(url.hostname));
}

const settingsSchema = z.object({
  DATABASE_URL: z.string('must be a postgresql:// URL').regex(/^postgres(ql)?:\/\//),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3333),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: z
    .string('must be an https:// origin without a path (http:// is allowed on loopback)')
    .refine(isSecureOrigin, 'must be an https:// origin without a path (http:// is allowed on loopback)')
    .transform((url) => new URL(url).origin),
  APP_SECRET: z.string('must be a random string of at least 32 characters').min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('must be a sender address, such as "Prelude <prelude@example.org>"').includes('@'),
  PUSH_RELAY_URL: z.url({ protocol: /^https?$/, error: 'must be an http(s):// URL' }).optional(),
  IOS_BUNDLE_ID: z.string().default('org.prelude.app'),
  WEB_ROOT: z.string().default('mobile/dist/web'),
  TRUST_PROXY: z.union([z.stringbool({ truthy: ['true'], falsy: ['false'] }), z.string()]).default(false),
});
export type Settings = z.output<typeof settingsSchema>;

/** Throws an error that names every missing or invalid variable. An empty variable counts as missing. */
export function parseSettings(environment: NodeJS.ProcessEnv): Settings {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const result = settingsSchema.safeParse(variables);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `  ${name} ${name in variables ? '' : 'is missing: it '}${message}`;
  });
  throw new Error(['invalid settings', ...problems].join('\n'));
}
