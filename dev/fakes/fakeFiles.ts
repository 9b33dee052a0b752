import type { FileAccess, FilePickResult } from '@/utils/platform/dependencies';

export type FakeFiles = FileAccess & {
  sharedFiles: { fileName: string; text: string }[];
  setPickResult: (result: FilePickResult) => void;
};

export function createFakeFiles(): FakeFiles {
  const sharedFiles: FakeFiles['sharedFiles'] = [];
  let pickResult: FilePickResult = { status: 'cancelled' };

  return {
    sharedFiles,
    setPickResult(result) {
      pickResult = result;
    },
    async pickTextFile() {
      return pickResult;
    },
    async shareCsvFile(fileName, text) {
      sharedFiles.push({ fileName, text });
    },
    async deleteTemporaryFiles() {
      sharedFiles.length = 0;
    },
  };
}
