import type { UsageNote } from '@prelude/domain/programs/usageHistory';
import type { ChoiceOption } from '../../../components/choice';
import type { IconName } from '../../../components/Icon';

export interface PickerOption {
  title: string;
  /** The row shows `hymnNumber`, else `icon`, else the initials of `title`. */
  hymnNumber?: number | null;
  icon?: IconName;
  /** Lazy, because only the rows on screen need it. */
  getNote: () => UsageNote;
  choose: () => void;
}

/** What the picker shows for one query and filter. */
export interface PickerModel {
  placeholder: string;
  filters: readonly ChoiceOption<string>[];
  filter: string;
  options: PickerOption[];
  error?: string;
  emptyMessage?: string;
}

export interface PickerInput {
  query: string;
  /** Null until the user picks one. */
  filter: string | null;
}
