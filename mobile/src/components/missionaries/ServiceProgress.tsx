import type { Missionary } from '@prelude/domain/missionaries/missionarySchemas';
import { formatServiceDates, getServiceStatus } from '@prelude/domain/missionaries/serviceStatus';
import { StyleSheet } from 'react-native';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { ProgressBar } from '../ProgressBar';
import { Column, Row } from '../Stack';

interface ServiceProgressProps {
  missionary: Missionary;
  today: string;
  dateStyle: 'shortMonthYear' | 'monthDayYear';
}

export function ServiceProgress({ missionary, today, dateStyle }: ServiceProgressProps) {
  const { label, isSoon, progress } = getServiceStatus(missionary, today);
  return (
    <Column gap="sm">
      {progress !== null && <ProgressBar label="Time served" progress={progress} />}
      <Row gap="xs" wraps style={styles.dates}>
        <AppText variant="detail" color="soft">
          {formatServiceDates(missionary, dateStyle)}
        </AppText>
        {isSoon ? (
          <Badge label={label} tone="success" />
        ) : (
          <AppText variant="detail" color="soft">
            {label}
          </AppText>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ dates: { justifyContent: 'space-between' } });
