import { zodResolver } from '@hookform/resolvers/zod';
import { formatCoordinates, parseCoordinates } from '@prelude/domain/wards/coordinateText';
import { wardSettingsSchema, type WardSettings } from '@prelude/domain/wards/wardSchemas';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

const wardFormSchema = wardSettingsSchema
  .omit({ lat: true, lng: true })
  .extend({ isListed: z.boolean(), coordinates: z.string() })
  .refine(({ isListed, coordinates }) => !isListed || parseCoordinates(coordinates) !== null, {
    path: ['coordinates'],
    error: 'Enter the latitude, then the longitude, like 40.4141, -111.7585.',
  })
  .transform(({ isListed, coordinates, ...settings }): WardSettings => {
    const location = isListed ? parseCoordinates(coordinates) : null;
    return { ...settings, lat: location?.lat ?? null, lng: location?.lng ?? null };
  });

function formatLocation({ lat, lng }: WardSettings): string {
  return lat === null || lng === null ? '' : formatCoordinates({ lat, lng });
}

/** The fields of `submitted` that differ from `initial`. `lat` and `lng` are included only as a pair. */
export function pickChangedSettings(initial: WardSettings, submitted: WardSettings): Partial<WardSettings> {
  const { lat, lng, ...fields } = submitted;
  const changes = Object.fromEntries(
    Object.entries(fields).filter(([key, value]) => value !== initial[key as keyof typeof fields]),
  );
  // The form rounds coordinates, so they are compared as it displays them.
  return formatLocation(submitted) === formatLocation(initial) ? changes : { ...changes, lat, lng };
}

export function useWardForm(settings: WardSettings) {
  const { name, meetingWeekday, meetingTime, timeZone, hymnUrlPattern } = settings;
  const coordinates = formatLocation(settings);
  const defaultValues = {
    name,
    meetingWeekday,
    meetingTime,
    timeZone,
    hymnUrlPattern,
    isListed: coordinates !== '',
    coordinates,
  };
  return useForm({ resolver: zodResolver(wardFormSchema), defaultValues });
}
export type WardForm = ReturnType<typeof useWardForm>;
