import { test } from '@/dev/browser/previewTest';
import { captureScreen } from '@/dev/screenshots/captureScreen';

test('unknown route', async ({ page, preview }) => {
  await preview.openApp({ path: '/unknown' });
  await preview.getButton('Go to profiles').waitFor();
  await captureScreen(page, 'shell-unknown-route');
});

test('unreadable stored data', async ({ page, preview }) => {
  await preview.openApp({ storedEntries: { 'uptower.profiles': '{' } });
  await preview.getButton('Retry').waitFor();
  await captureScreen(page, 'shell-unreadable-data');
  await preview.getButton('Erase profiles').click();
  await captureScreen(page, 'shell-erase-confirmation');
});
