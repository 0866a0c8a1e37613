import { describe, expect, it } from 'vitest';
import {
  changeItemType,
  findInsertionIndex,
  moveItem,
  swapIntermediateMusic,
  updateItem,
} from '../../src/programs/itemEditing';
import { createItem } from '../../src/programs/programContent';

const hymn = createItem('hymn', 'restHymn', {
  hymnNumber: 30,
  hymnTitle: 'Come, Come, Ye Saints',
  carriedOver: true,
});
const speaker = createItem('speaker', 'speaker', {
  text: 'Faith',
  personName: 'Ruth Kim',
  carriedOver: true,
});
const benediction = createItem('benediction', 'benediction');

describe('updateItem', () => {
  it.each([{ hymnNumber: 2 }, { text: 'Verses 1 and 4' }, { carriedOver: false }])(
    'clears "From last time" on %j',
    (changes) => {
      expect(updateItem([hymn], hymn.id, changes)).toMatchObject([{ carriedOver: false }]);
    },
  );

  it('keeps a copied topic marked when only the speaker is chosen', () => {
    expect(updateItem([speaker], speaker.id, { personName: 'Ana López' })).toMatchObject([
      { carriedOver: true },
    ]);
  });
});

describe('moveItem', () => {
  it('puts the item at the given index', () => {
    expect(moveItem([hymn, speaker, benediction], hymn, 1)).toEqual([speaker, hymn, benediction]);
  });
});

describe('findInsertionIndex', () => {
  it.each([
    ['openingHymn', 1],
    ['speaker', 3],
    ['benediction', 4],
  ] as const)('puts %s at index %i, after a leading note', (type, expectedIndex) => {
    expect(findInsertionIndex([createItem('note', 'note'), speaker, hymn, benediction], type)).toBe(
      expectedIndex,
    );
  });
});

describe('swapIntermediateMusic', () => {
  it('turns a rest hymn into an empty musical number', () => {
    expect(swapIntermediateMusic(hymn)).toEqual(createItem(hymn.id, 'musicalNumber'));
  });
});

describe('changeItemType', () => {
  it('keeps the fields that both types have', () => {
    expect(changeItemType(hymn, 'closingHymn')).toEqual({ ...hymn, type: 'closingHymn' });
  });

  it('drops a hymn, and its "From last time" mark, for a type without one', () => {
    expect(changeItemType(hymn, 'speaker')).toEqual(createItem(hymn.id, 'speaker'));
  });
});
