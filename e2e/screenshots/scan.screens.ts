import { getButton, getHeading, getVisibleText, openApp, selectTab, signUp } from '@/e2e/support/app';
import { setDevControl } from '@/e2e/support/devMenu';
import { allowAi, submitScan } from '@/e2e/support/scans';
import { captureScreen, test } from './capture';

test('scan form', async ({ page }) => {
  await signUp(page);
  await selectTab(page, 'Scan');
  await captureScreen(page, 'scan-empty');
  await submitScan(page, { roomName: 'The little room behind the back stairway' });
  await captureScreen(page, 'scan-consent');
  await getButton(page, 'Not now').click();
  await captureScreen(page, 'scan-filled');
  await openApp(page, { camera: 'denied' });
  await selectTab(page, 'Scan');
  await getButton(page, 'Make my checklist').click();
  await captureScreen(page, 'scan-camera-denied');
});

test('scan progress and failures', async ({ page, context }) => {
  await signUp(page);
  await setDevControl(page, 'AI scenario', 'noRoom');
  await submitScan(page, { roomName: 'Bathroom' });
  await allowAi(page);
  await getButton(page, 'New photo').waitFor();
  await captureScreen(page, 'scan-no-room');
  await getButton(page, 'Not now').click();

  await context.setOffline(true);
  await submitScan(page);
  await getHeading(page, 'Needs a connection').waitFor();
  await captureScreen(page, 'scan-offline');
  await getButton(page, 'Not now').click();
  await getVisibleText(page, 'Waiting to send').scrollIntoViewIfNeeded();
  await captureScreen(page, 'scan-pending');
  await selectTab(page, 'Today');
  await captureScreen(page, 'today-pending-scan');

  await context.setOffline(false);
  await page.route('**/ai/room-scan', () => undefined);
  await getButton(page, 'Retry: Kitchen').click();
  await captureScreen(page, 'scan-progress');
});
