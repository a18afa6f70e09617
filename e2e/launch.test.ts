import assert from 'node:assert/strict';
import {test} from 'node:test';
import {openPreview} from './support/preview';

test('a second tab is turned away until the first is closed', async t => {
  const first = await openPreview(t);
  await first.getByTestId('tab-chat').waitFor();

  const second = await first.context().newPage();
  await second.goto(first.url());
  await second.getByText('Open in another tab').waitFor();

  await first.close();
  await second.getByRole('button', {name: 'Try again'}).tap();
  await second.getByTestId('tab-chat').waitFor();
});

test('a damaged database gives an error, not an empty app', async t => {
  const image = Buffer.from('not a database'.repeat(100));
  const page = await openPreview(t, {image});
  await page.getByText("Couldn't open your stock").waitFor();

  await page.reload();
  await page.getByText("Couldn't open your stock").waitFor();
  assert.equal(await page.getByTestId('tab-chat').count(), 0);
});

test('the page takes the language that is chosen in the settings', async t => {
  const page = await openPreview(t, {
    language: 'ko',
    seed: core => core.changeSettings({language: 'en'}),
  });
  await page.getByRole('tab', {name: 'Chat'}).waitFor();
  await page.locator('html[lang=en]').waitFor();
  assert.equal(await page.title(), 'Gotgan');
});

test('on a desktop the app is as wide as a phone', async t => {
  const page = await openPreview(t, {viewport: {width: 1280, height: 800}});
  await page.getByTestId('tab-chat').waitFor();
  assert.deepEqual(await page.locator('#root').boundingBox(), {
    x: 425,
    y: 0,
    width: 430,
    height: 800,
  });
});
