import { getButton, selectTab, signUp } from '@/e2e/support/app';
import { getTask } from '@/e2e/support/checklists';
import { allowAi, submitScan } from '@/e2e/support/scans';
import { captureScreen, test } from './capture';

test('Today and a checklist', async ({ page }) => {
  await signUp(page);
  await captureScreen(page, 'today-empty');
  await submitScan(page);
  await allowAi(page);
  await getTask(page, 'Mop up the floor spill').click();
  await getTask(page, 'Load the plates and cups').click();
  await captureScreen(page, 'checklist');
  await getButton(page, 'Edit Wipe the counter').click();
  await captureScreen(page, 'checklist-edit-task');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await selectTab(page, 'Today');
  await captureScreen(page, 'today');
});
