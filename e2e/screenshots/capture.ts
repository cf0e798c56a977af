import { test as baseTest, expect, type Page } from '@playwright/test';
import { findAxeViolations, findSmallTargets } from './accessibility';
import { setTextScale } from './textScale';

const regularSize = { width: 390, height: 844 };
const smallSize = { width: 320, height: 568 };
const MAX_FULL_HEIGHT = 2000;

/** Returns the viewport size at which no visible scroller overflows. */
async function getFullSize(page: Page) {
  const overflow = await page
    .locator('div:not([aria-hidden="true"] *)')
    .evaluateAll((elements) =>
      Math.max(
        0,
        ...elements
          .filter((element) => getComputedStyle(element).overflowY === 'auto')
          .map((element) => element.scrollHeight - element.clientHeight),
      ),
    );
  return { ...regularSize, height: Math.min(regularSize.height + overflow, MAX_FULL_HEIGHT) };
}

function waitUntilIdle(page: Page) {
  return page.evaluate(
    () =>
      new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 500 }))),
  );
}

async function saveVariant(
  page: Page,
  fileName: string,
  colorScheme: 'light' | 'dark',
  size: typeof regularSize,
) {
  await waitUntilIdle(page);
  await page.emulateMedia({ colorScheme });
  await waitUntilIdle(page);
  await page.setViewportSize(size);
  await waitUntilIdle(page);
  await page.screenshot({
    path: `screenshots/${fileName}.png`,
    style: '[aria-label="Dev menu"] { display: none }',
  });
}

/** Saves the current screen in each size and color scheme, and audits its accessibility. */
export async function captureScreen(page: Page, name: string) {
  await page.mouse.move(0, 0);
  for (const colorScheme of ['dark', 'light'] as const) {
    await saveVariant(page, `${name}.small-${colorScheme}`, colorScheme, smallSize);
    await saveVariant(page, `${name}.${colorScheme}`, colorScheme, regularSize);
    expect.soft(await findAxeViolations(page), `${name} (${colorScheme}): axe violations`).toEqual([]);
  }
  expect.soft(await findSmallTargets(page), `${name}: targets under 44 points`).toEqual([]);

  const fullSize = await getFullSize(page);
  if (fullSize.height > regularSize.height) await saveVariant(page, `${name}.full`, 'light', fullSize);
  await setTextScale(page, 2);
  await saveVariant(page, `${name}.large-text`, 'light', regularSize);
  await setTextScale(page, 1);
}

/** Emulates a phone's safe-area insets, and fails on a console warning or an uncaught exception. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 44, bottom: 24 } });
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      // This library warns when a browser imports it.
      const isExpected = message.text().startsWith('[expo-notifications]');
      if (message.type() === 'warning' && !isExpected) problems.push(message.text());
    });

    await runTest(page);

    expect(problems).toEqual([]);
  },
});
