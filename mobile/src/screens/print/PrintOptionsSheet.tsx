import type { PrintOptions } from '@prelude/domain/print/printOptions';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { DividedList } from '../../components/Card';
import { toOptions } from '../../components/choice';
import { SwitchRow } from '../../components/fields/SwitchRow';
import { Sheet } from '../../components/overlays/Sheet';
import { SegmentedControl } from '../../components/SegmentedControl';
import { usePreference } from '../../hooks/useServices';
import { LAYOUT_LABELS, PAPER_LABELS } from './printLabels';

/** `children` are further switches. */
export function PrintOptionsSheet({ onClose, children }: { onClose: () => void; children: ReactNode }) {
  const [options, setOptions] = usePreference('printOptions');
  const changeOptions = (changes: Partial<PrintOptions>) => setOptions({ ...options, ...changes });
  return (
    <Sheet
      title="Print options"
      onClose={onClose}
      footer={<Button label="Done" variant="primary" onPress={onClose} />}
    >
      <SegmentedControl
        label="Paper"
        options={toOptions(PAPER_LABELS)}
        value={options.paper}
        onChange={(paper) => changeOptions({ paper })}
      />
      <SegmentedControl
        label="Layout"
        options={toOptions(LAYOUT_LABELS)}
        value={options.layout}
        onChange={(layout) => changeOptions({ layout })}
      />
      <DividedList>
        <SwitchRow
          label="Announcements"
          value={options.includesAnnouncements}
          onChange={(includesAnnouncements) => changeOptions({ includesAnnouncements })}
        />
        <SwitchRow
          label="Missionaries"
          value={options.includesMissionaries}
          onChange={(includesMissionaries) => changeOptions({ includesMissionaries })}
        />
        {children}
      </DividedList>
    </Sheet>
  );
}
