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

export function useWardForm({
  name,
  meetingWeekday,
  meetingTime,
  timeZone,
  hymnUrlPattern,
  lat,
  lng,
}: WardSettings) {
  const coordinates = lat === null || lng === null ? '' : formatCoordinates({ lat, lng });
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
