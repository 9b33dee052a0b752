import { test } from '@/dev/browser/previewTest';
import { captureScreen } from '@/dev/screenshots/captureScreen';

const UNREADABLE_PROFILES = { storedEntries: { 'uptower.profiles': '{' } };

test('unknown route', async ({ page, preview }) => {
  await preview.openApp({ path: '/unknown' });
  await preview.getButton('Go to profiles').waitFor();
  await captureScreen(page, 'shell-unknown-route');
});

test('render error', async ({ page, preview }) => {
  await preview.openApp();
  await preview.getButton(/^Demo park/).waitFor();
  await page.evaluate(() => {
    window.fakeDependencies.networkStore.getState = () => {
      throw new Error('Injected render error');
    };
  });
  await preview.getButton(/^Demo park/).click();
  await preview.getButton('Start again').waitFor();
  await captureScreen(page, 'shell-render-error');
});

test('unreadable stored data', async ({ page, preview }) => {
  await preview.openApp(UNREADABLE_PROFILES);
  await preview.getButton('Retry').waitFor();
  await captureScreen(page, 'shell-unreadable-data');
  await preview.getButton('Erase profiles').click();
  await captureScreen(page, 'shell-erase-confirmation');
});

test('toast above a screen and above a dialog', async ({ page, preview }) => {
  await preview.openApp(UNREADABLE_PROFILES);
  await preview.getButton('Erase profiles').click();
  await page.evaluate(() => {
    window.fakeDependencies.keyValueStore.interceptCalls(() => {
      throw new Error('Injected storage error');
    });
  });
  await preview.getButton('Erase').click();
  await captureScreen(page, 'shell-toast');
  // On a short screen the toast covers this button.
  await preview.getButton('Erase profiles').dispatchEvent('click');
  await captureScreen(page, 'shell-toast-above-dialog');
});
