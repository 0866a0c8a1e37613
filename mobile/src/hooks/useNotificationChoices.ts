import type { Follow } from '@prelude/domain/accounts/accountSchemas';
import type { NotificationChoices } from '@prelude/domain/notifications/deviceSchemas';
import { useStore } from 'zustand';
import { resolveChoices, updateChoices } from '../services/notifications/notificationChoices';
import { useServices } from './useServices';
import { useSession } from './useSession';

export function useNotificationChoices(follow: Follow) {
  const services = useServices();
  const session = useSession();
  const storedChoices = useStore(
    session.stores.notificationChoices,
    (choicesByWardId) => choicesByWardId[follow.wardId],
  );
  const isDenied = useStore(services.state, (state) => state.notificationPermission === 'denied');
  return {
    choices: resolveChoices(storedChoices, follow),
    isDenied,
    changeChoices: (changes: Partial<NotificationChoices>) =>
      updateChoices(services, session, follow, changes),
  };
}
