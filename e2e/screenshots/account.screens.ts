import { createCredentials, getVisibleText, openApp, submitCredentials } from '@/e2e/support/app';
import { captureScreen, test } from './capture';

test('sign-in', async ({ page }) => {
  await openApp(page);
  await submitCredentials(page, 'Sign in', createCredentials());
  await getVisibleText(page, 'isn’t right').waitFor();
  await captureScreen(page, 'sign-in-error');
});
