import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { API_URL, PREVIEW_URL } from './addresses';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { name, exact: true });
}

/** Finds a figure in a navy header, such as "25 points". */
export function getStat(page: Page, name: string) {
  return page.getByRole('group', { name, exact: true });
}

/** Finds text on the top screen or sheet. Covered screens stay in the DOM. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).and(page.locator(':visible:not([aria-hidden="true"] *)'));
}

export async function fillField(page: Page, name: string, value: string) {
  await page.getByRole('textbox', { name, exact: true }).fill(value);
}

/** Selects a bottom tab or a segment. */
export async function selectTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function openApp(page: Page, devControls: Record<string, string> = {}) {
  await page.goto(`${PREVIEW_URL}/?${new URLSearchParams({ apiUrl: API_URL, ...devControls })}`);
}

export function createCredentials() {
  return { email: `${randomUUID().slice(0, 13)}@example.com`, password: 'correct horse battery' };
}

export async function submitCredentials(
  page: Page,
  mode: 'Sign in' | 'Create account',
  { email, password }: ReturnType<typeof createCredentials>,
) {
  await selectTab(page, mode);
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', password);
  await getButton(page, mode).click();
}

/** Opens a fresh install, creates an account and returns its credentials. */
export async function signUp(page: Page) {
  const credentials = createCredentials();
  await openApp(page);
  await submitCredentials(page, 'Create account', credentials);
  await expect(getHeading(page, 'Not sure where to start?')).toBeVisible();
  return credentials;
}
