import { describe, expect, it } from 'vitest';
import { createBlankProgram, createItem } from '../../src/programs/programContent';
import { listFilledRows } from '../../src/programs/programRows';
import { describeSlots, getFillProgress, listOpenSlots } from '../../src/programs/slots';

const PROGRAM = {
  ...createBlankProgram({ date: '2027-01-17', time: '09:00' }),
  presiding: 'Bishop Reyes',
  items: [
    createItem('1', 'openingHymn'),
    createItem('2', 'sacrament'),
    createItem('3', 'speaker'),
    createItem('4', 'restHymn', { hymnTitle: 'CS 2' }),
    createItem('5', 'musicalNumber', { personName: 'Ward choir', text: 'Be Still', accompanist: 'Ruth Kim' }),
    createItem('6', 'speaker', { text: 'Faith' }),
    createItem('7', 'closingHymn', { hymnNumber: 1300 }),
  ],
};

describe('open slots', () => {
  it('are in program order, without the organist and music leader', () => {
    expect(listOpenSlots(PROGRAM).map(({ part }) => part)).toEqual([
      'conducting',
      'openingHymn',
      'speaker',
      'speaker',
    ]);
  });

  it('do not exist on a Sunday without a meeting', () => {
    expect(listOpenSlots({ ...PROGRAM, noMeeting: true })).toEqual([]);
  });

  it('are described in one phrase', () => {
    expect(describeSlots(listOpenSlots(PROGRAM))).toBe('someone conducting, an opening hymn and 2 speakers');
  });

  it('set the fill progress', () => {
    expect(getFillProgress(PROGRAM)).toBe(0.5);
  });
});

describe('listFilledRows', () => {
  it('omits open slots, so that a topic never reads as a speaker’s name', () => {
    expect(listFilledRows(PROGRAM.items).map(({ heading }) => heading)).toEqual([
      'Administration of the Sacrament',
      'CS 2',
      'Ward choir',
      'Hymn 1300',
    ]);
  });

  it('lists a musical number’s title and accompanist under its performers', () => {
    expect(listFilledRows(PROGRAM.items)[2]?.details).toEqual(['Be Still', 'Accompanied by Ruth Kim']);
  });

  it('shows a musical number that has only a title', () => {
    expect(listFilledRows([createItem('1', 'musicalNumber', { text: 'Be Still' })])).toMatchObject([
      { heading: 'Be Still' },
    ]);
  });
});
