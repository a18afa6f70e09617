import type {
  Hundredths,
  Item,
  ItemFields,
  Place,
  Stock,
  StockChange,
  TakeKind,
  UsageEvent,
} from '../../types/stock';
import type {Instant} from '../../types/time';
import {newId} from '../../utils/ids';
import {normalizeName, tidyName} from '../../utils/names';
import {Refusal} from '../../utils/refusal';
import {Overlay} from './overlay';
import {fieldProblems, placeNameProblem, tidyFields} from './validation';

/** A lot's whole quantity in another unit: 10kg as 10000g, to take 5g from it. */
type Count = Pick<ItemFields, 'quantity' | 'unit'>;

/**
 * The stock rules. A plan writes nothing: each step sees the steps before it,
 * and `change()` gives their sum for the store to commit.
 */
export class StockPlan {
  private readonly items: Overlay<Item>;
  private readonly places: Overlay<Place>;
  private readonly events = new Overlay<UsageEvent>([]);

  constructor(
    stock: Stock,
    private readonly now: Instant,
  ) {
    this.items = new Overlay(stock.items);
    this.places = new Overlay(stock.places);
  }

  activeItems(matches: (item: Item) => boolean): Item[] {
    return this.items.filter(item => matches(item) && item.status === 'active');
  }

  openPlaces(): Place[] {
    return this.places.filter(place => !place.deleted);
  }

  add(fields: ItemFields): Item {
    const item = this.create(fields);
    this.record(item, 'add', item.quantity);
    return item;
  }

  /** Fields left out keep their present value. */
  edit(itemId: string, patch: Partial<ItemFields>): Item {
    const before = this.activeItem(itemId);
    // A date is an estimate only when whoever sets it says so.
    const dateEstimated =
      before.dateEstimated && (patch.date ?? before.date) === before.date;
    const fields = this.checked({...before, dateEstimated, ...patch}, false);
    const after: Item = {
      ...before,
      ...fields,
      status: fields.quantity === 0 ? 'depleted' : 'active',
      updatedAt: this.now,
    };
    this.items.revise(before, after);
    return after;
  }

  /** Takes no more than remains, and returns what it took. */
  take(
    itemId: string,
    kind: TakeKind,
    wanted: Hundredths,
    countedAs?: Count,
  ): Hundredths {
    const item = this.counted(itemId, countedAs);
    if (!(wanted > 0)) {
      throw new Refusal('quantityInvalid');
    }
    const taken = Math.min(wanted, item.quantity);
    this.edit(itemId, {quantity: item.quantity - taken, unit: item.unit});
    this.record(item, kind, taken);
    return taken;
  }

  /** Moving less than the whole lot splits it. Returns the part that moved. */
  move(
    itemId: string,
    placeId: string,
    quantity: Hundredths,
    countedAs?: Count,
  ): Item {
    const item = this.counted(itemId, countedAs);
    if (quantity >= item.quantity) {
      return this.edit(itemId, {placeId});
    }
    this.edit(itemId, {quantity: item.quantity - quantity, unit: item.unit});
    return this.create({...item, placeId, quantity});
  }

  delete(itemId: string): void {
    const item = this.activeItem(itemId);
    this.items.revise(item, {...item, status: 'deleted', updatedAt: this.now});
  }

  /** Puts right the amount of an earlier event. */
  amendEvent(event: UsageEvent, {quantity, unit}: ItemFields): void {
    this.events.revise(event, {...event, quantity, unit});
  }

  addPlace(name: string): Place {
    const orders = this.places.filter(() => true).map(it => it.sortOrder);
    const place: Place = {
      id: newId(),
      name: this.checkedPlaceName(name, null),
      builtIn: false,
      sortOrder: Math.max(-1, ...orders) + 1,
      deleted: false,
    };
    this.places.revise(null, place);
    return place;
  }

  renamePlace(placeId: string, name: string): void {
    const place = this.openPlace(placeId);
    const checkedName = this.checkedPlaceName(name, placeId);
    this.places.revise(place, {...place, name: checkedName});
  }

  deletePlace(placeId: string): void {
    const place = this.openPlace(placeId);
    if (this.activeItems(item => item.placeId === placeId).length > 0) {
      throw new Refusal('placeInUse');
    }
    this.places.revise(place, {...place, deleted: true});
  }

  /** Puts everything back as it was before `change`, the latest one. */
  revert(change: StockChange): void {
    change.items.forEach(({before, after}) => this.items.revise(after, before));
    change.places.forEach(({before, after}) =>
      this.places.revise(after, before),
    );
    for (const {before, after} of change.events) {
      // An event stays in the history, marked, unless its item goes too.
      const stays = after && this.items.get(after.itemId);
      const undone = stays ? {...after, undoneAt: this.now} : null;
      this.events.revise(after, before ?? undone);
    }
  }

  change(): StockChange {
    return {
      id: newId(),
      items: this.items.revisions(),
      events: this.events.revisions(),
      places: this.places.revisions(),
    };
  }

  private create(fields: ItemFields): Item {
    const item: Item = {
      ...this.checked(fields, true),
      id: newId(),
      status: 'active',
      createdAt: this.now,
      updatedAt: this.now,
    };
    this.items.revise(null, item);
    return item;
  }

  private record(item: Item, kind: UsageEvent['kind'], quantity: number): void {
    this.events.revise(null, {
      id: newId(),
      itemId: item.id,
      kind,
      quantity,
      unit: item.unit,
      createdAt: this.now,
      undoneAt: null,
    });
  }

  private checked(
    input: ItemFields,
    isNew: boolean,
  ): ItemFields & Pick<Item, 'normalizedName'> {
    const problems = fieldProblems(input, this.openPlaces(), {isNew});
    const [problem] = Object.values(problems);
    if (problem) {
      throw new Refusal(problem);
    }
    const fields = tidyFields(input);
    return {...fields, normalizedName: normalizeName(fields.name)};
  }

  private checkedPlaceName(name: string, ownId: string | null): string {
    const others = this.openPlaces().filter(({id}) => id !== ownId);
    const problem = placeNameProblem(name, others);
    if (problem) {
      throw new Refusal(problem);
    }
    return tidyName(name);
  }

  private counted(itemId: string, countedAs: Count | undefined): Item {
    const item = this.activeItem(itemId);
    const {quantity, unit} = countedAs ?? item;
    return {...item, quantity, unit};
  }

  private activeItem(itemId: string): Item {
    const item = this.items.get(itemId);
    if (item?.status !== 'active') {
      throw new Refusal('itemGone');
    }
    return item;
  }

  private openPlace(placeId: string): Place {
    const place = this.places.get(placeId);
    if (!place || place.deleted) {
      throw new Refusal('placeMissing');
    }
    return place;
  }
}

export function itemIdsOf({items}: StockChange): string[] {
  return items.flatMap(({before, after}) => (after ?? before)?.id ?? []);
}
