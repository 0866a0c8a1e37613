export const ITEM_TYPES = [
  'openingHymn',
  'sacramentHymn',
  'restHymn',
  'closingHymn',
  'invocation',
  'benediction',
  'speaker',
  'musicalNumber',
  'business',
  'sacrament',
  'note',
] as const;
export type ItemType = (typeof ITEM_TYPES)[number];

export const ITEM_TYPE_LABELS: Record<ItemType, string> = {
  openingHymn: 'Opening hymn',
  sacramentHymn: 'Sacrament hymn',
  restHymn: 'Rest hymn',
  closingHymn: 'Closing hymn',
  invocation: 'Invocation',
  benediction: 'Benediction',
  speaker: 'Speaker',
  musicalNumber: 'Musical number',
  business: 'Ward business',
  sacrament: 'Sacrament',
  note: 'Note',
};

const HYMN_TYPES: readonly string[] = [
  'openingHymn',
  'sacramentHymn',
  'restHymn',
  'closingHymn',
] satisfies ItemType[];

export function isHymnType(type: string): boolean {
  return HYMN_TYPES.includes(type);
}

export function isPrayerType(type: string): boolean {
  return type === 'invocation' || type === 'benediction';
}
