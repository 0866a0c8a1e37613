import { expect } from 'vitest';
import type { ApiUser } from '../../support/apiUser';
import { requireSuccess, WARD_SETTINGS } from '../../support/wardTeam';
import { describeOnEachStore } from '../support/apiSuite';
import { expectRefusal, pluckField } from '../support/assertions';

const KM_PER_LATITUDE_DEGREE = 111.195;

function createWard(user: ApiUser, settings: object) {
  return requireSuccess(user.post('/wards', { ...WARD_SETTINGS, ...settings }));
}

describeOnEachStore('Nearby', (test) => {
  test('lists a ward at 24.9 km but not at 25.1 km, nearest first', async ({ nonMember }) => {
    for (const distanceKm of [24.9, 25.1, 3, -24.8, -25.1]) {
      await createWard(nonMember, { lat: 40 + distanceKm / KM_PER_LATITUDE_DEGREE, lng: -111 });
    }
    const reply = await nonMember.get('/wards/nearby?lat=40&lng=-111&radiusKm=25');
    expect(pluckField(reply, 'distanceKm')).toEqual([3, 24.8, 24.9].map((km) => expect.closeTo(km, 2)));
  });

  test('measures east-west distance at a high latitude', async ({ nonMember }) => {
    // At 60° north a degree of longitude is half a degree of latitude.
    for (const distanceKm of [24.9, 25.1]) {
      await createWard(nonMember, { lat: 60, lng: 10 + (2 * distanceKm) / KM_PER_LATITUDE_DEGREE });
    }
    const reply = await nonMember.get('/wards/nearby?lat=60&lng=10');
    expect(pluckField(reply, 'distanceKm')).toEqual([expect.closeTo(24.9, 2)]);
  });

  test('omits a ward in the corner of the bounding box', async ({ nonMember }) => {
    await createWard(nonMember, { lat: 0.2, lng: 30.2 });
    expect((await nonMember.get('/wards/nearby?lat=0&lng=30')).body).toEqual([]);
  });

  test('searches across the 180th meridian in both directions', async ({ nonMember }) => {
    await createWard(nonMember, { name: 'Somosomo', lat: -16.8, lng: 179.95 });
    await createWard(nonMember, { name: 'Matei', lat: -16.8, lng: -179.95 });
    expect(pluckField(await nonMember.get('/wards/nearby?lat=-16.8&lng=179.99'), 'name')).toEqual([
      'Somosomo',
      'Matei',
    ]);
    expect(pluckField(await nonMember.get('/wards/nearby?lat=-16.8&lng=-179.99'), 'name')).toEqual([
      'Matei',
      'Somosomo',
    ]);
  });

  test('orders wards that share a building by meeting time', async ({ nonMember }) => {
    for (const meetingTime of ['12:00', '09:00', '10:30'])
      await createWard(nonMember, { meetingTime, lat: 33, lng: -112 });
    const reply = await nonMember.get('/wards/nearby?lat=33.01&lng=-112');
    expect(pluckField(reply, 'meetingTime')).toEqual(['09:00', '10:30', '12:00']);
  });

  test('gives neither the code nor the coordinates', async ({ nonMember }) => {
    const { id } = await createWard(nonMember, { lat: 0, lng: 0 });
    expect((await nonMember.get('/wards/nearby?lat=0&lng=0')).body).toEqual([
      { id, ...WARD_SETTINGS, distanceKm: 0 },
    ]);
  });

  test('omits a ward whose location was cleared', async ({ nonMember }) => {
    const { id } = await createWard(nonMember, { lat: 51, lng: 0 });
    await nonMember.patch(`/wards/${id}`, { lat: null, lng: null });
    expect((await nonMember.get('/wards/nearby?lat=51&lng=0')).body).toEqual([]);
  });

  test.for(['lat=40&lng=-111&radiusKm=25.1', 'lat=91&lng=0', 'lat=&lng=', 'lat=north&lng=0', 'lat=40'])(
    'refuses the query %s',
    async (query, { nonMember }) => {
      expectRefusal(await nonMember.get(`/wards/nearby?${query}`), 400, 'invalid_input');
    },
  );
});
