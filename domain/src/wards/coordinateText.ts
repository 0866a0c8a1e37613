import type { Coordinates } from './distance';

const DECIMAL = String.raw`\d{1,3}(?:[.,]\d+)?`;
// Degrees, then optional minutes and seconds.
const ANGLE = String.raw`[+-]?${DECIMAL}(?: ?°(?: ?${DECIMAL}['′’](?: ?${DECIMAL}["″”])?)?)?`;
const COORDINATE_PAIR = new RegExp(String.raw`^\(? ?(${ANGLE}(?: ?[NS])?)[ ,;]+(${ANGLE}(?: ?[EW])?) ?\)?$`);
/** "40,41" is more likely one number with a decimal comma than a pair. */
const SINGLE_NUMBER = /^[+-]?\d+,\d+$/;

function parseAngle(text: string): number {
  const numbers = text.replaceAll(',', '.').match(/[\d.]+/g) ?? [];
  const [degrees = 0, minutes = 0, seconds = 0] = numbers.map(Number);
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  return /[-SW]/.test(text) ? -magnitude : magnitude;
}

/** Reads a pair as map apps copy it: `40.4141, -111.7585`, `40.4141° N, 111.7585° W` or `40°24'51"N 111°45'31"W`. */
export function parseCoordinates(text: string): Coordinates | null {
  const normalizedText = text.trim().toUpperCase().replace(/\s+/g, ' ').replace(/[−–]/g, '-');
  const [, latitude, longitude] = COORDINATE_PAIR.exec(normalizedText) ?? [];
  if (!latitude || !longitude || SINGLE_NUMBER.test(normalizedText)) return null;
  const coordinates = { lat: parseAngle(latitude), lng: parseAngle(longitude) };
  return Math.abs(coordinates.lat) <= 90 && Math.abs(coordinates.lng) <= 180 ? coordinates : null;
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
