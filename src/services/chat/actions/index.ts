import type {Doubt, DraftCommand} from '../../../types/dialogue';
import type {StockPlan} from '../../stock/stockPlan';
import {add} from './add';
import {edit} from './edit';
import {findLots, type Lots} from './findLots';
import {move} from './move';
import {declined, type Done, done, type Outcome, type Stop} from './outcome';
import {recount} from './recount';
import {isSameCounter} from './portions';
import {nameDoubt, unitOf} from './slots';
import {take} from './take';

export type Run =
  | {kind: 'done'; outcomes: Done[]}
  /** `index` is the command that stopped the rest. */
  | (Stop & {index: number});

/** One question at a time, and what the thing is before where it goes. */
const LAST_ASKED: readonly Doubt[] = ['place', 'newPlace'];

/** Asked what a 봉 holds, `1봉` takes back the amount instead. */
function withPackAnswer(command: DraftCommand, lots: Lots): DraftCommand {
  const {packSize} = command;
  const isAmount = lots.some(({unit}) =>
    isSameCounter(unit, packSize?.unit ?? null),
  );
  return packSize && isAmount && packSize.unit !== unitOf(command.amount)
    ? {...command, amount: packSize, packSize: undefined}
    : command;
}

function runCommand(plan: StockPlan, said: DraftCommand): Outcome {
  const {action, name, lotIds} = said;
  const unnamed = lotIds && name === null ? null : nameDoubt(name);
  if (unnamed && (action === 'add' || lotIds || name === null)) {
    return unnamed;
  }
  if (action === 'add' || action === 'mention') {
    return add(plan, said);
  }
  const lots = findLots(plan, said);
  if (!Array.isArray(lots)) {
    return lots;
  }
  const command = withPackAnswer(said, lots);
  switch (action) {
    case 'use':
    case 'discard':
      return take(plan, command, lots, action);
    case 'recount':
      return recount(plan, command, lots);
    case 'move':
      return move(plan, command, lots);
    case 'edit':
      return edit(plan, command, lots);
    case 'delete':
      return declined('openToChange', lots);
  }
}

/** Plans each command in turn. The plan is good only if all are done. */
export function runCommands(
  plan: StockPlan,
  commands: readonly DraftCommand[],
): Run {
  const outcomes: Done[] = [];
  let deferred: Run | undefined;
  for (const [index, command] of commands.entries()) {
    if (deferred && command.action !== 'add') {
      break;
    }
    const outcome = runCommand(plan, command);
    if (outcome.kind === 'done') {
      outcomes.push(outcome);
    } else if (
      outcome.kind === 'declined' &&
      outcome.reason === 'noChange' &&
      outcomes.length > 0
    ) {
      // The 3개 남았어 of `2개 먹고 3개 남았어` is already so.
      outcomes.push(done([]));
    } else if (outcome.kind === 'doubt' && LAST_ASKED.includes(outcome.doubt)) {
      deferred ??= {...outcome, index};
    } else {
      return {...outcome, index};
    }
  }
  return deferred ?? {kind: 'done', outcomes};
}
