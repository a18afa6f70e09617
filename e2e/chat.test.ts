import assert from 'node:assert/strict';
import {test} from 'node:test';
import type {Locator, Page} from 'playwright-core';
import {userMessage} from '../src/testing/core';
import {accessibilityFaults} from './support/axe';
import {openPreview, say} from './support/preview';

const ADD_APPLES = '사과 2개를 냉장고에 내일까지 담아줘';

const button = (page: Page, name: string): Locator =>
  page.getByRole('button', {name, exact: true});

async function centreOf(target: Locator): Promise<{x: number; y: number}> {
  const {x, y, width, height} = (await target.boundingBox())!;
  return {x: x + width / 2, y: y + height / 2};
}

test('a card and its conversation survive a reload', async t => {
  const page = await openPreview(t);
  await say(page, ADD_APPLES);
  await page.getByTestId('item-card').waitFor();
  await page.reload();

  await page.getByText(ADD_APPLES).waitFor();
  assert.equal(
    await page.getByTestId('item-card').getAttribute('aria-label'),
    '사과, 2개, Fridge, Tomorrow, Check by Wed, Mar 11, estimate — check package',
  );
  await say(page, '사과 어디에 있어?');
  assert.match(
    await page.getByTestId('item-answer').innerText(),
    /2개[^]*Fridge/,
  );
});

test('a missing place costs one tap, and Undo goes at ten seconds', async t => {
  const page = await openPreview(t, {language: 'ko'});
  await say(page, '우유 1병 담아줘');
  await button(page, '냉장고').tap();
  await page.getByTestId('item-card').getByText('냉장고').waitFor();

  await button(page, '되돌리기').waitFor();
  await page.clock.fastForward(10_000);
  await button(page, '되돌리기').waitFor({state: 'detached', timeout: 5_000});
});

test('a double tap on send sends once, and the field keeps the focus', async t => {
  const page = await openPreview(t);
  await page.getByTestId('chat-input').fill(ADD_APPLES);
  const {x, y} = await centreOf(page.getByTestId('chat-send'));
  await page.touchscreen.tap(x, y);
  await page.touchscreen.tap(x, y);
  await page.getByTestId('item-card').waitFor();

  await page.keyboard.insertText('사과 어디에 있어?');
  await page.keyboard.press('Enter');
  await page.getByTestId('item-answer').waitFor();
  assert.equal(await page.getByTestId('user-bubble').count(), 2);
  assert.equal(await page.getByTestId('item-answer').count(), 1);
});

test('Enter does not send while a syllable is being composed', async t => {
  const page = await openPreview(t);
  const field = page.getByTestId('chat-input');
  const input = await page.context().newCDPSession(page);
  await field.fill('사과 2개 냉장');
  for (const text of ['ㄱ', '고']) {
    await input.send('Input.imeSetComposition', {
      text,
      selectionStart: 1,
      selectionEnd: 1,
    });
  }
  await input.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
  });
  await page.keyboard.insertText('고');
  assert.equal(await field.inputValue(), '사과 2개 냉장고');

  await page.keyboard.press('Enter');
  await page.getByTestId('item-card').waitFor();
  assert.equal(await field.inputValue(), '');
});

test('the field grows with a list, and keeps a refused message', async t => {
  const page = await openPreview(t);
  const field = page.getByTestId('chat-input');
  const height = async () => (await field.boundingBox())!.height;
  const oneLine = await height();
  await field.fill('사과 1개');
  await page.keyboard.press('Shift+Enter');
  await page.keyboard.insertText('우유 1병');
  assert.ok((await height()) > oneLine);

  const tooLong = '가'.repeat(2001);
  await say(page, tooLong);
  await page.getByRole('alert').getByText('2,000 characters').waitFor();
  assert.equal(await field.inputValue(), tooLong);
  assert.ok((await height()) < oneLine * 4);
});

test('a long press on a bubble leads to the report', async t => {
  const page = await openPreview(t);
  await say(page, ADD_APPLES);
  const touch = await page.context().newCDPSession(page);
  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [await centreOf(page.getByTestId('item-card'))],
  });
  await button(page, 'Report parse error').waitFor();
  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });

  await button(page, 'Report parse error').tap();
  await button(page, 'Open mail').waitFor();
  assert.equal(
    await page.getByRole('textbox').first().inputValue(),
    ADD_APPLES,
  );
});

test('20,000 messages load in pages, with few rows mounted', async t => {
  const messages = Array.from({length: 20_000}, (_, n) =>
    userMessage(`note ${n}`),
  );
  const page = await openPreview(t, {
    seed: ({store}) => store.commit(() => ({messages})),
  });
  await page.getByText('note 19999').waitFor();

  const list = page.getByTestId('chat-list');
  for (let note = 19_990; note >= 19_600; note -= 10) {
    await page.getByText(`note ${note}`).scrollIntoViewIfNeeded();
  }
  assert.ok((await list.getByTestId('user-bubble').count()) < 200);

  await button(page, 'Go to the latest message').tap();
  await button(page, 'Go to the latest message').waitFor({state: 'detached'});
  await page.getByText('note 19999').waitFor();
});

for (const scheme of ['light', 'dark'] as const) {
  test(`axe finds no serious fault in the ${scheme} chat`, async t => {
    const page = await openPreview(t, {scheme, language: 'ko'});
    await page.getByTestId('chat-input').waitFor();
    assert.deepEqual(await accessibilityFaults(page), []);

    await say(page, ADD_APPLES);
    await say(page, '사과 1개 먹었어');
    await page.getByText('2개 →').waitFor();
    assert.deepEqual(await accessibilityFaults(page), []);

    await say(page, '두부 1모, 계란 2개 냉장고');
    await button(page, '두부 날짜 추가').waitFor();
    assert.deepEqual(await accessibilityFaults(page), []);

    await say(page, '우유 1병 담아줘');
    await say(page, '냉장고에 뭐 있어?');
    await page.getByTestId('item-answer').first().waitFor();
    assert.deepEqual(await accessibilityFaults(page), []);
  });
}
