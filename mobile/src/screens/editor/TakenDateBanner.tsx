import { formatDate } from '@prelude/domain/time/dateLabels';
import { Button } from '../../components/Button';
import { Banner } from '../../components/states/Banner';

export function TakenDateBanner({ date, onOpenProgram }: { date: string; onOpenProgram: () => void }) {
  return (
    <Banner
      tone="warning"
      icon="calendar-outline"
      title={`${formatDate(date, 'monthDay')} already has a program`}
      message="Open it, or choose another date."
    >
      <Button label="Open that program" variant="primary" onPress={onOpenProgram} />
    </Banner>
  );
}
