import type {Command} from '../../../types/command';
import {normalizeName} from '../../../utils/names';
import type {ParseContext} from '../reading';
import {isGoods} from '../words/goods';
import {isNotGoods} from '../words/nouns';
import type {Commands} from './commands';
import {VAGUE} from './quantities';

/** `사과 2개 먹고 1개 버렸어`, `반은 먹고 반은 얼렸어`: the sequel is about what is left. */
function sequelOf(previous: Command, command: Command, buys: boolean): Command {
  const {action, amount, place} = command;
  const {name} = previous;
  const followsTake =
    previous.action === 'use' || previous.action === 'discard';
  const isOtherHalf =
    amount?.kind === 'half' && previous.amount?.kind === 'half';
  const rest: Command['amount'] = isOtherHalf ? {kind: 'all'} : amount;
  if (followsTake && action === 'add' && place && !buys) {
    return {...command, name, action: 'move', amount: rest};
  }
  // After `반 먹고`, 버렸어 does not say how much.
  return {
    ...command,
    name,
    amount: rest ?? (action === 'discard' ? VAGUE : null),
  };
}

/** The commands of all statements. A later verb with no name means the same thing. */
export function carryNames(statements: Commands[]): Command[] {
  let previous: Command | undefined;
  return statements.flatMap(({commands, buys}) =>
    commands.map(command => {
      previous =
        previous && command.name === null && previous.action !== command.action
          ? sequelOf(previous, command, buys)
          : command;
      return previous;
    }),
  );
}

/**
 * `돈 다 썼어` and `냉장고 소리 최악` have the shape of commands, and are none.
 * With `isExpected`, the conversation or a list has made room for any name.
 */
export function isAboutGoods(
  {action, name, amount, place, date}: Command,
  {stockNames}: ParseContext,
  isExpected: boolean,
): boolean {
  if (!name) {
    return true;
  }
  const words = name.split(' ');
  const isCounted = amount?.kind === 'exact' && amount.unit !== null;
  const isPlainlyStored =
    words.length > 1
      ? isCounted || (action === 'add' && place !== null)
      : isCounted && place !== null;
  if (isPlainlyStored || stockNames.has(normalizeName(name))) {
    return true;
  }
  if (action !== 'mention' || isExpected) {
    return !isNotGoods(name);
  }
  // With no verb, an unknown word needs a count, a real place or a date word to be an item.
  return (
    (isGoods(name) || isCounted || Boolean(place?.id ?? date?.kind)) &&
    !words.some(isNotGoods)
  );
}
