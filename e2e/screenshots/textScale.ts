import type { Page } from '@playwright/test';

/**
 * Emulates the phone's text size setting, which a browser lacks. The preview drops each text's
 * `maxFontSizeMultiplier` from the DOM, so it is read from the React element.
 */
export function setTextScale(page: Page, scale: number) {
  return page.locator('[dir=auto]').evaluateAll((elements: HTMLElement[], requestedScale) => {
    for (const element of elements) {
      let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
      while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
      if (!fiber) continue;

      Object.assign(element.style, { fontSize: '', lineHeight: '' });
      const appliedScale = Math.min(requestedScale, fiber.memoizedProps.maxFontSizeMultiplier);
      if (appliedScale === 1) continue;
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * appliedScale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * appliedScale}px`;
    }
  }, scale);
}
