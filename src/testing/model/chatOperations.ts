import assert from 'node:assert/strict';
import fc from 'fast-check';
import {
  anyName,
  anyOffset,
  anyPlace,
  anyQuantity,
  lotOperation,
  operation,
  PLACE_WORDS,
} from './operation';
import {ITEM_LIMIT, type Lot} from './stockModel';

const count = (quantity: number): string => `${quantity / 100}개`;

const placeWord = (placeId: string): string =>
  PLACE_WORDS[placeId as keyof typeof PLACE_WORDS];

function spokenDay(day: string): string {
  const [year, month, date] = day.split('-').map(Number);
  return `${year}년 ${month}월 ${date}일`;
}

/** The lots that their name alone picks out. */
function unambiguous(lots: Lot[]): Lot[] {
  const counts = new Map<string, number>();
  lots.forEach(({name}) => counts.set(name, (counts.get(name) ?? 0) + 1));
  return lots.filter(({name}) => counts.get(name) === 1);
}

const anyThing = fc.record({name: anyName, quantity: anyQuantity});

export const CHAT_OPERATIONS = [
  operation(
    'say add',
    fc.tuple(anyThing, anyPlace, anyOffset),
    (trial, [{name, quantity}, placeId, offset]) => {
      const date = trial.model.day(offset);
      const until = offset > 0 ? `${offset}일 후` : spokenDay(date);
      return trial.inChat(
        `${name} ${count(quantity)} ${placeWord(placeId)}에 ${until}까지 담아줘`,
        trial.model.add({name, quantity, placeId, date}),
      );
    },
  ),
  operation(
    'say add several',
    fc.tuple(
      fc.uniqueArray(anyThing, {
        minLength: 2,
        maxLength: 3,
        selector: ({name}) => name,
      }),
      anyPlace,
    ),
    (trial, [things, placeId]) => {
      const list = things.map(
        ({name, quantity}) => `${name} ${count(quantity)}`,
      );
      return trial.inChat(
        `${placeWord(placeId)}에 ${list.join(', ')} 넣었어`,
        trial.model.add(
          ...things.map(thing => ({...thing, placeId, date: null})),
        ),
      );
    },
  ),
  operation(
    'say add, then its place',
    fc.tuple(anyThing, anyPlace, fc.boolean()),
    async (trial, [{name, quantity}, placeId, restart]) => {
      const {reply} = await trial.app.chat.send(
        `${name} ${count(quantity)} 샀어`,
      );
      assert.equal(reply?.kind, 'ask');
      if (restart) {
        await trial.launch();
      }
      await trial.check();
      await trial.inChat(
        placeWord(placeId),
        trial.model.add({name, quantity, placeId, date: null}),
      );
    },
    model => model.lots.length < ITEM_LIMIT,
  ),
  lotOperation(
    'say take',
    fc.tuple(
      fc.constantFrom('먹었어', '썼어', '버렸어'),
      fc.option(anyQuantity),
    ),
    (trial, lot, [verb, amount]) => {
      trial.model.takeByName(lot, amount ?? Infinity);
      return trial.inChat(
        `${placeWord(lot.placeId)}에 있는 ${lot.name} ${amount ? count(amount) : '다'} ${verb}`,
      );
    },
  ),
  lotOperation(
    'say move',
    fc.option(anyQuantity, {freq: 2}),
    (trial, lot, part) => {
      const placeId = lot.placeId === 'freezer' ? 'fridge' : 'freezer';
      const moved = `${placeWord(placeId)}로 옮겼어`;
      if (part && part < lot.quantity) {
        return trial.inChat(
          `${lot.name} ${count(part)} ${moved}`,
          trial.model.split(lot, placeId, part),
        );
      }
      trial.model.edit(lot, {placeId});
      return trial.inChat(`${lot.name} ${moved}`);
    },
    unambiguous,
  ),
  lotOperation(
    'say date',
    anyOffset,
    (trial, lot, offset) => {
      const {model} = trial;
      const date = model.day(
        model.day(offset) === lot.date ? offset + 1 : offset,
      );
      model.edit(lot, {date});
      return trial.inChat(`${lot.name} 유통기한 ${spokenDay(date)}로 바꿔줘`);
    },
    unambiguous,
  ),
  lotOperation(
    'say what is left',
    anyQuantity,
    (trial, lot, left) => {
      const quantity = left === lot.quantity ? left + 100 : left;
      trial.model.edit(lot, {quantity});
      return trial.inChat(`${lot.name} ${count(quantity)} 남았어`);
    },
    unambiguous,
  ),
  operation('say undo', fc.constant(null), async ({app, model}) => {
    const {reply} = await app.chat.send('취소');
    assert.equal(reply?.kind, model.undo() ? 'saved' : 'declined');
  }),
  operation(
    'say nothing that writes',
    fc.tuple(
      anyName,
      fc.constantFrom('어디에 있어?', '아직 안 버렸어', '사야 돼'),
    ),
    ({app}, words) => app.chat.send(words.join(' ')),
  ),
];
