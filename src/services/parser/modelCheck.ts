import type {Command} from '../../types/command';
import {normalizeName, tidyName} from '../../utils/names';
import {toHundredths} from '../../utils/quantity';
import {settleDates} from './passes/deadlines';
import type {ParseContext, Reading} from './reading';
import {scan} from './scan';
import {sourceOf} from './source';
import type {Source, Token} from './tokens';
import {isCue, isMark} from './tokenTests';

/** Negation, wish, condition or hearsay, also inside a verb that no list has. */
const UNREAL_WORDS =
  /(?:^| )[안못] |[않싶겠뻔]|[았었했]으면|[까래대냐니지나면자]요?(?:$|[ .!])/;

function isUnreal({text}: Source, tokens: Token[]): boolean {
  const verbs = tokens.filter(({kind}) => kind === 'verb');
  return (
    tokens.some(
      token =>
        isMark(token, 'question') ||
        isCue(token, 'where', 'what', 'howMuch', 'why', 'suppose'),
    ) ||
    /(?:^| )[안못] ?[가-힣]*[았었했]|(?:^| )[안못] /.test(text) ||
    verbs.some(({start, end}) => UNREAL_WORDS.test(text.slice(start, end)))
  );
}

function textField(answer: object, field: string): string {
  const value: unknown = Reflect.get(answer, field);
  return typeof value === 'string' ? tidyName(value) : '';
}

/**
 * The model's record as a reading, or null unless it agrees with the message.
 * It supplies only the intent and which words are the name: the amount, place
 * and date are read by our own code, and it must account for each.
 */
export function checkedReading(
  answer: unknown,
  message: string,
  context: ParseContext,
  ruled: Reading,
): Reading | null {
  if (typeof answer !== 'object' || answer === null) {
    return null;
  }
  const source = sourceOf(message, context);
  const [intent, name, placeText, dateText] = [
    'intent',
    'name',
    'place',
    'dateText',
  ].map(field => textField(answer, field));
  const nameStart = name ? source.text.indexOf(name.toLowerCase()) : -1;
  const nameEnd = nameStart + (name?.length ?? 0);
  const all = settleDates(source, scan(source), false);
  const tokens = all.filter(
    ({start, end}) => end <= nameStart || start >= nameEnd,
  );
  const [amount, secondAmount] = tokens
    .filter(it => it.kind === 'amount')
    .filter(it => it.role !== 'please');
  const [place, secondPlace] = tokens.filter(it => it.kind === 'place');
  const [date, secondDate] = tokens.filter(it => it.kind === 'date');
  const holds = (token: Token | undefined, words: string = ''): boolean =>
    token
      ? words !== '' &&
        normalizeName(source.text.slice(token.start, token.end)).includes(
          normalizeName(words),
        )
      : words === '';
  const isWholeWords =
    all.some(({start}) => start === nameStart) &&
    all.some(
      it => it.end === nameEnd || ('stemEnd' in it && it.stemEnd === nameEnd),
    );
  if (
    secondAmount ||
    secondPlace ||
    secondDate ||
    !holds(place, placeText) ||
    (name && !isWholeWords)
  ) {
    return null;
  }
  const understood: Reading = {...ruled, commands: [], query: null, unread: []};

  if (
    (intent === 'queryLocation' && name) ||
    (intent === 'queryPlace' && place)
  ) {
    return {
      ...understood,
      query: {
        names: name ? [name] : [],
        place: place?.place ?? null,
        urgent: false,
      },
    };
  }
  const quantity: unknown = Reflect.get(answer, 'quantity') ?? 0;
  const said = amount?.amount ?? null;
  const countAgrees =
    typeof quantity === 'number' &&
    (said?.kind === 'exact'
      ? toHundredths(quantity) === said.quantity
      : quantity === 0 || (quantity === 1 && !said));
  const isWrite = intent === 'add' || intent === 'use' || intent === 'discard';
  const contradicts = ruled.commands.some(
    ({action}) => action !== intent && action !== 'mention',
  );
  if (
    !isWrite ||
    !name ||
    !countAgrees ||
    !holds(date, dateText) ||
    contradicts ||
    ruled.unreal ||
    isUnreal(source, all)
  ) {
    return null;
  }
  const command: Command = {
    action: intent,
    name: source.typed.slice(nameStart, nameEnd),
    amount: said,
    size: null,
    place: intent === 'add' ? (place?.place ?? null) : null,
    from: intent === 'add' ? null : (place?.place ?? null),
    date: date?.date ?? null,
  };
  return {...understood, commands: [command]};
}
