import { describe, expect, jest, test } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { openURL } from 'expo-linking';
import { printAsync } from 'expo-print';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { createAdapters } from '../../adapters/createAdapters';
import { API_URL } from '../support/backend';
import { receiveUrl, setOnline } from '../support/device';

const { connectivity, credentials, links, printer, sharing } = createAdapters(API_URL);

describe('credentials', () => {
  const signedIn = { userId: 'user-1', token: 'token-1', unrevokedTokens: [] };

  test('they are written to SecureStore for this device only', async () => {
    await credentials.write(signedIn);

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('prelude.credentials', JSON.stringify(signedIn), {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });

  test('an empty keychain reads as signed out', async () => {
    expect(await credentials.read()).toEqual({ userId: null, token: null, unrevokedTokens: [] });
  });
});

describe('links', () => {
  test('a URL is opened unchanged', async () => {
    await links.open('tel:+15550100199');

    expect(jest.mocked(openURL).mock.calls).toEqual([['tel:+15550100199']]);
  });

  test('incoming URLs are delivered until the handler unsubscribes', () => {
    const handleUrl = jest.fn();
    const unsubscribe = links.onIncoming(handleUrl);

    receiveUrl('prelude://join/ABCDEF');
    unsubscribe();
    receiveUrl('prelude://join/GHJKLM');

    expect(handleUrl.mock.calls).toEqual([['prelude://join/ABCDEF']]);
  });
});

describe('printer', () => {
  const letterPage = { html: '<p>Program</p>', width: 612, height: 792 };

  test('a page is printed at its size, with half-inch margins and unscaled text', async () => {
    await printer.print(letterPage);

    expect(printAsync).toHaveBeenCalledWith({
      ...letterPage,
      orientation: 'portrait',
      margins: { top: 36, right: 36, bottom: 36, left: 36 },
      textZoom: 100,
    });
  });

  test('a page that is wider than tall is printed in landscape', async () => {
    await printer.print({ ...letterPage, width: 792, height: 612 });

    expect(printAsync).toHaveBeenCalledWith(expect.objectContaining({ orientation: 'landscape' }));
  });

  test('closing the print sheet is not an error', async () => {
    const cancellation = Object.assign(new Error('Printing did not complete'), {
      code: 'ERR_PRINT_INCOMPLETE',
    });
    jest.mocked(printAsync).mockRejectedValueOnce(cancellation);

    await expect(printer.print(letterPage)).resolves.toBeUndefined();
  });

  test('any other failure is thrown', async () => {
    jest.mocked(printAsync).mockRejectedValueOnce(new Error('The job failed'));

    await expect(printer.print(letterPage)).rejects.toThrow('The job failed');
  });
});

describe('sharing', () => {
  test('text goes to the system share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    expect(await sharing.shareText('Sacrament Meeting')).toBe('shared');
    expect(share).toHaveBeenCalledWith({ message: 'Sacrament Meeting' });
  });

  test('a JSON file is shared from the cache directory, replacing an earlier one', async () => {
    await sharing.saveJsonFile('ward.json', '{"name":"An earlier export"}');
    await sharing.saveJsonFile('ward.json', '{"name":"López"}');

    const file = new File(Paths.cache, 'exports', 'ward.json');
    expect(await file.text()).toBe('{"name":"López"}');
    expect(shareAsync).toHaveBeenLastCalledWith(file.uri, {
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  });

  test('deleteTemporaryFiles removes a shared JSON file', async () => {
    await sharing.saveJsonFile('ward.json', '{}');

    sharing.deleteTemporaryFiles!();

    expect(new File(Paths.cache, 'exports', 'ward.json').exists).toBe(false);
  });
});

test('connectivity reports changes, and drops repeats of the same state', () => {
  const handleChange = jest.fn();
  connectivity.onChange(handleChange);

  for (const isOnline of [true, true, false, true, true]) setOnline(isOnline);

  expect(handleChange.mock.calls).toEqual([[true], [false], [true]]);
});
