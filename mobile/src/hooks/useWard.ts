import { includesRole } from '@prelude/domain/access/roles';
import type { Follow } from '@prelude/domain/accounts/accountSchemas';
import { getWardDate } from '@prelude/domain/time/wardTime';
import { createContext, useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { useRequiredContext } from './useRequiredContext';
import { useAccount, useSession } from './useSession';

const CLOCK_POLL_INTERVAL_MS = 15_000;

export interface CurrentWard extends Follow {
  /** The date in the ward's zone. It changes at midnight while the app is open. */
  today: string;
  isEditor: boolean;
}

export const WardContext = createContext<CurrentWard | null>(null);

export function useWard(): CurrentWard {
  return useRequiredContext(WardContext, 'WardContext');
}

/** The current ward's entry in a store that is keyed by ward id. */
export function useWardEntry<Value>(
  store: Omit<StoreApi<Record<string, Value>>, 'setState'>,
): Value | undefined {
  const { wardId } = useWard();
  return useStore(store, (valueByWardId) => valueByWardId[wardId]);
}

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, CLOCK_POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** The value for WardContext: null if the account follows no ward. */
export function useSelectedWard(): CurrentWard | null {
  const { stores, userId } = useSession();
  const { follows } = useAccount();
  const selectedWardId = useStore(stores.currentWardId, (wardIdByUserId) => wardIdByUserId[userId]);
  const follow = follows.find(({ wardId }) => wardId === selectedWardId) ?? follows[0];
  const today = useSyncExternalStore(
    subscribeToClock,
    () => follow && getWardDate(Date.now(), follow.ward.timeZone),
  );
  return useMemo(
    () => (follow && today ? { ...follow, today, isEditor: includesRole(follow.role, 'editor') } : null),
    [follow, today],
  );
}
