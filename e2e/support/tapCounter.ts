import type { Page } from '@playwright/test';

/**
 * Counts the taps that the page receives from now on, whichever helper makes them. Returns a function
 * that reads the count. `fill` makes no tap, so click a field first to count the tap that focuses it.
 */
export async function startTapCounter(page: Page): Promise<() => Promise<number>> {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', () => (state.tapCount += 1), { capture: true });
    return state;
  });
  return () => counter.evaluate((state) => state.tapCount);
}
