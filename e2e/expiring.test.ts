import assert from 'node:assert/strict';
import {test} from 'node:test';
import {accessibilityFaults} from './support/axe';
import {type Lot, openInventory} from './support/inventory';

const LOTS: Lot[] = [
  {name: '두부', date: '2026-03-10', memo: '찌개용'},
  {name: '우유', date: '2026-03-14'},
  {name: '김치', date: '2026-03-18'},
];

test('the groups move on at midnight, and a row opens its item', async t => {
  const page = await openInventory(t, LOTS, {now: '2026-03-10T23:00'});
  await page.getByTestId('tab-expiring').tap();
  const list = page.getByTestId('expiring-list');
  const headings = list.getByRole('heading');
  await headings.first().waitFor();
  assert.deepEqual(await headings.allInnerTexts(), ['Today', 'Within 7 days']);

  await page.clock.fastForward('01:00:00');
  await list.getByText('김치').waitFor();
  assert.deepEqual(await headings.allInnerTexts(), [
    'Overdue',
    'Within 3 days',
    'Within 7 days',
  ]);

  await list.getByText('두부').tap();
  await page.getByText('찌개용').waitFor();
});

for (const scheme of ['light', 'dark'] as const) {
  test(`Expiring is accessible in ${scheme}`, async t => {
    const page = await openInventory(t, LOTS, {
      scheme,
      now: '2026-03-11T08:00',
    });
    await page.getByTestId('tab-expiring').tap();
    await page.getByRole('heading', {name: 'Overdue'}).waitFor();
    assert.deepEqual(await accessibilityFaults(page), []);
  });
}
