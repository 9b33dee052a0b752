import { getDocumentAsync } from 'expo-document-picker';

import { createFakeDependencies, type FakeDependencies } from '@/dev/fakes/fakeDependencies';
import type { Dependencies, FilePickResult } from '@/utils/platform/dependencies';

declare global {
  interface Window {
    /** Lets a browser script change the network state and the app status, or inject a fault. */
    fakeDependencies: FakeDependencies;
    /** Key-value entries that a browser script sets before the app starts. */
    initialStoredEntries?: Record<string, string>;
  }
}

async function pickTextFile(maxByteCount: number): Promise<FilePickResult> {
  const file = (await getDocumentAsync()).assets?.[0]?.file;
  if (!file) return { status: 'cancelled' };
  if (file.size > maxByteCount) return { status: 'tooLarge' };
  return { status: 'picked', text: await file.text() };
}

async function downloadCsvFile(fileName: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
  link.download = fileName;
  link.click();
}

/** In-memory stores, with the browser's own `fetch`, file chooser and downloads. */
export function createBrowserDependencies(): Dependencies {
  const fakes = createFakeDependencies((input, init) => window.fetch(input, init));
  for (const [key, value] of Object.entries(window.initialStoredEntries ?? {})) {
    fakes.keyValueStore.entries.set(key, value);
  }
  window.fakeDependencies = fakes;
  return { ...fakes, files: { ...fakes.files, pickTextFile, shareCsvFile: downloadCsvFile } };
}
