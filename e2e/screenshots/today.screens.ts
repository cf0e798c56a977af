import {
  fillField,
  getButton,
  getHeading,
  getVisibleText,
  openApp,
  selectTab,
  signUp,
} from '@/e2e/support/app';
import { completeFocusTask, createChecklist, getTask } from '@/e2e/support/checklists';
import { setDevControl } from '@/e2e/support/devMenu';
import { assignTaskToNewMember } from '@/e2e/support/members';
import { allowAi, choosePhoto, submitScan } from '@/e2e/support/scans';
import { captureScreen, test } from './capture';

const LONG_TASK_TITLE = 'Take everything off the top of the wardrobe and sort it into keep and give away';

test('Today, a checklist, focus mode and the summary', async ({ page }) => {
  await page.clock.install();
  await signUp(page);
  await captureScreen(page, 'today-empty');
  await submitScan(page);
  await allowAi(page);
  await getTask(page, 'Mop up the floor spill').click();
  await getTask(page, 'Load the plates and cups').click();
  await assignTaskToNewMember(page, 'Wipe the counter', 'Sam');
  await captureScreen(page, 'checklist');
  await getButton(page, 'Edit Wipe the counter').click();
  await captureScreen(page, 'checklist-edit-task');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await selectTab(page, 'Today');
  await captureScreen(page, 'today');

  await getButton(page, /^Start Put/).click();
  await completeFocusTask(page);
  await getHeading(page, 'Hang up the tea towel').waitFor();
  await page.clock.setSystemTime(Date.now() + 45_000);
  await captureScreen(page, 'focus');
  await page.clock.setSystemTime(Date.now() + 240_000);
  await captureScreen(page, 'focus-overtime');
  await completeFocusTask(page);
  await getHeading(page, 'Wipe the counter').waitFor();
  await completeFocusTask(page);
  await getButton(page, 'Add an after photo').waitFor();
  await captureScreen(page, 'summary-no-photo');
  await getButton(page, 'Add an after photo').click();
  await choosePhoto(page, 'Library', 'clean-kitchen-640x480.png');
  await getButton(page, 'Replace the after photo').waitFor();
  await captureScreen(page, 'summary');
  await getButton(page, 'Back to Today').click();
  await captureScreen(page, 'today-done');
  await getButton(page, /^Kitchen/).click();
  await captureScreen(page, 'checklist-done');
});

test('a checklist with the longest text, and its sheets', async ({ page }) => {
  await signUp(page);
  await createChecklist(page, 'Everything to do before the whole family comes for Christmas', [
    LONG_TASK_TITLE,
    'Dust',
  ]);
  await assignTaskToNewMember(page, LONG_TASK_TITLE, 'The neighbour from number five');
  await assignTaskToNewMember(page, 'Dust', 'Sam');
  await getButton(page, `Edit ${LONG_TASK_TITLE}`).click();
  await fillField(page, 'Detail (optional)', 'Use the step stool, and pass each box down first. '.repeat(6));
  await getButton(page, 'Close').click();
  await captureScreen(page, 'discard-changes');
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save task').click();
  await getButton(page, 'Share assigned').waitFor();
  await captureScreen(page, 'checklist-long');
  await getButton(page, 'Share assigned').click();
  await captureScreen(page, 'checklist-share');
  await getButton(page, 'Close').click();
  await getButton(page, 'More options').click();
  await captureScreen(page, 'checklist-menu');
  await getButton(page, 'Rename').click();
  await captureScreen(page, 'checklist-rename');
  await getButton(page, 'Close').click();
  await getButton(page, 'One task at a time').click();
  await captureScreen(page, 'focus-long');
  await page.reload();
  await getTask(page, 'Dust').waitFor();
  await captureScreen(page, 'today-long');

  await page.clock.setSystemTime(Date.now() + 5 * 24 * 60 * 60 * 1000);
  await page.reload();
  await getButton(page, /^Earlier/).click();
  await captureScreen(page, 'earlier');
});

test('loading and storage errors', async ({ page }) => {
  await signUp(page);
  await createChecklist(page, 'Hallway', []);
  await getButton(page, 'Add a task').waitFor();
  await captureScreen(page, 'checklist-empty');
  await page.reload();
  await getButton(page, /^Hallway/).waitFor();

  await setDevControl(page, 'Database', 'stalled');
  await getButton(page, /^Hallway/).click();
  await captureScreen(page, 'checklist-loading');
  await setDevControl(page, 'Database', 'failing');
  await captureScreen(page, 'checklist-error');
  await getButton(page, 'Back').click();
  await getButton(page, /^Do a 10-minute reset/).click();
  await getVisibleText(page, 'That didn’t save').waitFor();
  await captureScreen(page, 'save-error');

  await openApp(page, { database: 'failing' });
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'storage-error');
});
