import { API_MARKER_HEADER } from '@prelude/domain/apiMarker';
import { expect } from 'vitest';
import { describeOnEachStore } from '../support/apiSuite';
import { expectRefusal } from '../support/assertions';

describeOnEachStore('open routes', (test) => {
  test.for([
    [2, 'manual/hymns/the-spirit-of-god'],
    [1001, 'music/hymns-for-home-and-church/come-thou-fount-of-every-blessing'],
    [999, 'manual/hymns'],
    [9999, 'music/hymns-for-home-and-church'],
  ])('/hymns/%i redirects to %s', async ([hymnNumber, pagePath], { stranger }) => {
    const { status, headers } = await stranger.get(`/hymns/${hymnNumber}`);
    expect(status).toBe(302);
    expect(headers.get('location')).toBe(`https://www.churchofjesuschrist.org/study/${pagePath}?lang=eng`);
  });

  test.for(['0', '10000', '5a'])('/hymns/%s is refused', async (hymnNumber, { stranger }) => {
    expectRefusal(await stranger.get(`/hymns/${hymnNumber}`), 400, 'invalid_input', '1 to 9999');
  });

  test('/docs describes a route’s body, reply and refusal', async ({ stranger }) => {
    const { body } = await stranger.get('/docs');
    const { requestBody, responses } = body.paths['/programs/{id}'].put;
    const listRequiredFields = ({ content }: any) => content['application/json'].schema.required;

    expect(listRequiredFields(requestBody).sort()).toEqual(['date', 'items', 'time', 'wardId']);
    expect(listRequiredFields(responses[200])).toContain('revision');
    expect(listRequiredFields(responses.default)).toEqual(['code', 'message']);
  });

  test('a page on another origin may send a PUT and read the ETag', async ({ stranger }) => {
    const origin = 'https://app.example';
    const preflight = await stranger.send('OPTIONS', '/me', undefined, {
      origin,
      'access-control-request-method': 'PUT',
    });
    expect(preflight.headers.get('access-control-allow-methods')).toContain('PUT');

    const { headers } = await stranger.get('/health', { origin });
    expect(headers.get('access-control-expose-headers')).toBe(`etag, ${API_MARKER_HEADER}`);
  });

  test('the fault switch makes the API refuse, then unreachable, then normal', async ({ api, stranger }) => {
    api.faultSwitch.mode = 'refusing';
    expectRefusal(await stranger.get('/health'), 409, 'fault_switch');
    api.faultSwitch.mode = 'unreachable';
    await expect(stranger.get('/health')).rejects.toThrow('fetch failed');
    api.faultSwitch.mode = 'normal';
    expect((await stranger.get('/health')).body).toEqual({ status: 'ok' });
  });
});
