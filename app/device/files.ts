import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileService } from '@/services/types';

export const files: FileService = {
  async pickFile(maxBytes) {
    // Providers give CSV and ZIP files many different MIME types, so none is filtered out.
    const { assets } = await getDocumentAsync();
    if (!assets?.[0]) return null;
    const cachedCopy = new File(assets[0].uri);
    try {
      return cachedCopy.size > maxBytes
        ? 'too_large'
        : await cachedCopy.arrayBuffer();
    } finally {
      cachedCopy.delete();
    }
  },

  async shareCsv(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
  },
};
