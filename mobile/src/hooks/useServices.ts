import { createContext } from 'react';
import { useStore } from 'zustand';
import type { Adapters } from '../ports/adapters';
import type { AppServices } from '../services/appServices';
import type { Preferences } from '../stores/preferencesStore';
import { useRequiredContext } from './useRequiredContext';

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useAdapters(): Adapters {
  return useServices().adapters;
}

export function usePreference<Key extends keyof Preferences>(key: Key) {
  const { preferences } = useServices();
  const value = useStore(preferences, (state) => state[key]);
  const setValue = (newValue: Preferences[Key]) => void preferences.setState({ [key]: newValue });
  return [value, setValue] as const;
}
