import { expect, test } from '@playwright/test';
import { getButton, selectTab, signUp } from './support/app';
import { createChecklist } from './support/checklists';
import { readRecordedList } from './support/devMenu';
import { addMember, assignTaskToNewMember } from './support/members';

test.beforeEach(({ page }) => signUp(page));

test('Share assigned lists both of a member’s tasks under their name', async ({ page }) => {
  await selectTab(page, 'Profile');
  await addMember(page, 'Sam');
  await selectTab(page, 'Today');
  await createChecklist(page, 'Hallway', ['Dust', 'Sweep']);
  for (const title of ['Dust', 'Sweep']) {
    await getButton(page, `Edit ${title}`).click();
    await page.getByRole('radio', { name: 'Sam' }).click();
    await getButton(page, 'Save task').click();
  }
  await page.getByRole('img', { name: 'Assigned to Sam' }).nth(1).waitFor();

  await getButton(page, 'Share assigned').click();

  expect(await readRecordedList(page, 'Shared text')).toContain(
    'Sam, about 10 min:\n• Dust (5 min)\n• Sweep (5 min)',
  );
});

test('one member’s tasks can be shared alone', async ({ page }) => {
  await createChecklist(page, 'Hallway', ['Dust', 'Sweep']);
  await assignTaskToNewMember(page, 'Dust', 'Sam');
  await assignTaskToNewMember(page, 'Sweep', 'Alex');

  await getButton(page, 'Share assigned').click();
  await getButton(page, /Only Alex/).click();

  const message = await readRecordedList(page, 'Shared text');
  expect(message).toContain('Sweep');
  expect(message).not.toContain('Dust');
});

test('removing a member clears their assignments', async ({ page }) => {
  await createChecklist(page, 'Hallway', ['Dust']);
  await assignTaskToNewMember(page, 'Dust', 'Sam');
  await getButton(page, 'Back').click();

  await selectTab(page, 'Profile');
  await getButton(page, 'Remove Sam').click();
  await getButton(page, 'Remove').click();
  await selectTab(page, 'Today');
  await getButton(page, /^Hallway/).click();
  await getButton(page, 'Edit Dust').click();

  await expect(page.getByRole('radio', { name: 'Me' })).toBeChecked();
});
