import { z } from 'zod';
import {
  allowBlank,
  idSchema,
  lineSchema,
  timeSchema,
  timeZoneSchema,
  webUrlSchema,
} from '../fields/fieldSchemas';
import { LIMITS } from '../limits';
import { normalizeWardCode, WARD_CODE_PATTERN } from './wardCode';

const LATITUDE_MESSAGE = 'Latitude is a number from -90 to 90.';
const LONGITUDE_MESSAGE = 'Longitude is a number from -180 to 180.';
const latitudeSchema = z.number(LATITUDE_MESSAGE).min(-90).max(90);
const longitudeSchema = z.number(LONGITUDE_MESSAGE).min(-180).max(180);

export const wardCodeSchema = z
  .string('Enter the ward code.')
  .overwrite(normalizeWardCode)
  .regex(WARD_CODE_PATTERN, 'A ward code has 6 characters, from A–Z and 2–9.');

const hymnUrlPatternSchema = allowBlank(
  webUrlSchema.refine((pattern) => pattern.includes('{n}'), 'Put {n} where the hymn number goes.'),
);

export const wardSettingsSchema = z.object({
  name: lineSchema.min(1, 'Enter the ward’s name.'),
  meetingWeekday: z.int('Choose a day of the week.').min(0).max(6),
  meetingTime: timeSchema,
  timeZone: timeZoneSchema,
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  hymnUrlPattern: hymnUrlPatternSchema,
});
export type WardSettings = z.output<typeof wardSettingsSchema>;

const coordinatePairCheck = z.refine<{ lat?: number | null; lng?: number | null }>(
  ({ lat, lng }) => typeof lat === typeof lng,
  { path: ['lng'], error: 'Give both latitude and longitude, or neither.' },
);

export const newWardSchema = wardSettingsSchema
  .extend({
    id: idSchema.optional(),
    lat: latitudeSchema.nullable().default(null),
    lng: longitudeSchema.nullable().default(null),
  })
  .check(coordinatePairCheck);
export type NewWard = z.output<typeof newWardSchema>;

export const wardChangesSchema = wardSettingsSchema
  .extend({ moveUpcomingPrograms: z.boolean().describe('Also move coming programs to the new meetingTime') })
  .partial()
  .check(coordinatePairCheck);
export type WardChanges = z.output<typeof wardChangesSchema>;

export const wardSchema = wardSettingsSchema.extend({
  id: idSchema,
  code: z.string().nullable().describe('Null unless the caller is an admin'),
});
export type Ward = z.output<typeof wardSchema>;

export const wardPreviewSchema = wardSchema
  .pick({ id: true, name: true, meetingWeekday: true, meetingTime: true, timeZone: true })
  .extend({ distanceKm: z.number().optional() });
export type WardPreview = z.output<typeof wardPreviewSchema>;

// z.coerce.number() would read an empty parameter as 0.
const queryNumberSchema = z.string('Enter a number.').trim().min(1).transform(Number);

export const nearbyQuerySchema = z.object({
  lat: queryNumberSchema.pipe(latitudeSchema),
  lng: queryNumberSchema.pipe(longitudeSchema),
  radiusKm: queryNumberSchema
    .pipe(
      z.number(`Use a radius of at most ${LIMITS.nearbyRadiusKm} km.`).positive().max(LIMITS.nearbyRadiusKm),
    )
    .default(LIMITS.nearbyRadiusKm),
});
export type NearbyQuery = z.output<typeof nearbyQuerySchema>;
