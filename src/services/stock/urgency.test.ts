import {openTestCore} from '../../testing/core';
import {byDate, dueWithin} from './urgency';

test('urgency runs from overdue to undated, and oldest first within a day', async () => {
  const core = await openTestCore();
  const dates = [null, '2026-03-14', '2026-03-13', '2025-12-31', '2026-03-13'];
  for (const [index, date] of dates.entries()) {
    await core.put({name: String(index), date});
    core.passTime(1);
  }
  const items = [...core.store.get().items].reverse();
  expect(
    dueWithin(items, '2026-03-10', 3)
      .map(({name}) => name)
      .join(),
  ).toBe('3,2,4');
  expect(
    items
      .sort(byDate)
      .map(({name}) => name)
      .join(),
  ).toBe('3,2,4,1,0');
});
