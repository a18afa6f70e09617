import fc from 'fast-check';
import {itemFields} from '../testing/core';
import {CHAT_OPERATIONS} from '../testing/model/chatOperations';
import {
  PHONE_OPERATIONS,
  SCREEN_OPERATIONS,
} from '../testing/model/screenOperations';
import {ITEM_LIMIT} from '../testing/model/stockModel';
import {Trial} from '../testing/model/trial';
import {StockPlan} from './stock/stockPlan';

const SEED = Number(process.env.SEED ?? 20260310);
const TIMEOUT = 300_000;

const anyUse = fc.commands(
  [...CHAT_OPERATIONS, ...SCREEN_OPERATIONS, ...PHONE_OPERATIONS],
  {maxCommands: 400, size: 'max'},
);

async function fill({app, model}: Trial, count: number): Promise<void> {
  const lots = Array.from({length: count}, (_, index) => ({
    name: `잡화${String.fromCharCode(0xac00 + index * 7)}세트`,
    quantity: 300,
    placeId: 'pantry',
    date: index % 5 === 0 ? model.day(index % 99) : null,
  }));
  const plan = new StockPlan(app.store.get(), model.now);
  lots.forEach(lot => plan.add(itemFields(lot)));
  await app.store.commit(() => ({change: plan.change()}));
  model.add(...lots);
}

test.each([
  {
    from: 'an empty home',
    items: 0,
    reminderLimit: 8,
    runs: 70,
    atLeast: 10_000,
  },
  {
    from: 'the edge of the limit',
    items: ITEM_LIMIT - 3,
    reminderLimit: 64,
    runs: 5,
    atLeast: 500,
  },
])(
  'from $from, stock and reminders follow the model through $atLeast operations',
  async ({items, reminderLimit, runs, atLeast}) => {
    let done = 0;
    await fc.assert(
      fc.asyncProperty(anyUse, async operations => {
        const trial = new Trial(reminderLimit);
        await trial.launch();
        await fill(trial, items);
        await trial.launch();
        await fc.asyncModelRun(
          () => ({model: trial.model, real: trial}),
          operations,
        );
        done += trial.operationCount;
        await trial.close();
      }),
      {seed: SEED, numRuns: runs},
    );
    expect(done).toBeGreaterThanOrEqual(atLeast);
  },
  TIMEOUT,
);
