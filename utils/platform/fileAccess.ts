import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileAccess, FilePickResult } from '@/utils/platform/dependencies';

// On Android, expo-document-picker copies a picked file into this cache directory.
const IMPORT_DIRECTORY_NAME = 'DocumentPicker';
const EXPORT_DIRECTORY_NAME = 'exports';

// iOS itself copies a picked file into the app's tmp/<bundle identifier>-Inbox directory.
const PICKER_COPY_PATTERN = new RegExp(`/(${IMPORT_DIRECTORY_NAME}|tmp/[^/]+-Inbox)/`);

async function readAndDeleteFile(file: File, maxByteCount: number): Promise<FilePickResult> {
  try {
    if (file.size > maxByteCount) return { status: 'tooLarge' };
    return { status: 'picked', text: await file.text() };
  } finally {
    // The copy can contain passwords. The user's original must never be deleted.
    if (PICKER_COPY_PATTERN.test(file.uri)) file.delete();
  }
}

export function createFileAccess(): FileAccess {
  return {
    async pickTextFile(maxByteCount) {
      try {
        // On iOS a second copy would hide the URI of the first, which could then not be deleted.
        const copyToCacheDirectory = Platform.OS !== 'ios';
        // No type filter: file providers disagree on the MIME type of a CSV file.
        const { assets } = await getDocumentAsync({ copyToCacheDirectory });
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
