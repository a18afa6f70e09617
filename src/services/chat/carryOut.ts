import {MAX_ITEMS_PER_MESSAGE} from '../../constants/limits';
import type {Draft, LastCard} from '../../types/dialogue';
import type {StockChange} from '../../types/stock';
import {Refusal} from '../../utils/refusal';
import {itemIdsOf, StockPlan} from '../stock/stockPlan';
import {runCommands} from './actions';
import {doubt} from './actions/outcome';
import {cardLines, type Step} from './cards';
import {amendAddEvents, isIntact} from './lastCard';
import {ask} from './questions';
import {intentOf} from './records';
import {decline, type Response, type Turn} from './turn';

function savedText({text}: Turn, {commands, corrects}: Draft): string {
  const {saved} = text.replies;
  const [action, other] = new Set(commands.map(it => it.action));
  if (other || corrects) {
    return saved.change;
  }
  if (action === 'add') {
    return saved.add(commands.length);
  }
  return action === 'use' || action === 'discard' || action === 'move'
    ? saved[action]
    : saved.change;
}

function nextCard(
  {replyId, today}: Turn,
  {corrects}: Draft,
  steps: Step[],
  change: StockChange,
): LastCard {
  const changes = [...(corrects?.card.changes ?? []), change];
  // An add's card stays the one to correct, so its other lines keep their chips.
  if (corrects && !corrects.redo) {
    return {...corrects.card, changes};
  }
  const commands = steps.map(({command, lotIds}) =>
    command.action === 'add' ? {...command, lotIds} : command,
  );
  return {messageId: replyId, day: today, commands, changes};
}

/** Saves the whole draft, or asks the next question about it, or says why not. */
export function carryOut(turn: Turn, draft: Draft): Response {
  const {state, now, text} = turn;
  const {commands, corrects, unread} = draft;
  const {declined} = text.replies;
  if (commands.length > MAX_ITEMS_PER_MESSAGE) {
    throw new Refusal('tooManyItems');
  }
  const plan = new StockPlan(state, now);
  if (corrects && !isIntact(turn, corrects.card)) {
    return decline(turn, declined.openToChange);
  }
  if (corrects?.redo) {
    [...corrects.card.changes].reverse().forEach(change => plan.revert(change));
  }

  const run = runCommands(plan, commands);
  const command = commands[run.kind === 'done' ? 0 : run.index];
  if (!command) {
    return decline(turn, declined.unknown);
  }
  if (run.kind === 'declined') {
    const gone =
      command.name === null
        ? text.stock.refusals.itemGone
        : declined.notInStock(command.name);
    const reason = run.reason === 'notInStock' ? gone : declined[run.reason];
    return {
      ...decline(turn, reason, run.lots),
      intent: intentOf(command.action),
    };
  }
  if (run.kind === 'doubt' || unread.length > 0) {
    return ask(
      turn,
      draft,
      run.kind === 'doubt' ? run : doubt('unread'),
      command,
    );
  }

  if (corrects && !corrects.redo) {
    amendAddEvents(plan, corrects.card);
  }
  const change = plan.change();
  const steps = run.outcomes.map((outcome, index) => ({
    ...outcome,
    command: commands[index] ?? command,
  }));
  return {
    intent: intentOf(command.action),
    text: savedText(turn, draft),
    reply: {
      kind: 'saved',
      changeId: change.id,
      lines: cardLines(turn, change, steps),
    },
    itemIds: itemIdsOf(change),
    dialogue: {
      question: state.dialogue.question,
      lastCard: nextCard(turn, draft, steps, change),
    },
    change,
  };
}
