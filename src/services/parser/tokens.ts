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

/**
 * Says only when, who, where from, how or why. `handling` is what was done to
 * the thing (썰어서, 남은), and `dish` what it went into (찌개에).
 */
export interface AsideToken extends Span {
  kind: 'aside';
  about: 'when' | 'who' | 'origin' | 'manner' | 'reason' | 'handling' | 'dish';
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

export function wordBetween(start: number, end: number): WordToken {
  return {kind: 'word', start, end, stemEnd: end, particle: null};
}

/** The same letters as a word, with any particle they had. */
export function asWord(
  token: Token,
  trait?: 'describes' | 'optional',
): WordToken {
  const word = wordBetween(token.start, token.end);
  if ('stemEnd' in token) {
    word.stemEnd = token.stemEnd;
    word.particle = token.particle;
  }
  if (trait) {
    word[trait] = true;
  }
  return word;
}

export function asAside(
  {start, end}: Span,
  about: AsideToken['about'],
): AsideToken {
  return {kind: 'aside', start, end, about};
}

export function asFiller({start, end}: Span): CueToken {
  return {kind: 'cue', start, end, stemEnd: end, particle: null, cue: 'filler'};
}
