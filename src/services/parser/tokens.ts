import type {Amount, SaidDate, SaidPlace} from '../../types/command';
import type {ParseContext} from './reading';
import type {Cue} from './words/cues';
import type {Mood} from './words/endings';
import type {Particle} from './words/particles';
import type {Sense} from './words/verbs';

export interface Source extends ParseContext {
  /** The cleaned message, as typed. */
  typed: string;
  /** The same in lower case, which is what the readers match. */
  text: string;
  /** Typed with hardly a space, so spaces say nothing about where words end. */
  cramped: boolean;
}

export interface Span {
  start: number;
  end: number;
}

interface Phrase extends Span {
  particle: Particle | null;
  /** Where the particle begins. */
  stemEnd: number;
}

/** A word no list knows, and so most likely part of a name. */
export interface WordToken extends Phrase {
  kind: 'word';
  inStock?: boolean;
  /** 다진, 뿌려먹는: it describes the word after it. */
  describes?: boolean;
  /** 상한, 아기: left out when what follows is in stock without it. */
  optional?: boolean;
}

export interface NameToken extends Phrase {
  kind: 'name';
  name: string;
  inStock: boolean;
  /** Only words that may be no thing at all: 하루, 우리. */
  slight: boolean;
}

export interface AmountToken extends Phrase {
  kind: 'amount';
  amount: Amount;
  inDigits: boolean;
  /** 씩 is for each item, and 짜리 or 개입 a pack's size. 좀 may be only "please", and 몇 a question. */
  role: 'each' | 'size' | 'please' | 'asks' | null;
}

export interface DateToken extends Phrase {
  kind: 'date';
  date: SaidDate;
  /** A `deadline` says so (까지). A `length` (3일) is no date by itself. */
  shape: 'deadline' | 'day' | 'weekday' | 'dayOfMonth' | 'length';
  hasMonthAndDay: boolean;
}

export interface PlaceToken extends Phrase {
  kind: 'place';
  place: SaidPlace;
  /** 냉동, 실온: also said of a food, as in 냉동 만두. */
  isState: boolean;
}

export interface VerbToken extends Span {
  kind: 'verb';
  sense: Sense;
  mood: Mood;
  past: boolean;
  /** Carries a helper verb: 넣어둔, 사온. */
  compound: boolean;
  /** In no list, and told from its ending alone. */
  guessed?: boolean;
  /** A noun used as a verb: 폐기. */
  nominal: boolean;
  /** With 다 typed onto it: 다먹었어. */
  wholly: boolean;
}

export interface CueToken extends Phrase {
  kind: 'cue';
  cue: Cue;
}

export interface PickToken extends Phrase {
  kind: 'pick';
  index: number;
}

/** Says only when, who, where from, how or why. */
export interface AsideToken extends Span {
  kind: 'aside';
  about: 'when' | 'who' | 'origin' | 'manner' | 'reason';
}

export interface MarkToken extends Span {
  kind: 'mark';
  mark: 'comma' | 'line' | 'stop' | 'question' | 'sign';
}

export type Token =
  | WordToken
  | NameToken
  | AmountToken
  | DateToken
  | PlaceToken
  | VerbToken
  | CueToken
  | PickToken
  | AsideToken
  | MarkToken;

export function phrase(start: number, end: number): Phrase {
  return {start, end, stemEnd: end, particle: null};
}

export function wordBetween(start: number, end: number): WordToken {
  return {kind: 'word', start, end, stemEnd: end, particle: null};
}

/** A verb that describes the word after it: 먹는, 산, 먹을. */
export function leadsName(token: Token | undefined): boolean {
  return hasMood(token, 'describing', 'earlier', 'intended');
}

export function hasMood(token: Token | undefined, ...moods: Mood[]): boolean {
  return token?.kind === 'verb' && moods.includes(token.mood);
}

export function particleOf(token: Token | undefined): Particle | null {
  return token && 'particle' in token ? token.particle : null;
}

export function isCue(token: Token | undefined, ...cues: Cue[]): boolean {
  return token?.kind === 'cue' && cues.includes(token.cue);
}

export function isVerb(token: Token | undefined, ...senses: Sense[]): boolean {
  return token?.kind === 'verb' && senses.includes(token.sense);
}

export function isMark(
  token: Token | undefined,
  ...marks: MarkToken['mark'][]
): boolean {
  return token?.kind === 'mark' && marks.includes(token.mark);
}

/** The token's letters less its particle, for looking up in a word list. */
export function stemOf({text}: Source, token: Token): string {
  const end = 'stemEnd' in token ? token.stemEnd : token.end;
  return text.slice(token.start, end).replace(/ /g, '');
}

export function asWord(token: Token): WordToken {
  const {start, end} = token;
  return 'stemEnd' in token
    ? {
        kind: 'word',
        start,
        end,
        stemEnd: token.stemEnd,
        particle: token.particle,
      }
    : {kind: 'word', ...phrase(start, end)};
}

export function asAside(
  {start, end}: Span,
  about: AsideToken['about'],
): AsideToken {
  return {kind: 'aside', start, end, about};
}
