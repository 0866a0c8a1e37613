import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  computeBoundingBoxes,
  computeDistanceKm,
  formatDistance,
  type BoundingBox,
  type Coordinates,
} from '../../src/wards/distance';

function containsPoint(box: BoundingBox, { lat, lng }: Coordinates): boolean {
  return lat >= box.south && lat <= box.north && lng >= box.west && lng <= box.east;
}

test.each([
  ['the same point', { lat: 40, lng: -111 }, { lat: 40, lng: -111 }, 0],
  ['one degree of latitude', { lat: 40, lng: -111 }, { lat: 41, lng: -111 }, 111.2],
  ['one degree of longitude at 60° north', { lat: 60, lng: 10 }, { lat: 60, lng: 11 }, 55.6],
  ['across the 180th meridian', { lat: 0, lng: 179.95 }, { lat: 0, lng: -179.95 }, 11.1],
  ['pole to pole', { lat: 90, lng: 0 }, { lat: -90, lng: 0 }, 20_015.1],
])('computeDistanceKm measures %s', (_description, from, to, expectedKm) => {
  expect(computeDistanceKm(from, to)).toBeCloseTo(expectedKm, 1);
});

describe('computeBoundingBoxes', () => {
  test('returns one box that fits the radius', () => {
    expect(computeBoundingBoxes({ lat: 60, lng: 10 }, 25)).toEqual([
      {
        south: expect.closeTo(59.775),
        north: expect.closeTo(60.225),
        west: expect.closeTo(9.55),
        east: expect.closeTo(10.45),
      },
    ]);
  });

  test.each([
    ['the 180th meridian', { lat: -16.8, lng: 179.95 }, { lat: -16.8, lng: -179.95 }],
    ['a pole', { lat: 89.95, lng: 0 }, { lat: 89.95, lng: 180 }],
  ])('covers a point across %s', (_description, center, point) => {
    expect(computeBoundingBoxes(center, 25).some((box) => containsPoint(box, point))).toBe(true);
  });

  test('puts every point inside the radius in exactly one box', () => {
    const generateDegrees = (limit: number) =>
      fc.integer({ min: -limit * 1000, max: limit * 1000 }).map((millidegrees) => millidegrees / 1000);
    const centers = fc.record({ lat: generateDegrees(89), lng: generateDegrees(180) });
    const offsets = fc.record({ lat: generateDegrees(1), lng: generateDegrees(1) });
    fc.assert(
      fc.property(centers, offsets, (center, offset) => {
        const point = { lat: center.lat + offset.lat, lng: ((center.lng + offset.lng + 540) % 360) - 180 };
        const boxes = computeBoundingBoxes(center, computeDistanceKm(center, point) + 0.001);
        expect(boxes.filter((box) => containsPoint(box, point))).toHaveLength(1);
      }),
    );
  });
});

test.each([
  [0.04, 'Less than 0.1 km away'],
  [3.21, '3.2 km (2.0 mi) away'],
  [25, '25.0 km (15.5 mi) away'],
])('formatDistance shows %d km as "%s"', (distanceKm, expectedText) => {
  expect(formatDistance(distanceKm)).toBe(expectedText);
});
