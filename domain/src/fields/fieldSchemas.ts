import { z } from 'zod';
import { LIMITS } from '../limits';
import { isKnownTimeZone } from '../time/wardTime';

// PostgreSQL rejects NUL and unpaired surrogates. With the u flag, the range matches unpaired ones only.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;
const SUPPORTED_YEAR = /^(19|2\d)\d\d-/;

function createTextSchema(maxLength: number) {
  return z
    .string('Enter text.')
    .trim()
    .normalize()
    .max(maxLength, `Use at most ${maxLength.toLocaleString('en-US')} characters.`)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'This has a character that can’t be saved.');
}

/** A name or title. Line breaks and repeated spaces collapse to one space. */
export const lineSchema = createTextSchema(LIMITS.nameLength).overwrite((text) => text.replace(/\s+/g, ' '));

export const noteSchema = createTextSchema(LIMITS.noteLength).overwrite((text) =>
  text.replace(/\r\n?/g, '\n'),
);

export const idSchema = z.guid('Use a UUID.').toLowerCase();

export const dateSchema = z.iso
  .date('Choose a real date.')
  .refine((date) => SUPPORTED_YEAR.test(date), 'Choose a year from 1900 to 2999.');

export const timeSchema = z
  .string('Choose a time.')
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a real time.');

export const timestampSchema = z.iso
  .datetime({ offset: true, error: 'Choose a real date and time.' })
  // Replies are in UTC, so the UTC year is the one to check. toJSON returns null for an invalid date.
  .refine(
    (timestamp) => SUPPORTED_YEAR.test(new Date(timestamp).toJSON()),
    'Choose a year from 1900 to 2999.',
  );

export const timeZoneSchema = z
  .string('Choose a time zone.')
  .refine(isKnownTimeZone, 'Choose a known time zone.');

const EMAIL_MESSAGE = 'Enter an email address, like name@example.com.';

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, 'Use at most 254 characters.')
  .check(z.email(EMAIL_MESSAGE));

/** An http(s) URL. Input without a scheme, such as "zoom.us/j/1", is read as https. */
export const webUrlSchema = createTextSchema(LIMITS.urlLength)
  .overwrite((url) => (/^[\w-]+(\.[\w-]+)+(\/|\?|$)/.test(url) ? `https://${url}` : url))
  .overwrite((url) => url.replace(/^https?:/i, (scheme) => scheme.toLowerCase()))
  .regex(/^https?:\/\/[^\s/?#]+\S*$/, 'Enter a web address that starts with https://.');

/** An optional field: a missing, null or blank value parses to null. */
export function allowBlank(schema: z.ZodType<string, string>) {
  return z
    .string('Enter text.')
    .nullish()
    .transform((text) => text?.trim() || null)
    .pipe(schema.nullable());
}
