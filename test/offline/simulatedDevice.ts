import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';
import { createCredentialStorage } from '../../mobile/adapters/credentialStorage';
import { createHttpApiClient } from '../../mobile/adapters/httpApiClient';
import type { Adapters } from '../../mobile/src/ports/adapters';
import { NetworkError, type ApiRequest } from '../../mobile/src/ports/apiClient';
import { createAppServices, type AppServices } from '../../mobile/src/services/appServices';
import { enqueueWrites } from '../../mobile/src/services/queue/enqueueWrites';
import type { Session } from '../../mobile/src/services/session/session';
import { startSession } from '../../mobile/src/services/session/sessionLifecycle';
import { startApp } from '../../mobile/src/services/startApp';
import { synchronizeSession } from '../../mobile/src/services/sync/synchronize';
import { sortQueue, type WriteCommand } from '../../mobile/src/stores/queuedWrite';
import type { ApiUser } from '../support/apiUser';
import { MemoryDisk } from './memoryDisk';

export const NETWORK_MODES = ['online', 'offline', 'losingReplies'] as const;

/** The app's real stores and services, on a disk and a network that the test controls. */
export class SimulatedDevice {
  readonly keychain = new Map<string, string>();
  readonly push = { register: vi.fn(), unregister: vi.fn(async () => {}), onReceive: vi.fn() };
  readonly sharing = { deleteTemporaryFiles: vi.fn() };
  readonly reminders = { replaceSchedule: vi.fn(async () => {}), onReceive: vi.fn() };
  networkMode: (typeof NETWORK_MODES)[number] = 'online';
  services!: AppServices;
  private process = { remainingOperationCount: 0 };

  constructor(
    private readonly serverUrl: string,
    readonly disk = new MemoryDisk(),
  ) {}

  get session(): Session {
    const { session } = this.services.state.getState();
    if (!session) throw new Error('The device has no session');
    return session;
  }

  get stores() {
    return this.session.stores;
  }

  async sendRequest(request: ApiRequest) {
    if (this.networkMode === 'offline') throw new NetworkError();
    const response = await createHttpApiClient(this.serverUrl).send(request);
    if (this.networkMode === 'losingReplies') throw new NetworkError();
    return response;
  }

  /** Kills the running process after `operationCount` more disk writes and requests: all later ones fail. */
  scheduleKill(operationCount: number): void {
    this.process.remainingOperationCount = operationCount;
  }

  /** Kills the running process, if any, and starts a new one from the disk and the keychain. */
  async launchApp(): Promise<void> {
    this.scheduleKill(0);
    const process = { remainingOperationCount: Infinity };
    this.process = process;

    async function runUnlessKilled<Result>(operation: () => Promise<Result>): Promise<Result> {
      if (process.remainingOperationCount === 0) throw new Error('The process was killed');
      process.remainingOperationCount -= 1;
      return operation();
    }

    const adapters: Partial<Adapters> = {
      api: { baseUrl: this.serverUrl, send: (request) => runUnlessKilled(() => this.sendRequest(request)) },
      storage: {
        readEntries: (keyPrefix) => this.disk.readEntries(keyPrefix),
        writeEntries: (entries) => runUnlessKilled(() => this.disk.writeEntries(entries)),
      },
      credentials: createCredentialStorage({
        getItem: (key) => this.keychain.get(key) ?? null,
        setItem: (key, value) => void this.keychain.set(key, value),
      }),
      connectivity: { onChange: vi.fn() },
      links: { open: vi.fn(), getLaunchUrl: () => null, onIncoming: vi.fn() },
      push: this.push,
      reminders: this.reminders,
      sharing: this.sharing,
      createId: randomUUID,
    };
    this.services = createAppServices(adapters as Adapters);
    await startApp(this.services);
  }

  async signIn(user: ApiUser): Promise<void> {
    await startSession(this.services, { token: user.token, user: (await user.get('/me')).body });
  }

  runSync(): Promise<void> {
    return synchronizeSession(this.session);
  }

  queueCommands(
    record: { id: string; wardId: string; revision: number },
    ...commands: WriteCommand[]
  ): Promise<void> {
    const { id: recordId, wardId, revision: baseRevision } = record;
    return enqueueWrites(this.session, { recordId, wardId, baseRevision, label: 'Record' }, commands);
  }

  listQueuedWrites() {
    return sortQueue(this.stores.queue.getState());
  }

  listNoticeTitles(): string[] {
    return Object.values(this.stores.notices.getState()).map(({ title }) => title);
  }

  getContent(wardId: string) {
    return this.stores.content.get(wardId)?.body;
  }

  getWorkspace(wardId: string) {
    return this.stores.workspace.get(wardId)?.body;
  }
}
