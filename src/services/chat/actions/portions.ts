import {MAX_QUANTITY} from '../../../constants/limits';
import {
  BULK_UNITS,
  DEFAULT_UNIT,
  MEASURES,
  PIECE_UNITS,
} from '../../../constants/units';
import type {Amount, ExactAmount} from '../../../types/command';
import type {DraftCommand} from '../../../types/dialogue';
import type {Hundredths, Item} from '../../../types/stock';
import {ONE} from '../../../utils/quantity';
import type {StockPlan} from '../../stock/stockPlan';
import type {Lots} from './findLots';
import {doubt, type Doubtful} from './outcome';
import {isSayable, unitOf} from './slots';

/** A part of one lot, which may be counted in a smaller unit than it is stored in. */
export interface Portion {
  lot: Item;
  quantity: Hundredths;
}

export interface Portions {
  kind: 'portions';
  portions: Portion[];
  /** There was less than was asked for. */
  fellShort: boolean;
}

const ROUNDING_ERROR = 1e-6;

/** A bare number this large, said of grams or millilitres, is in that unit. */
const SMALLEST_BARE_MEASURE = 1000;

/** How many of `unit` one of the lot's units is, or null if they do not compare. */
export function ratio(lotUnit: string, unit: string): number | null {
  const [ofLot, said] = [MEASURES.get(lotUnit), MEASURES.get(unit)];
  if (ofLot && said) {
    return ofLot.base === said.base ? ofLot.size / said.size : null;
  }
  const arePieces = PIECE_UNITS.includes(lotUnit) && PIECE_UNITS.includes(unit);
  return lotUnit === unit || arePieces ? 1 : null;
}

export function totalIn(unit: string, lots: readonly Item[]): Hundredths {
  return lots.reduce(
    (sum, lot) => sum + lot.quantity * (ratio(lot.unit, unit) ?? 0),
    0,
  );
}

export function unitMeant({unit, quantity}: ExactAmount, lot: Item): string {
  const isFine =
    MEASURES.get(lot.unit)?.size === 1 && quantity >= SMALLEST_BARE_MEASURE;
  return unit ?? (isFine ? lot.unit : DEFAULT_UNIT);
}

/** 봉 and 봉지 are one counter. */
export function isSameCounter(a: string, b: string | null): boolean {
  return b !== null && (a === b || `${a}지` === b || a === `${b}지`);
}

/** Of 2병 and 6캔, `1캔` means the cans. 개 stands for any. */
export function countedAlike(lots: Lots, amount: Amount | null): Lots {
  const unit = unitOf(amount);
  const [first, ...rest] = lots.filter(lot => isSameCounter(lot.unit, unit));
  return first &&
    unit !== DEFAULT_UNIT &&
    !MEASURES.has(first.unit) &&
    lots.every(lot => lot.unit !== DEFAULT_UNIT)
    ? [first, ...rest]
    : lots;
}

/** The lot that stops `wanted` of `unit` from being taken, if any. */
export function blockingLot(
  lots: Lots,
  wanted: Hundredths,
  unit: string,
): Item | undefined {
  if (totalIn(unit, lots) >= wanted) {
    return undefined;
  }
  // Five 개 from two 봉 are dumplings, not bags.
  return lots.find(
    lot =>
      ratio(lot.unit, unit) === null ||
      !(MEASURES.has(unit) || isSameCounter(lot.unit, unit)),
  );
}

/** How many of `unit` one pack holds; NaN when that is not known. */
function packContents(packSize: ExactAmount | undefined, unit: string): number {
  const said = packSize?.unit ?? unit;
  const areCounts = !MEASURES.has(unit) && !MEASURES.has(said);
  const contents =
    (packSize?.quantity ?? NaN) * (ratio(said, unit) ?? (areCounts ? 1 : NaN));
  // A bottle of "1" is a litre, not a millilitre.
  return MEASURES.get(unit)?.size === 1 && contents < SMALLEST_BARE_MEASURE
    ? NaN
    : contents;
}

