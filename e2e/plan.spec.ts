import { expect, test } from '@playwright/test';
import { fillField, getButton, getHeading, selectTab } from './support/app';
import { createChecklist } from './support/checklists';
import { createRoutine, getDay, getRow, signUpOnMonday } from './support/routines';

test.beforeEach(({ page }) => signUpOnMonday(page));

test('deleting a routine removes its entry from next Monday', async ({ page }) => {
  await createRoutine(page, { name: 'Hallway', weekdays: ['Monday'] });
  await selectTab(page, 'Week');
  await getButton(page, 'Next week').click();
  await getButton(page, 'Add').click();
  await getRow(page, 'Hallway').click();
  await fillField(page, 'Note (optional)', 'Before work');
  await getButton(page, 'Add to plan').click();
  await expect(getHeading(page, 'Monday 18')).toBeVisible();
  await expect(getRow(page, 'Hallway')).toContainText('Before work');

  await selectTab(page, 'Routines');
  await getRow(page, 'Hallway').click();
  await getButton(page, 'Delete routine').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete routine' }).click();
  await selectTab(page, 'Week');

  await expect(getDay(page, 'Monday 18 January')).toBeChecked();
  await expect(getHeading(page, 'A clear week')).toBeVisible();
});

test('a planned checklist shows in Today’s plan on its date', async ({ page }) => {
  await createChecklist(page, 'Garage', ['Sweep']);
  await getButton(page, 'Back').click();
  await selectTab(page, 'Plan');
  await getButton(page, 'Add').click();
  await getRow(page, 'Garage').click();
  await getDay(page, 'Saturday 16 January').click();
  await fillField(page, 'Note (optional)', 'If it’s dry');
  await getButton(page, 'Add to plan').click();
  await getHeading(page, 'Saturday 16').waitFor();

  await page.clock.setSystemTime('2027-01-16T09:00:00Z');
  await page.reload();

  await expect(page.getByRole('group', { name: 'Today’s plan' })).toContainText(/Garage.*If it’s dry/);
});

test('moving an occurrence leaves the next week unchanged', async ({ page }) => {
  await createRoutine(page, { name: 'Hallway', weekdays: ['Monday'] });
  await selectTab(page, 'Week');

  await getRow(page, 'Hallway').click();
  await getButton(page, 'Change day or note').click();
  await getDay(page, 'Tuesday 12 January').click();
  await getButton(page, 'Save changes').click();

  await expect(getDay(page, 'Tuesday 12 January')).toHaveAccessibleName(/1 planned/);
  await expect(getDay(page, 'Monday 11 January')).not.toHaveAccessibleName(/planned/);
  await getButton(page, 'Next week').click();
  await expect(getDay(page, 'Monday 18 January')).toHaveAccessibleName(/1 planned/);
});

test('a skipped occurrence returns with Undo', async ({ page }) => {
  await createRoutine(page, { name: 'Hallway', weekdays: ['Monday'] });
  await selectTab(page, 'Week');
  await getRow(page, 'Hallway').click();
  await getRow(page, 'Skip this time').click();
  await expect(getHeading(page, 'A clear week')).toBeVisible();

  await getButton(page, 'Undo').click();

  await expect(getButton(page, 'Start Hallway')).toBeVisible();
});
