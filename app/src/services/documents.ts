import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Documents } from './document-types';

export const documents: Documents = {
  async pick() {
    // Android's file providers give CSV many types, so a filter would grey out good files.
    const [file] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
    if (!file) return null;
    const { uri, name, size = 0 } = file;
    return { name, bytes: size, part: { uri, name, type: 'application/octet-stream' } };
  },
  async save(name, mimeType, content) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
