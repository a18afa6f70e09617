// Checks 7 and 12 need notifications, so only the Jest suite has them.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import type {Locator, Page} from 'playwright-core';
import {type Lot, openInventory, rowOf, swipe} from './support/inventory';
import {say} from './support/preview';
import {openReport} from './support/report';

interface Check {
  name: string;
  stock: Lot[];
  steps(page: Page): Promise<void>;
}

const APPLES: Lot = {name: '사과', quantity: 200, unit: '개'};
const EMPTY = 'No items yet — tell me in Chat or tap +';

const openTab = (page: Page, tab: string): Promise<void> =>
  page.getByTestId(`tab-${tab}`).tap();

async function shows(target: Locator, ...parts: string[]): Promise<void> {
  await parts.reduce((it, hasText) => it.filter({hasText}), target).waitFor();
}

async function takeBothApples(page: Page): Promise<void> {
  await swipe(rowOf(page, '사과'));
  await page.getByRole('button', {name: 'Use', exact: true}).tap();
  await page.getByTestId('sheet-amount').fill('2');
  await page.getByTestId('sheet-confirm').tap();
  await page.getByTestId('snackbar-undo').waitFor();
  await page.getByText(EMPTY).waitFor();
}

/** Each starts on the Inventory tab, on 2026-03-10. */
const CHECKS: Check[] = [
  {
    name: '1. Empty app',
    stock: [],
    async steps(page) {
      await page.getByText(EMPTY).waitFor();
      assert.equal(await page.getByTestId('item-row').count(), 0);
    },
  },
  {
    name: '2. Add by chat',
    stock: [],
    async steps(page) {
      await openTab(page, 'chat');
      await say(page, '사과 2개를 냉장고에 내일까지 담아줘');
      const facts = ['사과', '2개', 'Fridge', 'Mar 11'];
      await shows(
        page.getByTestId('item-card'),
        ...facts,
        'estimate — check package',
      );
      await openTab(page, 'inventory');
      await shows(rowOf(page, '사과'), ...facts);
    },
  },
  {
    name: '3. Missing place',
    stock: [],
    async steps(page) {
      await openTab(page, 'chat');
      await say(page, '우유 1병 담아줘');
      await shows(page.getByTestId('app-bubble'), 'Which storage place');
      assert.equal(await page.getByTestId('item-card').count(), 0);
      await say(page, '냉장고');
      await shows(page.getByTestId('item-card'), '우유', '1병', 'Fridge');
    },
  },
  {
    name: '4. Location query',
    stock: [APPLES],
    async steps(page) {
      await openTab(page, 'chat');
      await say(page, '사과 어디에 있어?');
      await shows(page.getByTestId('app-bubble'), 'Fridge', '2개');
    },
  },
  {
    name: '5. Use and undo',
    stock: [APPLES],
    async steps(page) {
      await takeBothApples(page);
      await page.getByTestId('snackbar-undo').tap();
      await shows(rowOf(page, '사과'), '2개');
    },
  },
  {
    name: '6. Undo expiry',
    stock: [APPLES],
    async steps(page) {
      await takeBothApples(page);
      await page.clock.fastForward(11_000);
      await page.getByTestId('snackbar-undo').waitFor({state: 'detached'});
      await page.getByRole('button', {name: 'Used up'}).tap();
      await shows(page.getByTestId('used-up-row'), '사과');
    },
  },
  {
    name: '8. Limit',
    stock: Array.from({length: 1000}, (_, index) => ({name: `품목${index}`})),
    async steps(page) {
      await openTab(page, 'chat');
      await say(page, '사과 1개 냉장고에 담아줘');
      await page
        .getByText(
          'Active item limit (1,000) reached — use or delete items first.',
        )
        .waitFor();
      await openTab(page, 'inventory');
      await page.getByText(/^1,?000 items$/).waitFor();
    },
  },
  {
    name: '9. Search and edit',
    stock: [APPLES, {name: '두부'}],
    async steps(page) {
      await page.getByTestId('inventory-search').fill('두');
      await rowOf(page, '사과').waitFor({state: 'detached'});
      await rowOf(page, '두부').tap();
      await page.getByTestId('item-edit').tap();
      await page.getByTestId('form-memo').fill('찌개용');
      await page.getByTestId('form-save').tap();
      await page.getByTestId('form-save').waitFor({state: 'detached'});

      // The preview itself comes from a server; the phone app does not.
      await page.context().setOffline(false);
      await page.reload();
      await rowOf(page, '두부').tap();
      await page.getByText('찌개용').waitFor();
    },
  },
];

for (const {name, stock, steps} of CHECKS) {
  test(name, async t => steps(await openInventory(t, stock)));
}

for (const {name, stock, steps} of CHECKS) {
  test(`10. Offline: ${name}`, async t => {
    const page = await openInventory(t, stock);
    await page.waitForLoadState('networkidle');
    await page.context().setOffline(true);
    await steps(page);
  });
}

test('11. Report draft', async t => {
  const page = await openInventory(t, []);
  await page.evaluate('opened = []; window.open = url => opened.push(url); 0');
  await openTab(page, 'chat');
  await openReport(page, '사과 2개 냉장고에 담아줘');
  assert.deepEqual(await page.evaluate('opened'), []);

  await page.getByRole('button', {name: 'Open mail'}).tap();
  const mail = new URL(await page.evaluate<string>('opened[0]'));
  assert.equal(mail.protocol, 'mailto:');
  assert.match(
    mail.searchParams.get('body') ?? '',
    /사과 2개 냉장고에 담아줘.+"intent": "add"/s,
  );
});

test('the stock, the conversation and an open question survive a reload', async t => {
  const page = await openInventory(t, []);
  await openTab(page, 'chat');
  await say(page, '사과 2개 냉장고에 담아줘');
  await shows(page.getByTestId('item-card'), '사과');
  await say(page, '우유 1병 담아줘');
  await shows(page.getByTestId('item-draft'), '우유');

  await page.reload();
  await shows(page.getByTestId('item-card'), '사과');
  await say(page, '냉동실');
  await shows(page.getByTestId('item-card'), '우유', 'Freezer');
  await openTab(page, 'inventory');
  await shows(rowOf(page, '사과'), '2개');
  await shows(rowOf(page, '우유'), '1병');
});
