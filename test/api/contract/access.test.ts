import { expect } from 'vitest';
import { requireSuccess } from '../../support/wardTeam';
import { describeOnEachStore } from '../support/apiSuite';
import { createPublishedRecord, createSubmittedAnnouncement } from '../support/records';
import { ACTOR_NAMES, createActors } from './routeActors';
import { sendRouteRequest } from './routeRequests';
import { prepareRouteRequest, ROUTE_TABLE } from './routeTable';

describeOnEachStore('access', (test) => {
  test('every route has a row in the route table', async ({ stranger }) => {
    const { paths } = await requireSuccess(stranger.get('/docs'));
    const routes = Object.keys(paths).flatMap((path) =>
      Object.keys(paths[path]).map((method) => `${method.toUpperCase()} ${path}`),
    );
    expect(Object.keys(ROUTE_TABLE).sort()).toEqual(routes.sort());
  });

  test.for(Object.entries(ROUTE_TABLE))('%s', async ([route, [allowedActors]], { api, tables }) => {
    const actors = await createActors(api);
    for (const actorName of ACTOR_NAMES) {
      const request = await prepareRouteRequest(route, actors, actorName);
      const send = () => sendRouteRequest(actors[actorName], route, request);

      if (allowedActors.includes(actorName)) {
        expect((await send()).status, actorName).toBeLessThan(400);
      } else {
        const dump = await tables.dump();
        expect((await send()).status, actorName).toBe(actorName === 'stranger' ? 401 : 403);
        expect(await tables.dump(), actorName).toEqual(dump);
      }
    }
  });

  test('no read gives an editor another user’s address', async ({ api }) => {
    const actors = await createActors(api);
    const { ward, admin, auxiliary, editor } = actors;
    await createPublishedRecord(admin, 'announcements', ward);
    await createSubmittedAnnouncement(auxiliary, ward);

    for (const route of Object.keys(ROUTE_TABLE).filter((key) => key.startsWith('GET'))) {
      const { text } = await sendRouteRequest(
        editor,
        route,
        await prepareRouteRequest(route, actors, 'editor'),
      );
      expect(text.replace(editor.email, ''), route).not.toContain('@example.org');
    }
  });
});
