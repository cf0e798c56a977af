import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const CONTROL_SELECTOR =
  ':is(button, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch])';

export async function findAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude('[aria-hidden="true"]')
    // This rule is about scrolling a web page with a keyboard.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.replace(/ class="[^"]*"/g, '').slice(0, 200)}`),
    );
}

/** Returns the labels of controls under 44 points. A row of seven days shares the width it has. */
export function findSmallTargets(page: Page) {
  return page.locator(`${CONTROL_SELECTOR}:visible:not([aria-hidden="true"] *)`).evaluateAll((elements) =>
    elements
      .map((element) => ({
        label: element.ariaLabel ?? element.textContent,
        box: element.getBoundingClientRect(),
      }))
      .filter(
        ({ label, box }) => box.height < 43.5 || (box.width < 43.5 && !/^(Dev menu|\w+day\b)/.test(label)),
      )
      .map(({ label }) => label),
  );
}
