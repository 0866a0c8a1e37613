import { GROUP_LABELS, GROUPS } from '@prelude/domain/access/groups';
import { lineSchema } from '@prelude/domain/fields/fieldSchemas';
import type { PersonCandidate, PersonChoice } from '@prelude/domain/people/personCandidates';
import { describePersonUsage, type Part } from '@prelude/domain/people/personHistory';
import type { UsageHistory } from '@prelude/domain/programs/usageHistory';
import { normalizeForSearch, partitionMatches } from '@prelude/domain/text/search';
import { toOptions } from '../../../components/choice';
import type { PickerInput, PickerModel, PickerOption } from './pickerModel';

const FILTERS = toOptions({ all: 'All', ...GROUP_LABELS });

interface PersonPickerOptions {
  input: PickerInput;
  part: Part;
  candidates: readonly PersonCandidate[];
  history: UsageHistory;
  onChoose: (choice: PersonChoice) => void;
  onAddToWardList: (name: string) => void;
}

function buildTypedOptions(
  name: string,
  { candidates, onChoose, onAddToWardList }: PersonPickerOptions,
): PickerOption[] {
  const typedOption: PickerOption = {
    title: `Use “${name}”`,
    icon: 'create-outline',
    getNote: () => ({ summary: 'On this program only', flag: null }),
    choose: () => onChoose({ personId: null, name }),
  };
  const addedOption: PickerOption = {
    title: `Add “${name}” to the ward list`,
    icon: 'person-add-outline',
    getNote: () => ({ summary: 'And use it here', flag: null }),
    choose: () => onAddToWardList(name),
  };
  const searchText = normalizeForSearch(name);
  const isOnWardList = candidates.some(
    (candidate) => candidate.personId !== null && candidate.searchText === searchText,
  );
  return isOnWardList ? [typedOption] : [typedOption, addedOption];
}

export function buildPersonPicker(pickerOptions: PersonPickerOptions): PickerModel {
  const { input, part, candidates, history, onChoose } = pickerOptions;
  const group = GROUPS.find((candidateGroup) => candidateGroup === input.filter);
  const groupCandidates = group ? candidates.filter(({ groups }) => groups.includes(group)) : candidates;
  const typedName = lineSchema.safeParse(input.query);

  const toOption = ({ personId, name, participations }: PersonCandidate): PickerOption => ({
    title: name,
    getNote: () => describePersonUsage(participations, part, history),
    choose: () => onChoose({ personId, name }),
  });

  const { wordStartMatches, midWordMatches } = partitionMatches(groupCandidates, input.query);
  const offersTypedName = typedName.data && !wordStartMatches.some(({ name }) => name === typedName.data);
  const typedOptions = offersTypedName ? buildTypedOptions(typedName.data, pickerOptions) : [];

  return {
    placeholder: part === 'musicalNumber' ? 'Search, or type performers' : 'Search, or type any name',
    filters: FILTERS,
    filter: group ?? 'all',
    // Enter takes the first option, and "Dan Christensen" must not become Jordan Christensen.
    options: [...wordStartMatches.map(toOption), ...typedOptions, ...midWordMatches.map(toOption)],
    error: typedName.error?.issues[0]?.message,
    emptyMessage: group
      ? `No one on the ward list is in ${GROUP_LABELS[group]} yet.`
      : 'Type a name. Names that you add to the ward list will be here next time.',
  };
}
