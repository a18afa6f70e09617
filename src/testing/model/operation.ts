import fc from 'fast-check';
import type {Lot, StockModel} from './stockModel';
import type {Trial} from './trial';

export type Operation = fc.AsyncCommand<StockModel, Trial>;

/** No one does two things in the same millisecond. */
const OPERATION_MS = 250;

export const PLACE_WORDS = {
  fridge: '냉장고',
  freezer: '냉동실',
  pantry: '팬트리',
  bathroom: '욕실',
};

export const anyPlace = fc.constantFrom(
  ...(Object.keys(PLACE_WORDS) as (keyof typeof PLACE_WORDS)[]),
);

export const anyName = fc.constantFrom(
  ...'사과 우유 두부 계란 오이 삼겹살 냉동만두 비타500 마스크팩 세제 고등어 요거트'.split(
    ' ',
  ),
  '다진 마늘',
  '방울 토마토',
  '풀무원 국산콩 두부',
  '3분카레',
);

export const anyQuantity = fc.constantFrom(50, 100, 150, 200, 300, 1200);

/** Days from today: past, near, at the edge of the reminder window, and beyond. */
export const anyOffset = fc.oneof(
  fc.integer({min: -3, max: 12}),
  fc.integer({min: 57, max: 70}),
);

/** Does one thing to both the app and the model, then compares them. */
export function operation<T>(
  name: string,
  input: fc.Arbitrary<T>,
  run: (trial: Trial, value: T) => unknown,
  applies: (model: Readonly<StockModel>) => boolean = () => true,
): fc.Arbitrary<Operation> {
  return input.map(value => ({
    check: applies,
    async run(_, trial) {
      trial.model.now += OPERATION_MS;
      await run(trial, value);
      await trial.check();
      trial.operationCount += 1;
    },
    toString: () => `${name} ${fc.stringify(value)}`,
  }));
}

/** An operation on one of the lots that `choices` offers, when there is one. */
export function lotOperation<T>(
  name: string,
  input: fc.Arbitrary<T>,
  run: (trial: Trial, lot: Lot, value: T) => unknown,
  choices: (lots: Lot[]) => Lot[] = lots => lots,
): fc.Arbitrary<Operation> {
  return operation(
    name,
    fc.tuple(fc.nat(), input),
    (trial, [index, value]) => {
      const lots = choices(trial.model.lots);
      return run(trial, lots[index % lots.length]!, value);
    },
    model => choices(model.lots).length > 0,
  );
}
