import Fastify from 'fastify';
import { createApiUser } from '../../../test/support/apiUser';
import { startInProcessApi } from '../../../test/support/inProcessApi';
import { createSampleWardTeam } from '../../../test/support/wardTeam';

const api = await startInProcessApi('memory');

// A second server gives the tests what the API has no route for: seed data, and the mail and pushes that it sent.
const fixtures = Fastify();

fixtures.post<{ Body: object }>('/sample-wards', async ({ body }) => {
  const { ward, admin, editor, auxiliary, member } = await createSampleWardTeam(api, body);
  return {
    ward,
    admin: { token: admin.token },
    editor: { token: editor.token },
    auxiliary: { token: auxiliary.token },
    member: { token: member.token },
  };
});

fixtures.post('/users', async () => ({ token: (await createApiUser(api)).token }));

fixtures.get<{ Params: { email: string } }>('/mail/:email', ({ params }) =>
  api.inbox.messages.filter(({ to }) => to === params.email),
);

fixtures.get<{ Params: { pushToken: string } }>('/pushes/:pushToken', ({ params }) =>
  api.pushOutbox.takeMessages(params.pushToken),
);

process.on('disconnect', () => process.exit());
process.send!({ apiUrl: api.url, fixturesUrl: await fixtures.listen({ port: 0, host: '127.0.0.1' }) });
