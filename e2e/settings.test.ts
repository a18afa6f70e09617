import assert from 'node:assert/strict';
import {test} from 'node:test';
import type {Page} from 'playwright-core';
import {accessibilityFaults} from './support/axe';
import {openInventory} from './support/inventory';
import {openPreview} from './support/preview';

const tap = (page: Page, name: string): Promise<void> =>
  page.getByRole('button', {name, exact: true}).tap();

const choose = (page: Page, name: string): Promise<void> =>
  page.getByRole('radio', {name}).tap();

test('settings and places survive a reload', async t => {
  const page = await openPreview(t);
  await page.getByTestId('tab-settings').tap();
  await page.getByText('need the phone app').waitFor();

  await page.getByRole('switch').tap();
  await page.getByRole('switch', {checked: false}).waitFor();
  await tap(page, 'Reminder time, 09:00');
  await choose(page, '20:00');
  await tap(page, 'Add place');
  await page.getByLabel('Place name').fill('김치냉장고');
  await page.keyboard.press('Enter');
  await tap(page, 'Language, Same as phone');
  await choose(page, '한국어');
  await page.getByText('보관 장소').waitFor();

  await page.reload();
  await page.getByRole('button', {name: '알림 시각, 20:00'}).waitFor();
  await page.getByText('김치냉장고').waitFor();
  await page.getByRole('switch', {checked: false}).waitFor();
  await page.getByText('실시간 현황', {exact: true}).tap();
  await page.getByRole('switch', {checked: true}).waitFor();
});

test('deleted data stays deleted, flags included', async t => {
  const page = await openInventory(t, [{name: '두부'}]);
  await page.getByTestId('tab-settings').tap();
  await tap(page, 'Delete all data');
  await tap(page, 'Delete all');
  await page.getByText('All data was deleted.').waitFor();

  await page.reload();
  await page.getByTestId('chat-input').waitFor();
  await page.getByTestId('tab-inventory').tap();
  await page.getByText('No items yet').waitFor();
});

for (const scheme of ['light', 'dark'] as const) {
  test(`Settings and its dialogs are accessible in ${scheme}`, async t => {
    const page = await openPreview(t, {scheme});
    await page.getByTestId('tab-settings').tap();
    await page.getByRole('switch').waitFor();
    assert.deepEqual(await accessibilityFaults(page), []);

    for (const row of ['Reminder time, 09:00', 'Add place', 'Delete Fridge']) {
      await tap(page, row);
      await page.getByRole('dialog').waitFor();
      assert.deepEqual(await accessibilityFaults(page), []);
      await tap(page, 'Cancel');
    }
  });
}
