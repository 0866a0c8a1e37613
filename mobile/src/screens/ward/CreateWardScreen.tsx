import { buildDefaultHymnUrlPattern } from '@prelude/domain/hymns/hymnLink';
import { useState } from 'react';
import { useAdapters } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useGoHome } from '../../navigation/useGoHome';
import { createWard } from '../../services/wards/wardSettings';
import { WardFormScreen } from './WardFormScreen';

export function CreateWardScreen() {
  const session = useSession();
  const goHome = useGoHome();
  const { api, createId } = useAdapters();
  // One id for every attempt, so that a retry after a lost reply cannot create a second ward.
  const [id] = useState(createId);
  const initialSettings = {
    name: '',
    meetingWeekday: 0,
    meetingTime: '09:00',
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    hymnUrlPattern: buildDefaultHymnUrlPattern(api.baseUrl),
    lat: null,
    lng: null,
  };
  return (
    <WardFormScreen
      title="Create Ward"
      submitLabel="Create the ward"
      initialSettings={initialSettings}
      onSubmit={(settings) => createWard(session, { ...settings, id }).then(goHome)}
    />
  );
}
