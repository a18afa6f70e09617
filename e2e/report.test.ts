import assert from 'node:assert/strict';
import {test} from 'node:test';
import {accessibilityFaults} from './support/axe';
import {openPreview} from './support/preview';
import {openReport} from './support/report';

test('the draft can be copied', async t => {
  const page = await openPreview(t);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openReport(page, '사과 2개 냉장고');
  await page.getByLabel('Comment (optional)').fill('날짜를 물어봐 주세요');
  await page.getByRole('button', {name: 'Copy text'}).tap();
  assert.match(
    await page.evaluate<string>('navigator.clipboard.readText()'),
    /사과 2개 냉장고.+날짜를 물어봐 주세요.+"intent"/s,
  );
});

for (const scheme of ['light', 'dark'] as const) {
  test(`Report Draft is accessible in ${scheme}`, async t => {
    const page = await openPreview(t, {scheme});
    await openReport(page, '사과 2개 냉장고');
    assert.deepEqual(await accessibilityFaults(page), []);
  });
}
