import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';

const TEXT_SCALES = [1, 1.15, 1.3, 1.5, 1.75, 2];

export function TextSizeControl({
  value,
  onChange,
}: {
  value: number;
  onChange: (textScale: number) => void;
}) {
  const smallerScale = TEXT_SCALES.filter((scale) => scale < value).at(-1);
  const largerScale = TEXT_SCALES.find((scale) => scale > value);
  return (
    <Row>
      <IconButton
        label="Smaller text"
        icon="remove"
        variant="primary"
        isDisabled={!smallerScale}
        onPress={() => onChange(smallerScale ?? value)}
      />
      <Column fills aria-live="polite">
        <AppText variant="heading" isCentered>
          {Math.round(value * 100)}%
        </AppText>
      </Column>
      <IconButton
        label="Larger text"
        icon="add"
        variant="primary"
        isDisabled={!largerScale}
        onPress={() => onChange(largerScale ?? value)}
      />
    </Row>
  );
}
