import type {Page} from 'playwright-core';
import {say} from './preview';

/** Sends a message, and opens Report Draft from its reply. */
export async function openReport(page: Page, message: string): Promise<void> {
  await say(page, message);
  await page
    .getByTestId('app-bubble')
    .click({position: {x: 20, y: 15}, delay: 900});
  await page.getByRole('button', {name: 'Report parse error'}).tap();
  await page.getByText('Parser output').waitFor();
}
