import { resolve } from 'node:path';
import { expect, type FileChooser, type Page } from '@playwright/test';
import { API_URL } from './addresses';
import { fillField, getButton, selectTab } from './app';

export const BACKUP_FIXTURE_PATH = resolve('domain/backup/fixtures/version-1.json');

export async function pressProfileRow(page: Page, name: string) {
  await selectTab(page, 'Profile');
  await getButton(page, name).click();
}

export async function confirmDeletion(page: Page) {
  await fillField(page, 'Type DELETE to confirm', 'DELETE');
  await getButton(page, 'Delete my account').click();
}

/** Makes the next GET /account report a stale session, which otherwise takes 15 minutes. */
export async function simulateStaleSession(page: Page) {
  await page.route(
    `${API_URL}/account`,
    async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: { ...(await response.json()), isSessionFresh: false } });
    },
    { times: 1 },
  );
}

/** Lets each DELETE /account reach the server, and drops its response. */
export async function dropDeletionResponses(page: Page) {
  await page.route(`${API_URL}/account`, async (route) => {
    if (route.request().method() !== 'DELETE') return route.continue();
    await route.fetch();
    await route.abort();
  });
}

async function readResetCode(page: Page, email: string) {
  const response = await page.request.get(`${API_URL}/dev/mail`, { params: { to: email } });
  // The server sends the e-mail after it has responded.
  if (!response.ok()) return undefined;
  const { text } = await response.json();
  return text.match(/\b\d{6}\b/)?.[0];
}

export async function submitResetCode(page: Page, { email, password }: { email: string; password: string }) {
  await expect.poll(() => readResetCode(page, email)).toBeDefined();
  await fillField(page, 'Code', await readResetCode(page, email));
  await fillField(page, 'New password', password);
  await getButton(page, 'Save and sign in').click();
}

export async function chooseBackupFile(page: Page, file: Parameters<FileChooser['setFiles']>[0]) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Restore').click();
  await (await fileChooser).setFiles(file);
}
