import { normalizeForSearch } from '@prelude/domain/text/search';
import { formatCount } from '@prelude/domain/text/wording';
import { formatTime } from '@prelude/domain/time/dateLabels';
import type { WardSettings } from '@prelude/domain/wards/wardSchemas';
import { useState } from 'react';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { confirmAction } from '../../components/overlays/confirmAction';
import { showToast } from '../../components/overlays/toasts';
import { ErrorBanner } from '../../components/states/Banner';
import { useWorkingPrograms } from '../../hooks/records/usePrograms';
import { useAction } from '../../hooks/useAction';
import { useAdapters } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useWard } from '../../hooks/useWard';
import { useRootNavigation } from '../../navigation/routes';
import { useGoBack } from '../../navigation/useGoBack';
import { fetchWardExport, updateWard } from '../../services/wards/wardSettings';
import { DeleteWardSheet } from './DeleteWardSheet';
import { pickChangedSettings } from './wardForm';
import { WardFormScreen } from './WardFormScreen';

function WardTools() {
  const session = useSession();
  const navigation = useRootNavigation();
  const { sharing } = useAdapters();
  const { ward, today } = useWard();
  const { runTask, isBusy, error } = useAction();
  const [isDeleting, setIsDeleting] = useState(false);

  async function downloadExport(): Promise<void> {
    const fileName = `${normalizeForSearch(ward.name).replaceAll(' ', '-').slice(0, 60)}-${today}.json`;
    await sharing.saveJsonFile(fileName, await fetchWardExport(session, ward.id));
  }

  return (
    <>
      <ErrorBanner message={error} />
      <ListCard>
        <ListRow
          icon="qr-code-outline"
          title="Ward code and QR"
          details={[ward.code ?? '']}
          onPress={() => navigation.navigate('WardCode')}
        />
        <ListRow
          icon="download-outline"
          title="Download the ward’s data"
          details={[isBusy ? 'Preparing…' : 'One JSON file']}
          trailingIcon={null}
          onPress={() => runTask(downloadExport)}
        />
        <ListRow
          icon="trash-outline"
          title="Delete ward"
          titleColor="danger"
          onPress={() => setIsDeleting(true)}
        />
      </ListCard>
      {isDeleting && <DeleteWardSheet ward={ward} onClose={() => setIsDeleting(false)} />}
    </>
  );
}

export function WardSettingsScreen() {
  const session = useSession();
  const goBack = useGoBack();
  const { ward, today } = useWard();
  const [initialSettings] = useState(ward);
  const movableCount = useWorkingPrograms().programs.filter(
    ({ date, time }) => date >= today && time === ward.meetingTime,
  ).length;

  async function askToMovePrograms(meetingTime: string): Promise<boolean> {
    if (meetingTime === ward.meetingTime || movableCount === 0) return false;
    return confirmAction({
      title: `Move ${formatCount(movableCount, 'coming program')}?`,
      message: `From ${formatTime(ward.meetingTime)} to ${formatTime(meetingTime)}. Members see the new time at once.`,
      confirmLabel: 'Move',
      cancelLabel: 'Don’t move',
    });
  }

  async function saveSettings(settings: WardSettings): Promise<void> {
    // Sending an unedited field would overwrite another admin's newer value.
    const changes = pickChangedSettings(initialSettings, settings);
    await updateWard(session, ward.id, {
      ...changes,
      moveUpcomingPrograms: await askToMovePrograms(changes.meetingTime ?? ward.meetingTime),
    });
    showToast({ title: 'Ward settings saved' });
    goBack();
  }

  return (
    <WardFormScreen
      title="Ward Settings"
      submitLabel="Save"
      initialSettings={initialSettings}
      onSubmit={saveSettings}
    >
      <WardTools />
    </WardFormScreen>
  );
}
