import { setTimeout as sleep } from 'node:timers/promises';
import { RefusalError } from '@prelude/backend/src/services/refusalError';
import type { FastifyInstance } from 'fastify';

export const FAULT_MODES = ['normal', 'slow', 'unreachable', 'refusing'] as const;
const SLOW_DELAY_MS = 4000;

export interface FaultSwitch {
  mode: (typeof FAULT_MODES)[number];
}

/** Call before `app` starts listening. Set `mode` on the result at any time. */
export function addFaultSwitch(app: FastifyInstance): FaultSwitch {
  const faultSwitch: FaultSwitch = { mode: 'normal' };
  app.addHook('onRequest', async (request, reply) => {
    if (request.url.startsWith('/dev/')) return;
    if (faultSwitch.mode === 'slow') await sleep(SLOW_DELAY_MS);
    if (faultSwitch.mode === 'refusing')
      throw new RefusalError(409, 'fault_switch', 'The dev server is set to refuse requests.');
    if (faultSwitch.mode === 'unreachable') {
      reply.hijack();
      reply.raw.destroy();
    }
  });
  return faultSwitch;
}
