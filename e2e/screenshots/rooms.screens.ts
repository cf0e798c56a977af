import { getButton, selectTab, signUp } from '@/e2e/support/app';
import { addMember } from '@/e2e/support/members';
import { allowAi, submitScan } from '@/e2e/support/scans';
import { captureScreen, test } from './capture';

test('rooms and Profile', async ({ page }) => {
  await signUp(page);
  await selectTab(page, 'Profile');
  await captureScreen(page, 'profile-empty');
  await addMember(page, 'Sam');
  await selectTab(page, 'Scan');
  await getButton(page, 'Rooms').click();
  await captureScreen(page, 'rooms-empty');
  await getButton(page, 'Scan a room').click();
  await submitScan(page);
  await allowAi(page);
  await page.getByRole('checkbox').first().click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Rooms').click();
  await captureScreen(page, 'rooms');
  await getButton(page, /^Kitchen/).click();
  await captureScreen(page, 'room');
  await getButton(page, 'More options').click();
  await getButton(page, 'Delete room').click();
  await captureScreen(page, 'room-delete');
});
