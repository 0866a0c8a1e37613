import { createElement, type ComponentType } from 'react';
import { Platform } from 'react-native';
import { ScrollScreen } from '../components/layouts/ScrollScreen';
import { createModuleHook } from '../hooks/createModuleHook';
import type * as DeferredModule from './deferredModule';

/** In a browser, evaluating the chunk would compete with the first paint. A phone's bundle already holds it. */
const BACKGROUND_LOAD_DELAY_MS = Platform.OS === 'web' ? 600 : 0;

const useDeferredModule = createModuleHook(() => import('./deferredModule'));

export function deferScreen<Props extends object>(
  selectScreen: (module: typeof DeferredModule) => ComponentType<Props>,
) {
  return function DeferredScreen(props: Props) {
    const { module, error } = useDeferredModule();
    if (error) throw error;
    return module ? createElement(selectScreen(module), props) : <ScrollScreen>{null}</ScrollScreen>;
  };
}

/** A failed load is ignored here: it must not replace the program that is on screen. */
export function DeferredNotificationListener() {
  const { module } = useDeferredModule(BACKGROUND_LOAD_DELAY_MS);
  return module ? <module.NotificationListener /> : null;
}
