import { toPublicContent } from '@prelude/domain/programs/programContent';
import type { ProgramContent } from '@prelude/domain/programs/programSchemas';
import { ProgramCards } from '../../components/program/ProgramCards';
import { ProgramHeading } from '../../components/program/ProgramHeading';
import { Column } from '../../components/Stack';
import { useLinkActions } from '../../hooks/useLinkActions';
import type { CurrentWard } from '../../hooks/useWard';

/** Takes `currentWard` as a prop because it is also rendered inside a sheet. */
export function MemberPreview({
  content,
  currentWard,
}: {
  content: ProgramContent;
  currentWard: CurrentWard;
}) {
  const { openUrl } = useLinkActions();
  return (
    <Column>
      <ProgramHeading program={content} today={currentWard.today} />
      <ProgramCards
        program={toPublicContent(content)}
        hymnUrlPattern={currentWard.ward.hymnUrlPattern}
        onOpenUrl={openUrl}
      />
    </Column>
  );
}
