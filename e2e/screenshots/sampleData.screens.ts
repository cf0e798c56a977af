import { readFileSync } from 'node:fs';
import { getButton, getHeading, selectTab, signUp } from '@/e2e/support/app';
import { choosePhoto } from '@/e2e/support/scans';
import { captureScreen, test } from './capture';

/** Joins screenshots into the row that the README shows as docs/screenshots.png. */
async function saveOverview(page, names) {
  const images = names.map((name) => {
    const base64 = readFileSync(`screenshots/${name}.light.png`, 'base64');
    return `<img src="data:image/png;base64,${base64}" style="border-radius: 36px">`;
  });
  await page.goto('about:blank');
  await page.setContent(
    `<main style="display: inline-flex; gap: 24px; padding: 24px; background: #DCE3F0">${images.join('')}</main>`,
  );
  await page.getByRole('main').screenshot({ path: 'screenshots/overview.png' });
}

test('a month of use', async ({ page }) => {
  await page.clock.setSystemTime('2027-01-23T09:41Z');
  await signUp(page);
  await getButton(page, 'Dev menu').click();
  await getButton(page, /^Replace my records/).click();
  await getHeading(page, 'Open tasks').waitFor();
  await captureScreen(page, 'sample-today');
  await getButton(page, /^Kitchen/).click();
  await getButton(page, 'One task at a time').waitFor();
  await captureScreen(page, 'sample-checklist');
  await getButton(page, 'Back').click();
  for (const tabName of ['Plan', 'Profile']) {
    await selectTab(page, tabName);
    await captureScreen(page, `sample-${tabName.toLowerCase()}`);
  }

  await selectTab(page, 'Scan');
  await choosePhoto(page, 'Library');
  await page.getByRole('radio', { name: 'Kitchen' }).click();
  await page.getByRole('radio', { name: '30 min' }).click();
  await captureScreen(page, 'sample-scan');
  await getButton(page, 'Rooms').click();
  await captureScreen(page, 'sample-rooms');
  await getButton(page, 'Back').click();
  await getButton(page, 'History').click();
  await captureScreen(page, 'sample-history');
  await getButton(page, /^Thick bleach/).click();
  await getHeading(page, 'Never mix with').waitFor();
  await captureScreen(page, 'sample-result');

  await saveOverview(page, [
    'sample-today',
    'sample-scan',
    'sample-checklist',
    'sample-result',
    'sample-plan',
  ]);
});
