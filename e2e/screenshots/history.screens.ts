import { getButton, getHeading, selectTab, signUp } from '@/e2e/support/app';
import { setDevControl } from '@/e2e/support/devMenu';
import { ammoniaSpray, bleach, saveAndCloseResult, submitLabel } from '@/e2e/support/productChecks';
import { allowAi, submitScan } from '@/e2e/support/scans';
import { captureScreen, test } from './capture';

test('history without entries', async ({ page }) => {
  await signUp(page);
  await selectTab(page, 'Scan');
  await getButton(page, 'History').click();
  await getHeading(page, 'Nothing here yet').waitFor();
  await captureScreen(page, 'history-empty');
  await setDevControl(page, 'Database', 'stalled');
  await selectTab(page, 'Products');
  await captureScreen(page, 'history-loading');
  await setDevControl(page, 'Database', 'failing');
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'history-error');
});

test('history with entries', async ({ page, context }) => {
  await signUp(page);
  await submitScan(page, { roomName: 'The little room behind the back stairway' });
  await allowAi(page);
  await getButton(page, 'More options').click();
  await getButton(page, 'Delete checklist').click();
  await getButton(page, 'Delete checklist').click();
  for (const product of [ammoniaSpray, bleach]) {
    await submitLabel(page, product);
    await saveAndCloseResult(page);
  }
  await selectTab(page, 'Room');
  await submitScan(page, { roomName: 'Kitchen' });
  await page.getByRole('checkbox').first().click();
  await getButton(page, 'Back').click();
  await context.setOffline(true);
  await submitScan(page, { roomName: 'Utility room', budget: '20 min' });
  await getButton(page, 'Not now').click();

  await getButton(page, 'History').click();
  await getButton(page, 'Edit').waitFor();
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen(page, 'history-offline');
  await getButton(page, 'Edit').click();
  await captureScreen(page, 'history-editing');
  await getButton(page, /Checklist deleted/).click();
  await captureScreen(page, 'history-scan-photo');
});
