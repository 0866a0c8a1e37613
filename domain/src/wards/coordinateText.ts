import type { Coordinates } from './distance';

// Degrees with a decimal point or comma, then an optional degree sign and compass letter.
const ANGLE = String.raw`([+-]?\d{1,3}[.,]\d+)\s*°?\s*`;
const COORDINATE_PAIR = new RegExp(String.raw`^\(?\s*${ANGLE}([NS])?[\s,;]+${ANGLE}([EW])?\s*\)?$`);

function parseAngle(digits: string, compassLetter: string | undefined): number {
  const degrees = Number(digits.replace(',', '.'));
  return compassLetter === 'S' || compassLetter === 'W' ? -Math.abs(degrees) : degrees;
}

/** Reads a pair as map apps copy it: "40.4141, -111.7585" or "40.4141° N, 111.7585° W". */
export function parseCoordinates(text: string): Coordinates | null {
  const [, latitude, latitudeLetter, longitude, longitudeLetter] =
    COORDINATE_PAIR.exec(text.trim().toUpperCase().replace(/[−–]/g, '-')) ?? [];
  if (!latitude || !longitude) return null;
  const coordinates = {
    lat: parseAngle(latitude, latitudeLetter),
    lng: parseAngle(longitude, longitudeLetter),
  };
  return Math.abs(coordinates.lat) <= 90 && Math.abs(coordinates.lng) <= 180 ? coordinates : null;
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
