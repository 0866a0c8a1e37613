import type { ItemType } from '@prelude/domain/programs/itemTypes';
import type { IconName } from '../Icon';

export const ICON_BY_ITEM_TYPE: Record<ItemType, IconName> = {
  openingHymn: 'musical-notes-outline',
  sacramentHymn: 'musical-notes-outline',
  restHymn: 'musical-notes-outline',
  closingHymn: 'musical-notes-outline',
  invocation: 'person-outline',
  benediction: 'person-outline',
  speaker: 'mic-outline',
  musicalNumber: 'musical-note-outline',
  business: 'people-outline',
  sacrament: 'water-outline',
  note: 'reader-outline',
};
