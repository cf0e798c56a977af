import type { Page } from '@playwright/test';
import { fillField, getButton, getHeading, selectTab } from '@/e2e/support/app';
import { createChecklist, getTask } from '@/e2e/support/checklists';
import { setDevControl } from '@/e2e/support/devMenu';
import { createRoutine, getDay, getRow, saveRoutine, signUpOnMonday } from '@/e2e/support/routines';
import { captureScreen, test } from './capture';

const LONGEST_NAME = 'Everything in the upstairs bathroom before the guests arrive';
const LONGEST_TASK = 'Descale the shower head, then rinse the screen and dry it with the blue squeegee';
const LONGEST_NOTE =
  'After the school run and before the plumber comes, and remember that the spare key is with the neighbour at number forty';

async function addReadyMadeRoutine(page: Page, name: string) {
  await getButton(page, 'Ready-made routines').click();
  await getRow(page, name).click();
  await saveRoutine(page);
}

async function waitForToastToHide(page: Page) {
  await page.getByRole('status').waitFor({ state: 'hidden' });
}

test.beforeEach(({ page }) => signUpOnMonday(page));

test('Plan and Routines while empty', async ({ page }) => {
  await selectTab(page, 'Plan');
  await getHeading(page, 'A clear week').waitFor();
  await captureScreen(page, 'plan-empty');
  await getButton(page, 'Plan something').click();
  await captureScreen(page, 'plan-add-empty');
  await getButton(page, 'Choose a routine').click();
  await captureScreen(page, 'routines-empty');
  await getButton(page, 'New routine').click();
  await getButton(page, 'Save routine').click();
  await captureScreen(page, 'routine-editor-invalid');
  await getButton(page, 'Back').click();
  await getRow(page, 'Fridge refresh').click();
  await captureScreen(page, 'routine-editor-ready-made');
});

test('Plan and Routines in use', async ({ page }) => {
  await createChecklist(page, 'Hallway', ['Sweep', 'Mop']);
  await getTask(page, 'Sweep').click();
  await getButton(page, 'Back').click();
  await createRoutine(page, { name: 'Bins out', weekdays: ['Monday'] });
  for (const name of ['Evening kitchen close', 'Weekend reset']) await addReadyMadeRoutine(page, name);
  await getButton(page, 'Start Bins out').click();
  await getTask(page, 'Dust').click();
  await getButton(page, 'Back').click();
  await waitForToastToHide(page);
  await captureScreen(page, 'routines');
  await getRow(page, 'Weekend reset').click();
  await captureScreen(page, 'routine-editor');
  await getButton(page, 'Back').click();
  await selectTab(page, 'Week');
  await getButton(page, 'Add').click();
  await captureScreen(page, 'plan-add');
  await getRow(page, 'Hallway').click();
  await fillField(page, 'Note (optional)', 'Before lunch');
  await captureScreen(page, 'plan-entry');
  await getButton(page, 'Add to plan').click();
  await getRow(page, 'Hallway').waitFor();
  await captureScreen(page, 'plan');
  await getRow(page, 'Evening kitchen close').first().click();
  await captureScreen(page, 'plan-menu');
  await getButton(page, 'Close').click();
  await selectTab(page, 'Today');
  await captureScreen(page, 'today-plan');
});

test('the longest text, with reminders off', async ({ page }) => {
  await setDevControl(page, 'Notifications', 'denied');
  await createRoutine(page, {
    name: LONGEST_NAME,
    weekdays: ['Monday', 'Wednesday', 'Friday', 'Sunday'],
    reminderTime: '18:30',
    taskTitles: [LONGEST_TASK],
  });
  await waitForToastToHide(page);
  await captureScreen(page, 'routines-reminders-off');
  await getRow(page, LONGEST_NAME).click();
  await page.getByRole('radio', { name: '4 weeks' }).click();
  await captureScreen(page, 'routine-editor-long');
  await saveRoutine(page);
  await selectTab(page, 'Week');
  await getRow(page, LONGEST_NAME).first().click();
  await getButton(page, 'Change day or note').click();
  await fillField(page, 'Note (optional)', LONGEST_NOTE);
  await getButton(page, 'Save changes').click();
  await waitForToastToHide(page);
  await captureScreen(page, 'plan-long');
});

test('reminder settings and a pause', async ({ page }) => {
  await selectTab(page, 'Profile');
  await getRow(page, 'Reminders').click();
  await captureScreen(page, 'reminder-settings');
  await getButton(page, 'Back').click();
  await getRow(page, 'Pause').click();
  await getDay(page, 'Friday 15 January').click();
  await captureScreen(page, 'pause');
  await getButton(page, 'Start pause').click();
  await selectTab(page, 'Today');
  await captureScreen(page, 'today-paused');
  await selectTab(page, 'Plan');
  await captureScreen(page, 'plan-paused');
  await selectTab(page, 'Profile');
  await getRow(page, 'Paused').click();
  await captureScreen(page, 'pause-edit');
});

test('Plan while the database fails or stalls', async ({ page }) => {
  await setDevControl(page, 'Database', 'failing');
  await selectTab(page, 'Plan');
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'plan-error');
  await setDevControl(page, 'Database', 'stalled');
  await getButton(page, 'Next week').click();
  await captureScreen(page, 'plan-loading');
});
