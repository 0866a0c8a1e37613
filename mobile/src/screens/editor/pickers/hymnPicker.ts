import { searchHymns, type HymnChoice, type HymnFilter } from '@prelude/domain/hymns/hymnSearch';
import { describeHymnUsage, sortByLastUse } from '@prelude/domain/hymns/hymnUsage';
import type { UsageHistory } from '@prelude/domain/programs/usageHistory';
import type { ChoiceOption } from '../../../components/choice';
import type { PickerInput, PickerModel } from './pickerModel';

const ALL: ChoiceOption<HymnFilter> = { value: 'all', label: 'All hymns' };
const SACRAMENT: ChoiceOption<HymnFilter> = { value: 'sacrament', label: 'Sacrament' };
const NEW: ChoiceOption<HymnFilter> = { value: 'new', label: 'New hymns' };

interface HymnPickerOptions {
  input: PickerInput;
  isSacramentSlot: boolean;
  history: UsageHistory;
  onChoose: (choice: HymnChoice) => void;
}

export function buildHymnPicker({
  input,
  isSacramentSlot,
  history,
  onChoose,
}: HymnPickerOptions): PickerModel {
  const filters = isSacramentSlot ? ([SACRAMENT, ALL, NEW] as const) : ([ALL, NEW, SACRAMENT] as const);
  const filter = (filters.find(({ value }) => value === input.filter) ?? filters[0]).value;
  const { options, error } = searchHymns(input.query, filter);
  // A ward rotates through the few sacrament hymns. The longer lists are browsed by number.
  const isRotation = filter === 'sacrament' && input.query.trim() === '';
  const hymns = isRotation ? sortByLastUse(options, history) : options;

  return {
    placeholder: 'Number or title',
    filters,
    filter,
    error,
    options: hymns.map(({ hymnNumber, hymnTitle, isCustom }) => ({
      title: isCustom ? `Use “${hymnTitle ?? `Hymn ${hymnNumber}`}”` : (hymnTitle ?? ''),
      hymnNumber,
      icon: 'create-outline',
      getNote: () => {
        if (hymnNumber === null) return { summary: 'A title without a number or link', flag: null };
        return isCustom
          ? { summary: 'Not in Prelude’s hymn list', flag: null }
          : describeHymnUsage(hymnNumber, history);
      },
      choose: () => onChoose({ hymnNumber, hymnTitle }),
    })),
  };
}
