import { Card } from '../../components/Card';
import { toOptions } from '../../components/choice';
import { FieldFrame } from '../../components/fields/FieldFrame';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextSizeControl } from '../../components/TextSizeControl';
import { usePreference } from '../../hooks/useServices';

const APPEARANCE_OPTIONS = toOptions({ system: 'Automatic', light: 'Light', dark: 'Dark' });

export function AppearanceCard() {
  const [appearance, setAppearance] = usePreference('appearance');
  const [textScale, setTextScale] = usePreference('textScale');
  return (
    <Card>
      <SegmentedControl
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={setAppearance}
      />
      <FieldFrame label="Text size">
        <TextSizeControl value={textScale} onChange={setTextScale} />
      </FieldFrame>
    </Card>
  );
}
