import { formatDate, formatTime } from '@prelude/domain/time/dateLabels';
import { useAdapters } from '../../hooks/useServices';
import type { DateTimeInputProps } from '../../ports/platformViews';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { FieldBox, FieldFrame, type FieldProps } from './FieldFrame';

export type DateTimeFieldProps = FieldProps &
  Pick<DateTimeInputProps, 'mode' | 'value' | 'initialValue' | 'onChange'>;

function formatValue({ mode, value }: DateTimeFieldProps): string {
  if (value === null) return `Choose a ${mode}`;
  return mode === 'date' ? formatDate(value, 'shortFull') : formatTime(value);
}

export function DateTimeField(props: DateTimeFieldProps) {
  const { DateTimeInput } = useAdapters();
  const { hint, error, ...inputProps } = props;
  const valueText = formatValue(props);
  return (
    <FieldFrame label={props.label} hint={hint} error={error}>
      <DateTimeInput {...inputProps} valueText={valueText}>
        <FieldBox hasError={Boolean(error)}>
          <Icon name={props.mode === 'date' ? 'calendar-outline' : 'time-outline'} />
          <AppText color={props.value === null ? 'soft' : 'text'}>{valueText}</AppText>
        </FieldBox>
      </DateTimeInput>
    </FieldFrame>
  );
}
