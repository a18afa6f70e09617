import type {Amount, Command} from '../../types/command';
import {normalizeName, tidyName} from '../../utils/names';
import {toHundredths} from '../../utils/quantity';
import {settleDates} from './passes/deadlines';
import type {ParseContext, Reading} from './reading';
import {scan} from './scan';
import {sourceOf} from './source';
import type {
  AmountToken,
  DateToken,
  PlaceToken,
  Source,
  Span,
  Token,
} from './tokens';
import {isCue, isMark, lettersOf} from './tokenTests';

/** The model's record, with anything that is not text or a number made empty. */
interface Claim {
  intent: string;
  name: string;
  quantity: number;
  place: string;
  dateText: string;
}

/** What our own scanner finds in the message, outside the name. */
interface Slots {
  amount?: AmountToken;
  place?: PlaceToken;
  date?: DateToken;
}

const NEGATION = /(?:^| )[안못](?: |[가-힣]*[았었했])/;
/** Negation, wish, condition, question or hearsay, in a verb that no list may have. */
const UNREAL_VERB = /[않싶겠뻔]|[았었했]으면|[까래대냐니지나면자]요?$/;

function claimOf(answer: unknown): Claim {
  const record: Partial<Record<string, unknown>> = Object(answer);
  const text = (value: unknown): string =>
    typeof value === 'string' ? tidyName(value) : '';
  const {intent, name, quantity = 0, place, dateText} = record;
  return {
    intent: text(intent),
    name: text(name),
    place: text(place),
    dateText: text(dateText),
    quantity: typeof quantity === 'number' ? quantity : NaN,
  };
}

/** Where the name stands in the message, if it is there as whole words. */
function spanOfName(
  {text}: Source,
  tokens: Token[],
  name: string,
): Span | undefined {
  const start = text.indexOf(name.toLowerCase());
  const end = start + name.length;
  const endsWord = tokens.some(
    it => it.end === end || ('stemEnd' in it && it.stemEnd === end),
  );
  return name && endsWord && tokens.some(it => it.start === start)
    ? {start, end}
    : undefined;
}

/** Null when there are two of anything, since a record holds one item. */
function slotsOutside(tokens: Token[], name: Span | undefined): Slots | null {
  const rest = tokens.filter(
    ({start, end}) => !name || end <= name.start || start >= name.end,
  );
  const amounts = rest
    .filter(it => it.kind === 'amount')
    .filter(({role}) => role !== 'please');
  const places = rest.filter(it => it.kind === 'place');
  const dates = rest.filter(it => it.kind === 'date');
  return Math.max(amounts.length, places.length, dates.length) > 1
    ? null
    : {amount: amounts[0], place: places[0], date: dates[0]};
}

/** The model must quote what is there, and nothing where nothing is. */
function quotes(
  source: Source,
  token: Token | undefined,
  words: string,
): boolean {
  return token
    ? words !== '' &&
        normalizeName(lettersOf(source, token)).includes(normalizeName(words))
    : words === '';
}

function countsAlike(said: Amount | undefined, quantity: number): boolean {
  return said?.kind === 'exact'
    ? toHundredths(quantity) === said.quantity
    : quantity === 0 || (quantity === 1 && !said);
}

function isUnreal(source: Source, tokens: Token[]): boolean {
  const isUnrealToken = (token: Token): boolean =>
    token.kind === 'verb'
      ? UNREAL_VERB.test(lettersOf(source, token))
      : isMark(token, 'question') ||
        isCue(token, 'where', 'what', 'howMuch', 'why', 'suppose');
  return NEGATION.test(source.text) || tokens.some(isUnrealToken);
}

function commandOf(
  source: Source,
  claim: Claim,
  name: Span,
  {amount, place, date}: Slots,
): Command | null {
  const {intent: action} = claim;
  const isWrite = action === 'add' || action === 'use' || action === 'discard';
  if (
    !isWrite ||
    !countsAlike(amount?.amount, claim.quantity) ||
    !quotes(source, date, claim.dateText)
  ) {
    return null;
  }
  return {
    action,
    name: source.typed.slice(name.start, name.end),
    amount: amount?.amount ?? null,
    size: null,
    place: action === 'add' ? (place?.place ?? null) : null,
    from: action === 'add' ? null : (place?.place ?? null),
    date: date?.date ?? null,
  };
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
  const claim = claimOf(answer);
  const source = sourceOf(message, context);
  const tokens = settleDates(source, scan(source), false);
  const name = spanOfName(source, tokens, claim.name);
  const slots = slotsOutside(tokens, name);
  if (
    !slots ||
    (claim.name && !name) ||
    !quotes(source, slots.place, claim.place)
  ) {
    return null;
  }
  const understood: Reading = {...ruled, commands: [], query: null, unread: []};
  if (
    (claim.intent === 'queryLocation' && name) ||
    (claim.intent === 'queryPlace' && slots.place)
  ) {
    return {
      ...understood,
      query: {
        names: name ? [claim.name] : [],
        place: slots.place?.place ?? null,
        urgent: false,
      },
    };
  }
  const command =
    name && !ruled.unreal && !isUnreal(source, tokens)
      ? commandOf(source, claim, name, slots)
      : null;
  const contradicts =
    ruled.commands.length > 1 ||
    ruled.commands.some(
      ({action}) => action !== claim.intent && action !== 'mention',
    );
  return command && !contradicts ? {...understood, commands: [command]} : null;
}
