import { MINUTE } from '@dispatch/domain';
import { getDocumentAsync } from 'expo-document-picker';
import type { Documents } from './document-types';

export const documents: Documents = {
  async pick() {
    const type = ['.xlsx', '.csv', '.tsv', '.txt'];
    const file = (await getDocumentAsync({ type, base64: false })).assets?.[0]?.file;
    if (!file) return null;
    // A copy, since a browser refuses to send a file that was saved again after it was picked.
    const part = new File([await file.arrayBuffer()], file.name);
    return { name: file.name, bytes: file.size, part };
  },
  async save(name, type, content) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
  },
};
