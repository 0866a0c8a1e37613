import { useEffect, useState } from 'react';

/**
 * Returns a hook that starts `importModule` after `delayMs`, and yields its result.
 * Unlike React.lazy, it shows no fallback for a loaded module, and tries again after a failure.
 */
export function createModuleHook<Module>(importModule: () => Promise<Module>) {
  let loadedModule: Module | undefined;

  async function loadModule(): Promise<Module> {
    loadedModule = await importModule();
    return loadedModule;
  }

  return function useModule(delayMs = 0) {
    const [state, setState] = useState<{ module?: Module; error?: Error }>({ module: loadedModule });
    const isLoaded = state.module !== undefined;
    useEffect(() => {
      if (isLoaded) return undefined;
      const timer = setTimeout(() => {
        loadModule().then(
          (module) => setState({ module }),
          (error: Error) => setState({ error }),
        );
      }, delayMs);
      return () => clearTimeout(timer);
    }, [isLoaded, delayMs]);
    return state;
  };
}
