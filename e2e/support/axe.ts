import axe from 'axe-core';
import type {Page} from 'playwright-core';

const SERIOUS = ['serious', 'critical'];

/** The serious faults that axe-core finds in what the page is showing. */
export async function accessibilityFaults(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const {violations} = await page.evaluate<axe.AxeResults>('axe.run()');
  return violations
    .filter(({impact}) => SERIOUS.includes(impact ?? ''))
    .flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
}
