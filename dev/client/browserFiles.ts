import { getDocumentAsync } from 'expo-document-picker';
import type { FileService } from '@/services/types';

export const browserFiles: FileService = {
  async pickFile(maxBytes) {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    if (!file) return null;
    return file.size > maxBytes ? 'too_large' : file.arrayBuffer();
  },

  /** A download stands in for the share sheet. */
  async shareCsv(fileName, text) {
    const anchor = document.createElement('a');
    anchor.href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
    anchor.download = fileName;
    anchor.click();
  },
};
