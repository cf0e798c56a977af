import {
  BACKUP_FIXTURE_PATH,
  chooseBackupFile,
  confirmDeletion,
  dropDeletionResponses,
  pressProfileRow,
  simulateStaleSession,
} from '@/e2e/support/account';
import {
  createCredentials,
  fillField,
  getButton,
  getHeading,
  getVisibleText,
  openApp,
  signUp,
  submitCredentials,
} from '@/e2e/support/app';
import { allowAi, submitScan } from '@/e2e/support/scans';
import { captureScreen, test } from './capture';

test('sign-in and password reset', async ({ page }) => {
  await openApp(page);
  await submitCredentials(page, 'Create account', { email: 'sam@', password: 'short' });
  await captureScreen(page, 'sign-up-invalid');
  await submitCredentials(page, 'Sign in', createCredentials());
  await getVisibleText(page, 'isn’t right').waitFor();
  await captureScreen(page, 'sign-in-error');

  await getButton(page, 'Forgot your password?').click();
  await captureScreen(page, 'reset-email');
  await getButton(page, 'Send me a code').click();
  await fillField(page, 'Code', '123456');
  await fillField(page, 'New password', 'a new password');
  await getButton(page, 'Save and sign in').click();
  await getVisibleText(page, 'That code').waitFor();
  await captureScreen(page, 'reset-code-error');
});

test('privacy', async ({ page }) => {
  await signUp(page);
  await submitScan(page);
  await allowAi(page);
  await getButton(page, 'Back').click();
  await pressProfileRow(page, 'Privacy');
  await captureScreen(page, 'privacy');
  await getButton(page, 'Withdraw consent').click();
  await captureScreen(page, 'privacy-consent-withdrawn');
});

test('backup and restore', async ({ page }) => {
  await signUp(page);
  await pressProfileRow(page, 'Back up and restore');
  await chooseBackupFile(page, 'package.json');
  await getButton(page, 'Choose another file').waitFor();
  await captureScreen(page, 'restore-rejected');
  await getButton(page, 'Close').click();

  await chooseBackupFile(page, BACKUP_FIXTURE_PATH);
  await getButton(page, 'Replace and restore').waitFor();
  await captureScreen(page, 'restore-confirm');
  await getButton(page, 'Replace and restore').click();
  await getVisibleText(page, 'Backup restored.').waitFor();
  await captureScreen(page, 'backup');
});

test('deletion with a password', async ({ page, context }) => {
  await signUp(page);
  await pressProfileRow(page, 'Delete account');
  await context.setOffline(true);
  await confirmDeletion(page);
  await getVisibleText(page, 'Needs a connection').waitFor();
  await captureScreen(page, 'delete-account-offline');

  await context.setOffline(false);
  await simulateStaleSession(page);
  await confirmDeletion(page);
  await getHeading(page, 'Confirm it’s you').waitFor();
  await captureScreen(page, 'sign-in-prompt');
  await getButton(page, 'Forgot your password?').click();
  await getButton(page, 'Save and sign in').waitFor();
  await captureScreen(page, 'sign-in-prompt-reset');
});

test('half-finished deletion of a platform account', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Continue with Apple').click();
  await simulateStaleSession(page);
  await pressProfileRow(page, 'Delete account');
  await confirmDeletion(page);
  await getHeading(page, 'Confirm it’s you').waitFor();
  await captureScreen(page, 'sign-in-prompt-platform');

  await dropDeletionResponses(page);
  await getButton(page, 'Continue with Apple').click();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'deletion-unfinished');
  await page.route('**/account', () => undefined);
  await getButton(page, 'Try again').click();
  await captureScreen(page, 'deletion-running');
});
