import { generateBackupFile, restoreBackupFile } from '@/bench/backupFile';
import { DATA_SIZES } from '@/dev/sampleData/dataSizes';
import { getButton, selectTab, signUp } from '@/e2e/support/app';
import { captureScreen, test } from './capture';

test('many routines and products', async ({ page }) => {
  await signUp(page);
  await selectTab(page, 'Profile');
  await getButton(page, 'Back up and restore').click();
  await restoreBackupFile(
    page,
    generateBackupFile({ ...DATA_SIZES.month, routineCount: 30, productCheckCount: 60 }),
  );
  await getButton(page, 'Back').click();
  await page.getByRole('status').waitFor({ state: 'hidden' });

  await selectTab(page, 'Plan');
  await selectTab(page, 'Routines');
  await captureScreen(page, 'routines-many');

  await selectTab(page, 'Scan');
  await getButton(page, 'History').click();
  await getButton(page, /^Thick bleach/)
    .first()
    .click();
  await getButton(page, 'Show more').waitFor();
  await captureScreen(page, 'result-many-conflicts');
});
