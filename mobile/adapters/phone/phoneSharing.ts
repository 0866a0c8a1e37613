import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../../src/ports/deviceFeatures';

// An Android app can read a shared file after shareAsync resolves, so it is kept until sign-out.
const EXPORT_DIRECTORY_NAME = 'exports';

export const phoneSharing: Sharing = {
  copyText: (text) => setStringAsync(text),

  async shareText(text) {
    await Share.share({ message: text });
    return 'shared';
  },

  async saveJsonFile(fileName, json) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
    file.create({ overwrite: true, intermediates: true });
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  deleteTemporaryFiles() {
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },
};
