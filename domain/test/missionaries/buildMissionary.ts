import type { Missionary } from '../../src/missionaries/missionarySchemas';

export function buildMissionary(fields: Partial<Missionary> = {}): Missionary {
  return {
    id: 'missionary-1',
    wardId: 'ward-1',
    revision: 1,
    updatedAt: '2024-09-01T00:00:00.000Z',
    name: 'Sister Mia Kim',
    mission: 'Japan Kobe Mission',
    kind: 'fullTime',
    startDate: '2024-09-18',
    endDate: '2026-03-18',
    cameHome: false,
    writeNote: 'Reads email on Mondays.',
    email: 'mia.kim@example.org',
    mailingAddress: '4-6-28 Shinohara Honmachi\nKobe',
    phone: '801-555-0142',
    ...fields,
  };
}
