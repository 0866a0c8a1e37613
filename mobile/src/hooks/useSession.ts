import type { Account } from '@prelude/domain/accounts/accountSchemas';
import { createContext, useMemo } from 'react';
import { useStore } from 'zustand';
import { getAccount, type Session } from '../services/session/session';
import { sortQueue, type QueuedWrite } from '../stores/queuedWrite';
import { useRequiredContext } from './useRequiredContext';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useAccount(): Account {
  const session = useSession();
  return useStore(session.stores.account, () => getAccount(session));
}

/** The writes of every ward, oldest first. */
export function useQueuedWrites(): QueuedWrite[] {
  const writeById = useStore(useSession().stores.queue);
  return useMemo(() => sortQueue(writeById), [writeById]);
}
