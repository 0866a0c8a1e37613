import { EMPTY_CREDENTIALS, type Credentials, type CredentialStorage } from '../src/ports/credentialStorage';

const CREDENTIALS_KEY = 'prelude.credentials';

interface KeyValueStore {
  getItem(key: string): Promise<string | null> | string | null;
  setItem(key: string, value: string): Promise<void> | void;
}

export function createCredentialStorage(store: KeyValueStore): CredentialStorage {
  return {
    async read() {
      const json = await store.getItem(CREDENTIALS_KEY);
      return json ? (JSON.parse(json) as Credentials) : EMPTY_CREDENTIALS;
    },
    async write(credentials) {
      await store.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
    },
  };
}
