export interface Coordinates {
  lat: number;
  lng: number;
}

export interface BoundingBox {
  south: number;
  north: number;
  west: number;
  east: number;
}

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS_PER_DEGREE = Math.PI / 180;
const KM_PER_MILE = 1.609344;

/** Great-circle distance by the haversine formula. */
export function computeDistanceKm(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeScale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(latitudeTerm + longitudeScale * longitudeTerm));
}

/** Boxes that cover the circle around `center`: one, or two where it crosses the 180th meridian. */
export function computeBoundingBoxes(center: Coordinates, radiusKm: number): BoundingBox[] {
  const angle = radiusKm / EARTH_RADIUS_KM;
  const south = center.lat - angle / RADIANS_PER_DEGREE;
  const north = center.lat + angle / RADIANS_PER_DEGREE;
  if (south <= -90 || north >= 90) return [{ south, north, west: -180, east: 180 }];

  const halfWidth =
    Math.asin(Math.sin(angle) / Math.cos(center.lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
  return [center.lng - 360, center.lng, center.lng + 360]
    .map((lng) => ({ south, north, west: lng - halfWidth, east: lng + halfWidth }))
    .filter((box) => box.east >= -180 && box.west <= 180);
}

/** "3.2 km (2.0 mi) away". */
export function formatDistance(distanceKm: number): string {
  if (distanceKm < 0.1) return 'Less than 0.1 km away';
  return `${distanceKm.toFixed(1)} km (${(distanceKm / KM_PER_MILE).toFixed(1)} mi) away`;
}
