import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileAccess, FilePickResult } from '@/utils/platform/dependencies';

// expo-document-picker copies a picked file into this cache directory on both platforms.
const IMPORT_DIRECTORY_NAME = 'DocumentPicker';
const EXPORT_DIRECTORY_NAME = 'exports';

async function readAndDeleteFile(file: File, maxByteCount: number): Promise<FilePickResult> {
  try {
    if (file.size > maxByteCount) return { status: 'tooLarge' };
    return { status: 'picked', text: await file.text() };
  } finally {
    // An imported file can contain passwords.
    file.delete();
  }
}

export function createFileAccess(): FileAccess {
  return {
    async pickTextFile(maxByteCount) {
      try {
        // No type filter: file providers disagree on the MIME type of a CSV file.
        const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
        const asset = assets?.[0];
        if (asset === undefined) return { status: 'cancelled' };
        return await readAndDeleteFile(new File(asset.uri), maxByteCount);
      } catch {
        return { status: 'unreadable' };
      }
    },

    async shareCsvFile(fileName, text) {
      const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
      file.create({ intermediates: true, overwrite: true });
      file.write(text);
      // The receiving app can read the file after shareAsync resolves, so it is not deleted here.
      await shareAsync(file.uri, {
        mimeType: 'text/csv',
        UTI: 'public.comma-separated-values-text',
      });
    },

    async deleteTemporaryFiles() {
      for (const directoryName of [IMPORT_DIRECTORY_NAME, EXPORT_DIRECTORY_NAME]) {
        const directory = new Directory(Paths.cache, directoryName);
        if (directory.exists) directory.delete();
      }
    },
  };
}
