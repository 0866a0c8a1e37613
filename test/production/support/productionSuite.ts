/* eslint-disable no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern. */
import { test as baseTest } from 'vitest';
import { startProductionStack, type ProductionStack } from '../../support/productionStack';
import { createWardTeam, type WardTeam } from '../../support/wardTeam';
import { startLocalRelay, type LocalRelay } from './localRelay';

interface Fixtures {
  relay: LocalRelay;
  stack: ProductionStack;
  team: WardTeam;
}

/** The tests of one file share a relay and a server process, and leave both running. Each test gets its own ward. */
export const test = baseTest.extend<Fixtures>({
  relay: [
    async ({}, use) => {
      const relay = await startLocalRelay();
      await use(relay);
      await relay.stop();
    },
    { scope: 'file' },
  ],
  stack: [
    async ({ relay }, use) => {
      const stack = await startProductionStack({ PUSH_RELAY_URL: relay.url });
      await use(stack);
      await stack.stop();
    },
    { scope: 'file' },
  ],
  team: async ({ stack, relay }, use) => {
    const defaultBehavior = { ...relay.behavior };
    await use(await createWardTeam(stack));
    Object.assign(relay.behavior, defaultBehavior);
  },
});
