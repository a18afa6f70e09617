import type {
  AmountToken,
  DateToken,
  NameToken,
  PlaceToken,
  Token,
} from '../tokens';
import {isCue, isExact, lastOf, particleOf} from '../tokenTests';

/** Where something was said. */
interface Position {
  /** Counts the verbs before it. */
  clause: number;
  /** Counts the commas, lines and verbs before it. */
  segment: number;
}

/** One item of a list, with the tokens that were said about it. */
export interface Entry extends Position {
  name: NameToken | null;
  amounts: AmountToken[];
  dates: DateToken[];
  place: PlaceToken | null;
  from: PlaceToken | null;
  /** How it follows the entry before. */
  link: 'join' | 'break' | 'verb' | null;
}

export interface SaidPlaceToken extends Position {
  token: PlaceToken;
  /** How many entries had begun. */
  after: number;
}

/** Sorts a command's tokens into one entry for each item. Places are only noted. */
export class Listing {
  readonly entries: Entry[] = [];
  readonly places: SaidPlaceToken[] = [];
  private link: Entry['link'] = null;
  private clause = 0;
  private segment = 0;
  /** Dates said before the item that they are for. */
  private heldDates: DateToken[] = [];
  private readonly amountsLead: boolean;

  constructor(tokens: Token[]) {
    const said = tokens.filter(
      ({kind}) => kind === 'name' || kind === 'amount',
    );
    this.amountsLead =
      said[0]?.kind === 'amount' && lastOf(said)?.kind === 'name';
    tokens.forEach((token, index) =>
      this.take(token, tokens[index - 1], tokens[index + 1]),
    );
    (lastOf(this.entries) ?? this.begin()).dates.push(...this.heldDates);
  }

  private take(
    token: Token,
    previous: Token | undefined,
    next: Token | undefined,
  ): void {
    const current = lastOf(this.entries);
    const leadsName = next?.kind === 'name';
    if (token.kind === 'name') {
      const isOpen =
        current &&
        !current.name &&
        this.link !== 'join' &&
        (this.link !== 'break' || this.entries.length === 1);
      (isOpen ? current : this.begin()).name = token;
      this.link = null;
    } else if (token.kind === 'amount') {
      (current && !this.isForNext(current, token, previous, leadsName)
        ? current
        : this.begin()
      ).amounts.push(token);
    } else if (token.kind === 'date') {
      const isForNext =
        !current ||
        (leadsName && (this.link !== null || current.dates.length > 0));
      (isForNext ? this.heldDates : current.dates).push(token);
    } else if (token.kind === 'place') {
      this.places.push({
        token,
        after: this.entries.length,
        clause: this.clause,
        segment: this.segment,
      });
    } else {
      this.separate(token);
    }
    if (particleOf(token) === 'join') {
      this.link =
        token.kind === 'name' || token.kind === 'amount' ? 'join' : 'break';
    }
  }

  private isForNext(
    current: Entry,
    token: AmountToken,
    previous: Token | undefined,
    leadsName: boolean,
  ): boolean {
    // 나머지는 starts another part of the list.
    if (
      token.amount.kind === 'all' &&
      token.particle === 'topic' &&
      (previous?.kind === 'place' || this.link !== null)
    ) {
      return true;
    }
    const isSecondCount =
      isExact(token) && token.role !== 'size' && current.amounts.some(isExact);
    const isApart = this.link !== null;
    return (
      (isSecondCount &&
        (isApart || this.amountsLead || previous?.kind === 'place')) ||
      (leadsName && isApart && current.name !== null)
    );
  }

  private separate(token: Token): void {
    if (token.kind === 'verb') {
      // A verb said first, as in `냉장고에 넣어줘 우유`, does not part place from item.
      this.clause += this.entries.some(({name}) => name) ? 1 : 0;
      this.segment++;
      this.link = 'verb';
    } else if (token.kind === 'mark' || isCue(token, 'and')) {
      this.segment += token.kind === 'mark' ? 1 : 0;
      this.link ??= 'break';
    }
  }

  private begin(): Entry {
    const {link, clause, segment, heldDates} = this;
    const entry: Entry = {
      name: null,
      amounts: [],
      dates: heldDates,
      place: null,
      from: null,
      link,
      clause,
      segment,
    };
    this.entries.push(entry);
    this.link = null;
    this.heldDates = [];
    return entry;
  }
}
