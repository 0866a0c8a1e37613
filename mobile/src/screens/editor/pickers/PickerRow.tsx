import type { UsageNote } from '@prelude/domain/programs/usageHistory';
import { memo } from 'react';
import { ListRow } from '../../../components/ListRow';
import { Avatar, NumberTile } from '../../../components/Tile';
import type { PickerOption } from './pickerModel';

interface PickerRowProps extends UsageNote, Pick<PickerOption, 'title' | 'hymnNumber' | 'icon'> {
  index: number;
  onChoose: (index: number) => void;
}

/** Its props are primitives, so a keystroke renders only the rows that it changes. */
export const PickerRow = memo(function PickerRow(props: PickerRowProps) {
  const { title, hymnNumber, icon, summary, flag, index, onChoose } = props;
  const avatar = icon ? undefined : <Avatar name={title} />;
  return (
    <ListRow
      icon={icon}
      leading={hymnNumber ? <NumberTile value={hymnNumber} /> : avatar}
      title={title}
      details={[summary]}
      badge={flag ? { label: flag, tone: 'warning' } : null}
      accessibleName={[hymnNumber, title, summary, flag].filter(Boolean).join(', ')}
      trailingIcon={null}
      onPress={() => onChoose(index)}
    />
  );
});
