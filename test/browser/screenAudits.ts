import type { Page } from '@playwright/test';
import axe from 'axe-core';

export async function listAxeViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations }: axe.AxeResults = await page.evaluate(() =>
    (window as any).axe.run({ resultTypes: ['violations'], iframes: false }),
  );
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

/** Text that leaves the window or its own box, and controls under 44 px. */
export async function listLayoutProblems(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    // Two frames let React apply a changed window size.
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    const problems: string[] = [];

    for (const element of document.querySelectorAll<HTMLElement>('div[dir="auto"], h1')) {
      // A radio group scrolls sideways.
      if (!element.checkVisibility() || element.closest('[aria-hidden="true"], [role="radiogroup"]'))
        continue;
      const { left, right } = element.getBoundingClientRect();
      if (left < 0 || right > window.innerWidth || element.scrollWidth > element.clientWidth + 1)
        problems.push(`Clipped: ${element.innerText}`);
    }

    for (const element of document.querySelectorAll(
      '[role="button"], [role="tab"], [role="radio"], [role="checkbox"]',
    )) {
      const { width, height } = element.getBoundingClientRect();
      if (element.checkVisibility() && Math.round(Math.min(width, height)) < 44)
        problems.push(`Too small: ${element.ariaLabel}`);
    }
    return problems;
  });
}
