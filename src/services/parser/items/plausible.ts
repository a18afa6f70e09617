import type {Command} from '../../../types/command';
import {normalizeName} from '../../../utils/names';
import type {ParseContext} from '../reading';
import {isGoods} from '../words/goods';
import {isNotGoods} from '../words/nouns';
import {VAGUE} from './quantities';

/** `사과 2개 먹고 1개 버렸어`: a later verb with no name means the same thing. */
export function carryNames(commands: Command[]): Command[] {
  let previous: Command | undefined;
  return commands.map(command => {
    const {name, action, amount} = command;
    // After `반 먹고`, 버렸어 does not say how much.
    const carried = amount === null && action === 'discard' ? VAGUE : amount;
    previous =
      previous && name === null && previous.action !== action
        ? {...command, name: previous.name, amount: carried}
        : command;
    return previous;
  });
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
