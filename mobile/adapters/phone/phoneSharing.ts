import { setStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../../src/ports/deviceFeatures';

export const phoneSharing: Sharing = {
  copyText: (text) => setStringAsync(text),

  async shareText(text) {
    await Share.share({ message: text });
    return 'shared';
  },

  async saveJsonFile(fileName, json) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
};
