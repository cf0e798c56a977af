import { expect, test } from '@playwright/test';
import { getButton, getHeading, getVisibleText, selectTab, signUp } from './support/app';
import { setDevControl } from './support/devMenu';
import { allowAi, submitScan } from './support/scans';

async function captureUploadedPhoto(page, fixtureName) {
  await submitScan(page, { fixtureName });
  const request = page.waitForRequest('**/ai/room-scan');
  await allowAi(page);
  const { imageBase64 } = (await request).postDataJSON();
  const bytes = Buffer.from(imageBase64, 'base64');
  const size = await page.evaluate(async (base64) => {
    const { width, height } = await createImageBitmap(await (await fetch(`data:;base64,${base64}`)).blob());
    return { width, height };
  }, imageBase64);
  return { ...size, isJpeg: bytes.readUInt16BE() === 0xffd8, hasExif: bytes.includes('Exif') };
}

test.beforeEach(({ page }) => signUp(page));

test('a 10-minute scan gives a checklist of at most 11 minutes', async ({ page }) => {
  await submitScan(page, { roomName: 'Kitchen', budget: '10 min' });
  await allowAi(page);

  await expect(getHeading(page, 'Kitchen')).toBeVisible();
  const captions = await getVisibleText(page, /^\d+ min/).allInnerTexts();
  const totalMinutes = captions.reduce((sum, caption) => sum + parseInt(caption), 0);
  expect(totalMinutes).toBeGreaterThan(0);
  expect(totalMinutes).toBeLessThanOrEqual(11);
});

test('a scanned room is offered for the next scan', async ({ page }) => {
  await submitScan(page, { roomName: 'Back kitchen' });
  await allowAi(page);
  await getButton(page, 'Back').click();

  await page.getByRole('radio', { name: 'Bathroom' }).click();

  await expect(page.getByRole('radio', { name: 'Back kitchen', checked: false })).toBeVisible();
});

test('an offline scan stays pending until Retry succeeds', async ({ page, context }) => {
  await context.setOffline(true);
  await submitScan(page);
  await allowAi(page);
  await expect(getHeading(page, 'Needs a connection')).toBeVisible();
  await getButton(page, 'Not now').click();
  await expect(getVisibleText(page, 'Waiting to send')).toBeVisible();

  await context.setOffline(false);
  await getButton(page, 'Retry: Kitchen').click();

  await expect(page.getByRole('checkbox').first()).toBeVisible();
});

test('a denied camera shows an explanation, the library and a Settings button', async ({ page }) => {
  await setDevControl(page, 'Camera', 'denied');

  await selectTab(page, 'Scan');

  await expect(getVisibleText(page, 'Camera access is off')).toBeVisible();
  await expect(getButton(page, 'Library')).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
});

for (const [scenario, title, action] of [
  ['noRoom', "We couldn't see a room — try a wider photo", 'New photo'],
  ['badShape', 'That didn’t work', 'Try again'],
  ['timeout', 'Needs a connection', 'Retry'],
]) {
  test(`AI scenario ${scenario} offers "${action}"`, async ({ page }) => {
    await setDevControl(page, 'AI scenario', scenario);

    await submitScan(page);
    await allowAi(page);

    await expect(getHeading(page, title)).toBeVisible();
    await expect(getButton(page, action)).toBeVisible();
  });
}

test('a large rotated photo is uploaded upright, 1280 pixels high and without metadata', async ({ page }) => {
  const photo = await captureUploadedPhoto(page, 'rotated-4000x3000-gps.jpg');

  expect(photo).toEqual({ width: 960, height: 1280, isJpeg: true, hasExif: false });
});

test('a small PNG is uploaded as a JPEG of the same size', async ({ page }) => {
  const photo = await captureUploadedPhoto(page, 'kitchen-640x480.png');

  expect(photo).toEqual({ width: 640, height: 480, isJpeg: true, hasExif: false });
});
