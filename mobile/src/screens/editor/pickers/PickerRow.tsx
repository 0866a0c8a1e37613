import type { UsageNote } from '@prelude/domain/programs/usageHistory';
import { memo } from 'react';
import { ListRow } from '../../../components/ListRow';
import { Avatar } from '../../../components/Tile';
import type { PickerOption } from './pickerModel';

interface PickerRowProps extends UsageNote, Pick<PickerOption, 'title' | 'hymnNumber' | 'icon'> {
  index: number;
  onChoose: (index: number) => void;
}

/** Its props are primitives, so a keystroke renders only the rows that it changes. */
export const PickerRow = memo(function PickerRow(props: PickerRowProps) {
  const { title, hymnNumber, icon, summary, flag, index, onChoose } = props;
  return (
    <ListRow
      number={hymnNumber}
      icon={icon}
      leading={icon ? undefined : <Avatar name={title} />}
      title={title}
      details={[summary]}
      badge={flag ? { label: flag, tone: 'warning' } : null}
      trailingIcon={null}
      onPress={() => onChoose(index)}
    />
  );
});
