import type { ProgramRevision, WorkingProgram } from '@prelude/domain/programs/programSchemas';
import { formatTimestamp } from '@prelude/domain/time/dateLabels';
import { useState } from 'react';
import type { BadgeProps } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { ScrollScreen } from '../../components/layouts/ScrollScreen';
import { ListRow } from '../../components/ListRow';
import { LoadMore } from '../../components/LoadMore';
import { Sheet } from '../../components/overlays/Sheet';
import { QueryFallback } from '../../components/states/QueryFallback';
import { useProgramDraft } from '../../hooks/records/useProgramDraft';
import { useWorkingPrograms } from '../../hooks/records/usePrograms';
import { useRecordWriter } from '../../hooks/records/useRecordWriter';
import { useWard } from '../../hooks/useWard';
import type { RootScreenProps } from '../../navigation/routes';
import { useGoBack } from '../../navigation/useGoBack';
import { MissingRecordScreen } from '../status/MissingRecordScreen';
import { RefusalBanner } from '../status/RefusalBanner';
import { MemberPreview } from './MemberPreview';
import { PrivateNotesCard } from './PrivateNotesCard';
import { getProgramLabel } from './programLabels';
import { useRevisions } from './useRevisions';

const REPLACE_DRAFT_CONFIRMATION = {
  title: 'Replace your unsaved changes?',
  message: 'You have changes that were never saved, so they are not in History.',
  confirmLabel: 'Restore',
  isDestructive: true,
};

function getRevisionBadge(
  { revision, superseded }: ProgramRevision,
  program: WorkingProgram,
): BadgeProps | null {
  if (revision === program.publishedRevision) return { label: 'Published', tone: 'success' };
  if (revision === program.revision) return { label: 'Current' };
  return superseded ? { label: 'Not applied', tone: 'warning' } : null;
}

function ProgramHistory({ program }: { program: WorkingProgram }) {
  const currentWard = useWard();
  const goBack = useGoBack();
  const writer = useRecordWriter();
  const draft = useProgramDraft(program);
  const { revisions, paging } = useRevisions(program.id);
  const [selected, setSelected] = useState<ProgramRevision | null>(null);
  const formatSavedAt = ({ savedAt }: ProgramRevision) => formatTimestamp(savedAt, currentWard.ward.timeZone);

  function restoreRevision({ content }: ProgramRevision): void {
    setSelected(null);
    writer.submitWrite({
      record: program,
      label: getProgramLabel(content),
      commands: [{ action: 'save', kind: 'program', content }],
      successMessage: 'Version restored',
      confirmation: draft.isUnsaved ? REPLACE_DRAFT_CONFIRMATION : undefined,
      onQueued: draft.discard,
      onDone: goBack,
    });
  }

  return (
    <ScrollScreen header={<ScreenHeader title="History" subtitle={getProgramLabel(program)} />}>
      <RefusalBanner recordId={program.id} localError={writer.error} />
      {revisions ? (
        <ListCard>
          {revisions.map((revision) => (
            <ListRow
              key={revision.revision}
              icon="time-outline"
              title={formatSavedAt(revision)}
              details={[revision.savedByName]}
              badge={getRevisionBadge(revision, program)}
              onPress={() => setSelected(revision)}
            />
          ))}
        </ListCard>
      ) : (
        <QueryFallback subject="the history" error={paging.error} onRetry={paging.loadMore} />
      )}
      <LoadMore label="Show earlier versions" paging={paging} />
      {selected && (
        <Sheet
          title={formatSavedAt(selected)}
          subtitle={`Saved by ${selected.savedByName}`}
          onClose={() => setSelected(null)}
          footer={<Button label="Restore" variant="primary" onPress={() => restoreRevision(selected)} />}
        >
          <MemberPreview content={selected.content} currentWard={currentWard} />
          <PrivateNotesCard items={selected.content.items} />
        </Sheet>
      )}
    </ScrollScreen>
  );
}

export function ProgramHistoryScreen({ route }: RootScreenProps<'ProgramHistory'>) {
  const program = useWorkingPrograms().programs.find(({ id }) => id === route.params.programId);
  return program ? <ProgramHistory program={program} /> : <MissingRecordScreen title="Program" />;
}
