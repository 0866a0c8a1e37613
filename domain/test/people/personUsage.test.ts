import { describe, expect, it } from 'vitest';
import { listPersonCandidates } from '../../src/people/personCandidates';
import { describePersonUsage, indexParticipations, type Part } from '../../src/people/personHistory';
import type { Person } from '../../src/people/personSchemas';
import type { UsageHistory } from '../../src/programs/usageHistory';
import { buildHistory, EDITED_DATE } from '../programs/usageFixtures';

const PEOPLE = ['Ana', 'Mark', 'Ruth'].map((name): Person => ({
  id: `id-${name}`,
  name,
  groups: [],
  wardId: 'ward',
  revision: 1,
  updatedAt: '',
}));

function assignPart(part: Part, name: string, personId: string | null = `id-${name}`) {
  return { assignments: [{ part, name, personId }] };
}

function listNames(part: Part, history: UsageHistory): string[] {
  return listPersonCandidates(PEOPLE, part, history).map(({ name }) => name);
}

function describeAna(part: Part, history: UsageHistory) {
  return describePersonUsage(indexParticipations(history.programs)('id-Ana', 'ana'), part, history);
}

describe('listPersonCandidates', () => {
  it('lists who never spoke first, then who spoke longest ago', () => {
    const history = buildHistory({
      '2025-01-05': assignPart('speaker', 'Mark'),
      '2026-06-07': assignPart('speaker', 'Ana'),
    });
    expect(listNames('speaker', history)).toEqual(['Ruth', 'Mark', 'Ana']);
  });

  it('lists someone with a coming talk last', () => {
    expect(listNames('speaker', buildHistory({ '2027-01-24': assignPart('speaker', 'Ana') }))).toEqual([
      'Mark',
      'Ruth',
      'Ana',
    ]);
  });

  it('keeps the organist in the speakers’ rotation', () => {
    expect(listNames('speaker', buildHistory({ '2027-01-10': assignPart('organist', 'Ana') }))[0]).toBe(
      'Ana',
    );
  });

  it.each(['presiding', 'conducting', 'organist', 'musicLeader'] as const)(
    'offers recent names first for %s, typed ones too',
    (part) => {
      const history = buildHistory({
        '2026-12-27': assignPart(part, 'Ruth', null),
        '2027-01-03': assignPart(part, 'Bishop Reyes', null),
      });
      expect(listNames(part, history)).toEqual(['Bishop Reyes', 'Ruth', 'Ana', 'Mark']);
    },
  );
});

describe('describePersonUsage', () => {
  it('counts an invocation and a benediction as one activity', () => {
    const history = buildHistory({ '2026-12-20': assignPart('benediction', 'Ana') });
    expect(describeAna('invocation', history)).toEqual({ summary: 'Prayed 3 weeks ago', flag: null });
  });

  it('does not count a prayer as a talk', () => {
    const history = buildHistory({ '2026-12-20': assignPart('benediction', 'Ana') });
    expect(describeAna('speaker', history).summary).toBe('Has not spoken yet');
  });

  it('counts a typed name for the person who has that name', () => {
    const history = buildHistory({ '2026-04-05': assignPart('speaker', 'ÁNA', null) });
    expect(describeAna('speaker', history).summary).toBe('Spoke 9 months ago');
  });

  it('does not count a namesake who has another id', () => {
    const history = buildHistory({ '2026-04-05': assignPart('speaker', 'Ana', 'id-other') });
    expect(describeAna('speaker', history).summary).toBe('Has not spoken yet');
  });

  it('flags someone on this program with their part', () => {
    expect(
      describeAna('speaker', buildHistory({ [EDITED_DATE]: assignPart('invocation', 'Ana') })).flag,
    ).toBe('Invocation');
  });

  it('flags someone on a coming program with its date', () => {
    expect(describeAna('invocation', buildHistory({ '2027-01-10': assignPart('speaker', 'Ana') })).flag).toBe(
      'Speaks Jan 10',
    );
  });
});
