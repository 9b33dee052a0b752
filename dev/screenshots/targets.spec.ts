import { test } from '@/dev/browser/previewTest';
import { captureScreen } from '@/dev/screenshots/captureScreen';
import { DEMO_TURBINES } from '@/dev/simulator/demoPark';

test('target picker', async ({ page, preview }) => {
  preview.getSimulator('WTG 02').setFaults({ shouldRejectPassword: true });
  preview.getSimulator('WTG 03').setFaults({ delayMs: 5000 });
  await preview.openApp();
  await preview.getButton(/^Demo park/).click();
  await preview.getButton(/^WTG 03, No answer/).waitFor();
  await captureScreen(page, 'targets-list');

  await preview.getButton(/^WTG 03/).click();
  await captureScreen(page, 'targets-connecting');
  await preview.getButton('Retry').waitFor();
  await captureScreen(page, 'targets-no-answer');

  await preview.getButton(/^WTG 02/).click();
  await page.getByText('Login failed').waitFor();
  await captureScreen(page, 'targets-login-failed');
  await preview.getButton('Enter password').click();
  await captureScreen(page, 'targets-password-prompt');
});

test('target picker without a network', async ({ page, preview }) => {
  for (const { label } of DEMO_TURBINES) preview.getSimulator(label).setFaults({ dropRatio: 1 });
  await preview.openApp();
  await preview.getButton(/^Demo park/).click();
  await page.evaluate(() =>
    window.fakeDependencies.networkStore.setState({ hasLocalNetwork: false }),
  );
  await preview.getButton(/^WTG 01, No answer/).waitFor();
  await captureScreen(page, 'targets-no-network');
});
