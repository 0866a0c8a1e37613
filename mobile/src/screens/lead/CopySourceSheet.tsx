import { getProgramTitle } from '@prelude/domain/programs/programContent';
import type { WorkingProgram } from '@prelude/domain/programs/programSchemas';
import { formatDate } from '@prelude/domain/time/dateLabels';
import { DividedList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { LoadMore } from '../../components/LoadMore';
import { Sheet } from '../../components/overlays/Sheet';
import { DateTile } from '../../components/Tile';
import { useWorkingPrograms } from '../../hooks/records/usePrograms';

interface CopySourceSheetProps {
  onChoose: (program: WorkingProgram) => void;
  onClose: () => void;
}

export function CopySourceSheet({ onChoose, onClose }: CopySourceSheetProps) {
  const { programs, paging } = useWorkingPrograms();
  return (
    <Sheet title="Copy a program" subtitle="Items and hymns are kept. People are cleared." onClose={onClose}>
      <DividedList>
        {[...programs].reverse().map((program) => (
          <ListRow
            key={program.id}
            leading={<DateTile date={program.date} />}
            title={getProgramTitle(program)}
            details={[formatDate(program.date, 'monthDayYear')]}
            onPress={() => onChoose(program)}
          />
        ))}
      </DividedList>
      <LoadMore label="Show earlier programs" paging={paging} />
    </Sheet>
  );
}
