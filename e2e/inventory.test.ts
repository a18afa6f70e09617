import assert from 'node:assert/strict';
import {test} from 'node:test';
import type {Locator, Page} from 'playwright-core';
import {TEXT} from '../src/constants/text';
import {accessibilityFaults} from './support/axe';
import {
  doubleText,
  type Lot,
  openInventory,
  rowOf,
  swipe,
} from './support/inventory';

const APPLES: Lot = {name: '사과', quantity: 200};
const MANY = Array.from({length: 1000}, (_, n) => ({name: `사과 ${n}`}));

const button = (page: Page, name: string): Locator =>
  page.getByRole('button', {name, exact: true}).last();
const goBack = (page: Page): Promise<void> =>
  page.getByLabel(/back/i).last().tap();

async function takeAllApples(page: Page): Promise<void> {
  await swipe(rowOf(page, '사과'));
  await button(page, 'Use').tap();
  await button(page, 'More').tap();
  await button(page, 'Use 2개').tap();
  await page.getByText('No items yet').waitFor();
}

test('a swipe leads to the sheet, and Undo brings the item back', async t => {
  const page = await openInventory(t, [APPLES]);
  await takeAllApples(page);
  await button(page, 'Undo').tap();
  await rowOf(page, '2개').waitFor();
  await page.reload();
  await rowOf(page, '2개').waitFor();
});

test('after 11 s Undo is gone, and one tap adds the item again', async t => {
  const page = await openInventory(t, [APPLES]);
  await takeAllApples(page);
  await button(page, 'Undo').waitFor();
  await page.clock.fastForward(11_000);
  await button(page, 'Undo').waitFor({state: 'detached'});
  await button(page, 'Used up').tap();
  await button(page, 'Add again: 사과').tap();
  await button(page, 'Added: 사과').waitFor();
  await goBack(page);
  await rowOf(page, '2개').waitFor();
});

test('a long swipe opens the sheet, and the row closes behind it', async t => {
  const page = await openInventory(t, [APPLES]);
  await swipe(rowOf(page, '사과'), 300);
  await button(page, 'Close').tap();
  await button(page, 'Discard').waitFor({state: 'detached'});
  await rowOf(page, '사과').tap();
  await page.getByTestId('item-edit').waitFor();
});

test('a swipe with a mouse leaves the row open', async t => {
  const page = await openInventory(t, [APPLES]);
  const {y} = (await rowOf(page, '사과').boundingBox())!;
  await page.mouse.move(300, y + 20);
  await page.mouse.down();
  await page.mouse.move(160, y + 20, {steps: 10});
  await page.mouse.up();
  await button(page, 'Discard').click();
  await button(page, 'Discard 1개').waitFor();
});

test('a word composed in the search field finds its item at every key', async t => {
  const page = await openInventory(t, [APPLES, {name: '두부'}]);
  const keyboard = await page.context().newCDPSession(page);
  await page.getByTestId('inventory-search').tap();
  for (const text of ['ㄷ', '두', '둡', '두부']) {
    const end = text.length;
    await keyboard.send('Input.imeSetComposition', {
      text,
      selectionStart: end,
      selectionEnd: end,
    });
    assert.equal(await page.getByTestId('inventory-search').inputValue(), text);
    assert.deepEqual(await page.getByTestId('search-match').allTextContents(), [
      ['ㄷ', '두'].includes(text) ? '두' : '두부',
    ]);
  }
});

test('query, place and scroll position survive an edit', async t => {
  const page = await openInventory(t, MANY.slice(0, 60));
  await page.getByRole('radio', {name: 'Fridge 60'}).tap();
  await page.getByTestId('inventory-search').fill('ㅅㄱ');
  const row = rowOf(page, '사과 40');
  await row.scrollIntoViewIfNeeded();
  const before = await row.boundingBox();
  await row.tap();
  await page.getByTestId('item-edit').tap();
  await page.getByTestId('form-quantity').fill('7');
  await page.getByTestId('form-save').tap();
  await page.getByTestId('form-save').waitFor({state: 'detached'});
  await goBack(page);
  await row.getByText('7개').waitFor();
  assert.deepEqual(await row.boundingBox(), before);
  assert.equal(await page.getByTestId('inventory-search').inputValue(), 'ㅅㄱ');
  assert.ok(await page.getByRole('radio', {name: 'Fridge 60'}).isChecked());
});

test('1,000 items scroll to the last, and a search starts from the top', async t => {
  const page = await openInventory(t, MANY);
  const list = page.getByTestId('item-list');
  await page.waitForFunction(
    element => {
      element!.scrollTop += 2000;
      return element!.textContent!.includes('사과 999');
    },
    await list.elementHandle(),
    {timeout: 120_000},
  );
  await page.getByTestId('inventory-search').fill('사과 5');
  await rowOf(page, '사과 530').waitFor();
  assert.equal(await list.evaluate(element => element.scrollTop), 0);
  assert.match(
    (await rowOf(page, '사과').first().textContent())!,
    /^사과 51개/,
  );
});

/** Text of the screen in front that runs off it, unless its line scrolls sideways. */
function spilledText(page: Page): Promise<string[]> {
  return page.locator('[dir=auto]:visible').evaluateAll(texts =>
    texts
      .filter(text => {
        for (let up = text.parentElement; up; up = up.parentElement) {
          if (
            getComputedStyle(up).overflowX === 'auto' ||
            up.role === 'tablist' ||
            up.ariaHidden === 'true'
          ) {
            return false;
          }
        }
        const range = document.createRange();
        range.selectNodeContents(text);
        const {left, right} = range.getBoundingClientRect();
        return left < 0 || right > window.innerWidth;
      })
      .map(text => text.textContent!),
  );
}

const LOOKS = [
  {language: 'en', scheme: 'light'},
  {language: 'en', scheme: 'dark'},
  {language: 'ko', scheme: 'light'},
  {language: 'ko', scheme: 'dark'},
] as const;

for (const look of LOOKS) {
  test(`the largest item fits 320 wide at 200% text, accessibly: ${look.language}, ${look.scheme}`, async t => {
    const {item, inventory} = TEXT[look.language];
    const largest = {
      name: 'W'.repeat(40),
      quantity: 999_999,
      unit: '봉지',
      date: '2026-03-12',
      dateEstimated: true,
    };
    const page = await openInventory(t, [largest], {
      ...look,
      viewport: {width: 320, height: 640},
    });
    await doubleText(page);
    const check = async (): Promise<void> => {
      // Lets whatever is sliding or fading in arrive.
      await page.clock.runFor(1000);
      assert.deepEqual(await spilledText(page), []);
      assert.deepEqual(await accessibilityFaults(page), []);
    };

    await check();
    await rowOf(page, 'W').tap({position: {x: 20, y: 20}});
    await page.getByTestId('item-edit').waitFor();
    await check();
    await page.getByTestId('item-edit').tap();
    await button(page, item.form.calendar).tap();
    await check();
    await goBack(page);
    await button(page, item.take.use).tap();
    await button(page, item.sheet.all).tap();
    await check();
    await page.getByTestId('sheet-confirm').tap();
    await goBack(page);
    await button(page, inventory.usedUp.title).tap();
    await page.getByTestId('used-up-row').waitFor();
    await check();
  });
}
