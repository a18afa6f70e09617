import fc from 'fast-check';
import {expectRefusal, itemFields} from '../core';
import {
  anyName,
  anyOffset,
  anyPlace,
  anyQuantity,
  lotOperation,
  operation,
} from './operation';

const HOUR = 3_600_000;

const anyFields = {name: anyName, quantity: anyQuantity, placeId: anyPlace};

/** What the form, the sheet, the snackbar and Settings do. */
export const SCREEN_OPERATIONS = [
  operation(
    'add',
    fc.record({...anyFields, offset: fc.option(anyOffset)}),
    (trial, {offset, ...fields}) => {
      const lot = {
        ...fields,
        date: offset === null ? null : trial.model.day(offset),
      };
      return trial.onScreen(
        trial.app.stock.add(itemFields(lot)),
        trial.model.add(lot),
      );
    },
  ),
  lotOperation(
    'take',
    fc.tuple(fc.constantFrom('use', 'discard'), anyQuantity),
    async (trial, lot, [kind, amount]) => {
      await trial.onScreen(trial.app.stock.take(trial.idOf(lot), kind, amount));
      trial.model.edit(lot, {quantity: Math.max(0, lot.quantity - amount)});
    },
  ),
  lotOperation(
    'edit',
    fc.record(
      {
        ...anyFields,
        quantity: fc.constantFrom(0, 33, 500),
        offset: anyOffset,
        date: fc.constant(null),
      },
      {requiredKeys: []},
    ),
    async (trial, lot, {offset, ...fields}) => {
      const patch =
        offset === undefined
          ? fields
          : {...fields, date: trial.model.day(offset)};
      await trial.onScreen(trial.app.stock.edit(trial.idOf(lot), patch));
      trial.model.edit(lot, patch);
    },
  ),
  lotOperation(
    'edit wrongly',
    fc.constantFrom(-100, 1_000_000),
    (trial, lot, quantity) =>
      expectRefusal(
        trial.app.stock.edit(trial.idOf(lot), {quantity}),
        'quantityInvalid',
      ),
  ),
  lotOperation('delete', fc.constant(null), async (trial, lot) => {
    await trial.onScreen(trial.app.stock.delete(trial.idOf(lot)));
    trial.model.change(trial.model.lots.filter(other => other !== lot));
  }),
  operation('undo', fc.constant(null), ({app, model, lastChangeId}) => {
    const undoing = app.stock.undo(lastChangeId);
    return model.undo() ? undoing : expectRefusal(undoing, 'undoExpired');
  }),
  operation(
    'set timing',
    fc.tuple(fc.nat(7), fc.nat(23)),
    ({app, model}, [leadDays, reminderHour]) => {
      model.setTiming(leadDays, reminderHour);
      return app.changeSettings({leadDays, reminderHour});
    },
  ),
];

/** What happens to the app. */
export const PHONE_OPERATIONS = [
  operation(
    'wait',
    fc.constantFrom(1000, 5000, 10_000, 10_001),
    ({model}, milliseconds) => {
      model.now += milliseconds;
    },
  ),
  operation(
    'leave for hours',
    fc.oneof(fc.nat(24), fc.integer({min: -48, max: 24 * 40})),
    ({app, model}, hours) => {
      app.enterBackground();
      model.now += hours * HOUR;
      model.reopen();
      return app.enterForeground();
    },
  ),
  operation('restart', fc.constant(null), trial => trial.launch()),
];
