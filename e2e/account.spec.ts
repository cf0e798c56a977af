import { expect, test, type Page } from '@playwright/test';
import {
  confirmDeletion,
  dropDeletionResponses,
  pressProfileRow,
  simulateStaleSession,
  submitResetCode,
} from './support/account';
import { API_URL } from './support/addresses';
import {
  fillField,
  getButton,
  getHeading,
  getStat,
  getVisibleText,
  openApp,
  signUp,
  submitCredentials,
} from './support/app';
import { createChecklist, getTask } from './support/checklists';
import { allowAi, submitScan } from './support/scans';

async function signUpWithFivePoints(page: Page) {
  const credentials = await signUp(page);
  await createChecklist(page, 'Hallway', ['Hang up coats', 'Sweep']);
  await getButton(page, 'Back').click();
  await getTask(page, 'Hang up coats').click();
  await expect(getStat(page, '5 points')).toBeVisible();
  return credentials;
}

async function expireSession(page: Page) {
  const { token } = await page.evaluate(() => JSON.parse(localStorage.getItem('session')));
  await page.request.post(`${API_URL}/auth/logout`, { headers: { Authorization: `Bearer ${token}` } });
}

test('a deleted account cannot sign in, and a new one starts empty', async ({ page }) => {
  const credentials = await signUpWithFivePoints(page);

  await pressProfileRow(page, 'Delete account');
  await confirmDeletion(page);
  await expect(getVisibleText(page, 'Your account has been deleted.')).toBeVisible();

  await submitCredentials(page, 'Sign in', credentials);
  await expect(getVisibleText(page, 'That e-mail or password isn’t right.')).toBeVisible();

  await submitCredentials(page, 'Create account', credentials);
  await expect(getStat(page, '0 points')).toBeVisible();
  await expect(getHeading(page, 'Not sure where to start?')).toBeVisible();
});

test('deletion while offline erases nothing', async ({ page, context }) => {
  await signUpWithFivePoints(page);
  await pressProfileRow(page, 'Delete account');
  await context.setOffline(true);

  await confirmDeletion(page);
  await expect(getVisibleText(page, 'Needs a connection')).toBeVisible();

  await context.setOffline(false);
  await page.reload();
  await expect(getStat(page, '5 points')).toBeVisible();
});

test('a deletion whose response was lost finishes after a restart', async ({ page }) => {
  await signUp(page);
  await dropDeletionResponses(page);
  await pressProfileRow(page, 'Delete account');
  await confirmDeletion(page);
  await expect(getHeading(page, 'Your account isn’t deleted yet')).toBeVisible();

  await page.unrouteAll();
  await page.reload();
  await getButton(page, 'Try again').click();

  await expect(getVisibleText(page, 'Your account has been deleted.')).toBeVisible();
});

test('a platform account with a stale session signs in again to be deleted', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Continue with Apple').click();
  await simulateStaleSession(page);
  await pressProfileRow(page, 'Delete account');
  await confirmDeletion(page);
  await expect(getHeading(page, 'Confirm it’s you')).toBeVisible();

  await getButton(page, 'Continue with Apple').click();

  await expect(getVisibleText(page, 'Your account has been deleted.')).toBeVisible();
});

test('a password reset leads back to the same records', async ({ page }) => {
  const { email } = await signUpWithFivePoints(page);
  await pressProfileRow(page, 'Sign out');

  await getButton(page, 'Forgot your password?').click();
  await fillField(page, 'E-mail', email);
  await getButton(page, 'Send me a code').click();
  await submitResetCode(page, { email, password: 'a new password' });

  await expect(getStat(page, '5 points')).toBeVisible();
});

test('a scan with an expired session continues after sign-in', async ({ page }) => {
  const { password } = await signUp(page);
  await expireSession(page);
  await submitScan(page);
  await allowAi(page);

  await fillField(page, 'Password', password);
  await getButton(page, 'Sign in and continue').click();

  await expect(getButton(page, 'Add a task')).toBeVisible();
});
