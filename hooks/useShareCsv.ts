import { useCallback } from 'react';

import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';

const RESERVED_FILE_NAME_CHARACTERS = /[^\p{L}\p{N}_-]+/gu;

/** `baseName` may contain any user text and has no extension. A failure shows a toast. */
export function useShareCsv(): (baseName: string, text: string) => Promise<void> {
  const { files } = useServices();
  const { showToast } = useToast();

  return useCallback(
    async (baseName, text) => {
      const fileName = `${baseName.replace(RESERVED_FILE_NAME_CHARACTERS, '-')}.csv`;
      try {
        await files.shareCsvFile(fileName, text);
      } catch {
        showToast({
          tone: 'danger',
          title: 'The file could not be shared',
          message: 'Check that the phone has free space, then try again.',
        });
      }
    },
    [files, showToast],
  );
}
