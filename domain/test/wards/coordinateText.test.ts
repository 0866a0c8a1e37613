import { expect, test } from 'vitest';
import { formatCoordinates, parseCoordinates } from '../../src/wards/coordinateText';

test.each([
  ['40.4141, -111.7585', 40.4141, -111.7585],
  ['40.4141,-111.7585', 40.4141, -111.7585],
  [' (40.4141\t−111.7585) ', 40.4141, -111.7585],
  ['40.4141° N, 111.7585° W', 40.4141, -111.7585],
  ['33.87 s 151.21 e', -33.87, 151.21],
  ['52,52; 13,405', 52.52, 13.405],
  ['52,52, 13,405', 52.52, 13.405],
  ['40, -111', 40, -111],
  ['0, 0', 0, 0],
  [`40°24'50.8"N 111°45'30.6"W`, 40.4141, -111.7585],
])('parseCoordinates reads %j', (text, lat, lng) => {
  expect(parseCoordinates(text)).toEqual({ lat: expect.closeTo(lat, 4), lng: expect.closeTo(lng, 4) });
});

test.each([
  ['empty text', ''],
  ['one number', '40.4141'],
  ['one number with a decimal comma', '40,41'],
  ['three numbers', '40.4, -111.7, 12.5'],
  ['a latitude above 90', '90.1, 0.0'],
  ['a longitude below -180', '0.0, -180.1'],
  ['the longitude first', '13.4 E, 52.5 N'],
  ['a street address', '100 N 200 E Provo'],
])('parseCoordinates rejects %s', (_description, text) => {
  expect(parseCoordinates(text)).toBeNull();
});

test('formatted coordinates parse back, rounded to five decimals', () => {
  expect(parseCoordinates(formatCoordinates({ lat: -21.1393549, lng: 180 }))).toEqual({
    lat: -21.13935,
    lng: 180,
  });
});
