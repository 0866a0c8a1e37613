import type { DeviceStorage } from '../../mobile/src/ports/deviceStorage';

export class MemoryDisk implements DeviceStorage {
  readonly entries = new Map<string, string>();
  /** A longer value fails to be written while the rest of its batch succeeds, as in a nearly full browser. */
  maximumValueLength = Infinity;

  async readEntries(keyPrefix: string): Promise<Record<string, string>> {
    return Object.fromEntries([...this.entries].filter(([key]) => key.startsWith(keyPrefix)));
  }

  async writeEntries(entries: Record<string, string | null>): Promise<void> {
    const failedKeys: string[] = [];
    for (const [key, value] of Object.entries(entries)) {
      if (value === null) this.entries.delete(key);
      else if (value.length > this.maximumValueLength) failedKeys.push(key);
      else this.entries.set(key, value);
    }
    if (failedKeys.length > 0) throw new Error(`Quota exceeded for ${failedKeys.join(', ')}`);
  }

  /** Every key and value, for searching. */
  dumpText(): string {
    return [...this.entries].flat().join('\n');
  }
}
