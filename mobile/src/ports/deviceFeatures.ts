import type { PrintDocument } from '@prelude/domain/print/printOptions';
import type { Coordinates } from '@prelude/domain/wards/distance';

export interface Printer {
  print(document: PrintDocument): Promise<void>;
}

export interface Links {
  open(url: string): Promise<unknown>;
  /** The URL that launched the app. */
  getLaunchUrl(): string | null;
  onIncoming(handler: (url: string) => void): () => void;
}

export interface Sharing {
  copyText(text: string): Promise<unknown>;
  /** Resolves to 'copied' where there is no share sheet and the text went to the clipboard. */
  shareText(text: string): Promise<'shared' | 'copied'>;
  saveJsonFile(fileName: string, json: string): Promise<void>;
  /** Deletes the copies that saveJsonFile left inside the app. Absent where it leaves none. */
  deleteTemporaryFiles?: () => void;
}

export interface Locator {
  /** Asks for permission if needed. Resolves to null if permission is denied or location is off. */
  getCoordinates(): Promise<Coordinates | null>;
}

export interface Connectivity {
  onChange(handler: (isConnected: boolean) => void): () => void;
}
