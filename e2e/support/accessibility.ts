import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Lists the serious and critical accessibility violations of what `page` shows, one per element. */
export async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}
