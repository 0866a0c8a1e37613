import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { BUILT_IN_TEMPLATES, suggestTemplate } from '../../src/programs/builtInTemplates';
import {
  applyTemplate,
  applyWardTemplate,
  copyProgram,
  createTemplate,
} from '../../src/programs/copyProgram';
import { createBlankProgram, createItem, toPublicContent } from '../../src/programs/programContent';
import { programContentSchema, type ProgramContent } from '../../src/programs/programSchemas';

const SCHEDULE = { date: '2027-01-17', time: '10:30' };
const SOURCE: ProgramContent = {
  ...createBlankProgram({ date: '2027-01-10', time: '09:00' }),
  presiding: 'PERSON',
  conducting: 'PERSON',
  organist: 'PERSON',
  musicLeader: 'PERSON',
  theme: 'Faith',
  streamUrl: 'https://stream.example/ward',
  items: [
    createItem('1', 'openingHymn', { hymnNumber: 2, hymnTitle: 'The Spirit of God' }),
    createItem('2', 'business', { privateNote: 'PRIVATE' }),
    createItem('3', 'note', { text: 'Baby blessing', personName: 'PERSON' }),
    createItem('4', 'speaker', { personId: 'PERSON', personName: 'PERSON' }),
    createItem('5', 'musicalNumber', { text: 'Be Still', personName: 'PERSON', accompanist: 'PERSON' }),
  ],
};
const copy = copyProgram(SOURCE, SCHEDULE, randomUUID);
const template = createTemplate('Usual', SOURCE);

describe.each([
  ['a copy', copy],
  ['a saved template', template],
  ['a program from a template', applyTemplate(SOURCE, SCHEDULE, randomUUID)],
])('%s', (_description, result) => {
  it('keeps the items, hymns and text', () => {
    expect(result.items).toMatchObject(
      SOURCE.items.map(({ type, text, hymnNumber, hymnTitle }) => ({ type, text, hymnNumber, hymnTitle })),
    );
  });

  it('holds no person', () => {
    expect(JSON.stringify(result)).not.toContain('PERSON');
  });

  it('holds no private note', () => {
    expect(JSON.stringify(result)).not.toContain('PRIVATE');
  });
});

describe('copyProgram', () => {
  it('takes the new schedule, keeps the stream link and drops the theme', () => {
    expect(copy).toMatchObject({ ...SCHEDULE, streamUrl: SOURCE.streamUrl, theme: '' });
  });

  it('drops the title of a meeting', () => {
    expect(copyProgram({ ...SOURCE, title: 'Ward conference' }, SCHEDULE, randomUUID).title).toBe('');
  });

  it('keeps the title of a Sunday without a ward meeting', () => {
    const source = { ...SOURCE, title: 'Stake conference', noMeeting: true };
    expect(copyProgram(source, SCHEDULE, randomUUID).title).toBe('Stake conference');
  });

  it('marks only the items that bring a hymn or text', () => {
    expect(copy.items.map(({ carriedOver }) => carriedOver)).toEqual([true, false, true, false, true]);
  });

  it('gives every item a new id', () => {
    expect(new Set([...SOURCE.items, ...copy.items].map(({ id }) => id)).size).toBe(10);
  });
});

describe('applyWardTemplate', () => {
  it('marks only the items that bring a hymn or text', () => {
    const { items } = applyWardTemplate(template, SCHEDULE, randomUUID);
    expect(items.map(({ carriedOver }) => carriedOver)).toEqual([true, false, true, false, true]);
  });
});

describe('toPublicContent', () => {
  it('drops private notes and editing marks', () => {
    expect(JSON.stringify(toPublicContent(SOURCE))).not.toMatch(/PRIVATE|privateNote|carriedOver/);
  });
});

describe('built-in templates', () => {
  it.each(Object.values(BUILT_IN_TEMPLATES))('$name makes a valid program', (builtInTemplate) => {
    expect(
      programContentSchema.safeParse(applyTemplate(builtInTemplate, SCHEDULE, randomUUID)).error,
    ).toBeUndefined();
  });

  it('orders a sacrament meeting as usual', () => {
    expect(BUILT_IN_TEMPLATES.sacrament.items.map(({ type }) => type).join(' ')).toBe(
      'openingHymn invocation business sacramentHymn sacrament speaker speaker restHymn speaker closingHymn benediction',
    );
  });

  it('makes a Sunday without a meeting from a title and one note', () => {
    expect(applyTemplate(BUILT_IN_TEMPLATES.noMeeting, SCHEDULE, randomUUID)).toMatchObject({
      noMeeting: true,
      title: 'Stake conference',
      items: [{ type: 'note' }],
    });
  });

  it.each([
    ['2027-02-07', 'Fast and testimony'],
    ['2027-08-01', 'Fast and testimony'],
    ['2027-08-08', 'Sacrament meeting'],
    ['2027-02-06', 'Sacrament meeting'],
  ])('suggests for %s: %s', (date, name) => {
    expect(suggestTemplate(date).name).toBe(name);
  });
});
