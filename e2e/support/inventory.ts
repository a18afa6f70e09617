import type {TestContext} from 'node:test';
import type {Locator, Page} from 'playwright-core';
import type {ItemFields} from '../../src/types/stock';
import {newLot} from '../../src/utils/itemDraft';
import {openPreview} from './preview';

export type Lot = Partial<ItemFields> & {name: string};

/** Opens the Inventory tab over these items. */
export async function openInventory(
  test: TestContext,
  lots: readonly Lot[],
  options: Parameters<typeof openPreview>[1] = {},
): Promise<Page> {
  const page = await openPreview(test, {
    ...options,
    async seed(core) {
      await options.seed?.(core);
      for (const lot of lots) {
        await core.stock.add({
          ...newLot({name: '', placeId: 'fridge'}),
          ...lot,
        });
      }
    },
  });
  await page.getByTestId('tab-inventory').tap();
  return page;
}

export function rowOf(page: Page, name: string): Locator {
  return page
    .getByTestId('item-list')
    .getByTestId('item-row')
    .filter({hasText: name});
}

/** Drags a finger leftwards across a row. */
export async function swipe(
  row: Locator,
  distance: number = 130,
): Promise<void> {
  await row.scrollIntoViewIfNeeded();
  const {x, y, width, height} = (await row.boundingBox())!;
  const touch = await row.page().context().newCDPSession(row.page());
  const at = (moved: number) => [
    {x: x + width - 20 - moved, y: y + height / 2},
  ];
  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: at(0),
  });
  for (let moved = 10; moved <= distance; moved += 10) {
    await touch.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: at(moved),
    });
  }
  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await touch.detach();
}

/** Doubles all text from now on, as a phone's text size setting does. */
export async function doubleText(page: Page): Promise<void> {
  await page.addStyleTag({
    content: 'html { text-size-adjust: 200% !important; }',
  });
}
