import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../Stack';
import { Touchable } from '../Touchable';
import { FieldBox, FieldFrame, type FieldProps } from './FieldFrame';

interface PickerFieldProps extends FieldProps {
  /** Empty while nothing is chosen. */
  valueText: string;
  onPress: () => void;
  onClear?: () => void;
}

/** A field whose value is chosen in a sheet. */
export function PickerField({ valueText, onPress, onClear, ...frameProps }: PickerFieldProps) {
  return (
    <FieldFrame {...frameProps}>
      <Row gap="xs">
        <Touchable
          label={`${frameProps.label}: ${valueText || 'Choose'}`}
          onPress={onPress}
          style={styles.filling}
        >
          <FieldBox hasError={Boolean(frameProps.error)}>
            <AppText color={valueText ? 'text' : 'accent'} style={[styles.filling, styles.text]}>
              {valueText || 'Choose'}
            </AppText>
            <Icon name="chevron-forward" color="soft" size={sizes.smallIcon} />
          </FieldBox>
        </Touchable>
        {onClear && valueText !== '' && (
          <IconButton
            label={`Clear ${frameProps.label}`}
            icon="close-circle-outline"
            variant="plain"
            onPress={onClear}
          />
        )}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ filling: { flex: 1 }, text: { paddingVertical: spacing.sm } });