/** The lots with one of them counted in a smaller unit, or the question that takes. */
export function openPack(
  plan: StockPlan,
  lots: Lots,
  pack: Item,
  unit: string,
  packSize: ExactAmount | undefined,
): Lots | Doubtful {
  if (MEASURES.has(pack.unit) || BULK_UNITS.includes(unit)) {
    return doubt('amount', [pack], pack.unit);
  }
  const quantity = Math.round(
    (packContents(packSize, unit) * pack.quantity) / ONE,
  );
  if (!isSayable(quantity)) {
    return doubt('packSize', [pack], unit);
  }
  const opened = plan.edit(pack.id, {quantity, unit});
  const [first = opened, ...rest] = lots.map(lot =>
    lot === pack ? opened : lot,
  );
  return [first, ...rest];
}

/** The portion in the lot's unit, or in g or ml when two decimals cannot hold it. */
function portionOf(
  lot: Item,
  amount: number,
  unit: string,
): Portion | Doubtful {
  const quantity = amount / (ratio(lot.unit, unit) ?? 1);
  const measure = MEASURES.get(lot.unit);
  if (!measure || Math.abs(quantity - Math.round(quantity)) < ROUNDING_ERROR) {
    return {lot, quantity: Math.round(quantity)};
  }
  const recounted = {
    ...lot,
    quantity: lot.quantity * measure.size,
    unit: measure.base,
  };
  const fine = Math.round(quantity * measure.size);
  return Math.max(fine, recounted.quantity - fine) > MAX_QUANTITY
    ? doubt('amount', [lot], lot.unit)
    : {lot: recounted, quantity: fine};
}

/** Takes from each lot in turn until `wanted` of `unit` is made up. */
export function spread(
  lots: readonly Item[],
  wanted: number,
  unit: string,
): Portions | Doubtful {
  const portions: Portion[] = [];
  let left = wanted;
  for (const lot of lots) {
    const amount = Math.min(left, totalIn(unit, [lot]));
    if (amount > ROUNDING_ERROR) {
      const portion = portionOf(lot, amount, unit);
      if ('kind' in portion) {
        return portion;
      }
      portions.push(portion);
      left -= amount;
    }
  }
  return {kind: 'portions', portions, fellShort: left > ROUNDING_ERROR};
}

function exactPortions(
  plan: StockPlan,
  lots: Lots,
  amount: ExactAmount,
  packSize?: ExactAmount,
): Portions | Doubtful {
  const unit = unitMeant(amount, lots[0]);
  const blocking = blockingLot(lots, amount.quantity, unit);
  if (!blocking) {
    return spread(lots, amount.quantity, unit);
  }
  const opened = openPack(plan, lots, blocking, unit, packSize);
  return Array.isArray(opened)
    ? exactPortions(plan, opened, amount, packSize)
    : opened;
}

/** Which parts of the lots a command's amount means. */
export function portionsFor(
  plan: StockPlan,
  lots: Lots,
  {amount, packSize}: DraftCommand,
): Portions | Doubtful {
  const [{unit}] = lots;
  const unclear = doubt('amount', lots, unit);
  switch (amount?.kind) {
    case undefined:
      return MEASURES.has(unit) ? unclear : spread(lots, ONE, unit);
    case 'all':
      return {
        kind: 'portions',
        portions: lots.map(lot => ({lot, quantity: lot.quantity})),
        fellShort: false,
      };
    case 'half': {
      const half = totalIn(unit, lots) / 2;
      const compares = lots.every(lot => ratio(lot.unit, unit) !== null);
      return compares
        ? spread(
            lots,
            MEASURES.get(unit)?.size === 1000 ? half : Math.round(half),
            unit,
          )
        : unclear;
    }
    case 'vague':
      return doubt('amount', lots, amount.unit ?? unit);
    case 'exact':
      return isSayable(amount.quantity)
        ? exactPortions(plan, lots, amount, packSize)
        : unclear;
  }
}
