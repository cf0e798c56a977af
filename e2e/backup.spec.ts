import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { BACKUP_FIXTURE_PATH, chooseBackupFile, pressProfileRow } from './support/account';
import {
  createCredentials,
  getButton,
  getStat,
  getVisibleText,
  selectTab,
  signUp,
  submitCredentials,
} from './support/app';
import { allowAi, submitScan } from './support/scans';

test('a backup restores its records into another account', async ({ page }) => {
  await signUp(page);
  await submitScan(page);
  await allowAi(page);
  await page.getByRole('checkbox').first().click();
  await getButton(page, 'Back').click();
  await pressProfileRow(page, 'Back up and restore');
  const download = page.waitForEvent('download');
  await getButton(page, 'Back up').click();
  const backupPath = await (await download).path();
  await getButton(page, 'Back').click();
  await getButton(page, 'Sign out').click();
  await submitCredentials(page, 'Create account', createCredentials());
  await expect(getStat(page, '0 points')).toBeVisible();

  await pressProfileRow(page, 'Back up and restore');
  await chooseBackupFile(page, backupPath);
  await getButton(page, 'Replace and restore').click();
  await getButton(page, 'Back').click();
  await selectTab(page, 'Today');

  await expect(getStat(page, '5 points')).toBeVisible();
  await expect(getStat(page, '1 day streak')).toBeVisible();
  await expect(getVisibleText(page, 'Kitchen').first()).toBeVisible();
});

test('a version 1 file restores after an editor has saved it with a byte order mark and CRLF', async ({
  page,
}) => {
  const text = `\uFEFF${readFileSync(BACKUP_FIXTURE_PATH, 'utf8').replaceAll('\n', '\r\n')}`;
  await signUp(page);
  await pressProfileRow(page, 'Back up and restore');

  await chooseBackupFile(page, { name: 'edited.txt', mimeType: 'text/plain', buffer: Buffer.from(text) });
  await getButton(page, 'Replace and restore').click();
  await expect(getVisibleText(page, 'Backup restored.')).toBeVisible();

  await page.reload();
  await expect(getStat(page, '40 points')).toBeVisible();
});

test('a truncated file is rejected with its cause', async ({ page }) => {
  const buffer = readFileSync(BACKUP_FIXTURE_PATH).subarray(0, 2000);
  await signUp(page);
  await pressProfileRow(page, 'Back up and restore');

  await chooseBackupFile(page, { name: 'truncated.json', mimeType: 'application/json', buffer });

  await expect(getVisibleText(page, 'That backup is cut off or damaged')).toBeVisible();
});
