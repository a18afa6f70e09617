import {
  MAX_ITEMS_PER_MESSAGE,
  MAX_MESSAGE_LENGTH,
} from '../../constants/limits';
import {
  dump,
  expectRefusal,
  openTestCore,
  type TestCore,
} from '../../testing/core';
import type {ChatMessage, Reply} from '../../types/chat';

const DAY = 24 * 60 * 60 * 1000;

let app: TestCore;

beforeEach(async () => {
  app = await openTestCore();
});

const stock = () =>
  app.store
    .get()
    .items.map(
      ({name, quantity, unit, placeId}) =>
        `${name} ${quantity / 100}${unit} ${placeId}`,
    );

async function send<K extends Reply['kind']>(text: string, kind: K) {
  const message = await app.chat.send(text);
  expect(message.reply?.kind).toBe(kind);
  return message as ChatMessage & {reply: Extract<Reply, {kind: K}>};
}

describe('a card', () => {
  it('shows each lot before and after', async () => {
    await app.put({name: '계란', quantity: 300});
    const {reply} = await send('계란 2개 먹었어', 'saved');
    expect(reply.lines).toMatchObject([
      {before: {quantity: 300}, after: {quantity: 100}},
    ]);
  });

  it('mentions lots already in stock, a date that has passed and a shortfall', async () => {
    await app.put({name: '우유', quantity: 100, unit: '팩'});
    const added = await send('우유 2팩 냉동실에 3월 8일까지 넣어줘', 'saved');
    expect(added.reply.lines[0]!.notes).toEqual([
      'This date has already passed.',
      'Also in stock: Fridge 1팩',
    ]);
    const used = await send('냉동실 우유 5팩 마셨어', 'saved');
    expect(used.reply.lines[0]!.notes).toEqual([
      'Only 2팩 remained, so that is what was recorded.',
    ]);
  });

  it('shows where the moved part of a lot came from', async () => {
    await app.put({name: '삼겹살', quantity: 60000, unit: 'g'});
    const {reply} = await send('삼겹살 200g 냉동실로 옮겼어', 'saved');
    expect(reply.lines).toMatchObject([
      {before: {quantity: 60000}, after: {quantity: 40000}},
      {
        before: {place: {id: 'fridge'}},
        after: {quantity: 20000, place: {id: 'freezer'}},
      },
    ]);
  });

  it('keeps a size in the memo', async () => {
    const {reply} = await send('콜라 500미리 3병 냉장고', 'saved');
    expect(reply.lines[0]!.after).toMatchObject({name: '콜라', memo: '500ml'});
  });

  it('offers dates for each undated line, one after another', async () => {
    const {id, reply} = await send(
      '두부 1모, 비타500 2병 냉장고에 넣어줘',
      'saved',
    );
    await send(reply.lines[0]!.chips[0]!.say, 'saved');
    expect(app.store.get().dialogue.lastCard?.messageId).toBe(id);
    await send(reply.lines[1]!.chips[2]!.say, 'saved');
    expect(app.store.get().items.map(({date}) => date)).toEqual([
      '2026-03-11',
      '2026-03-17',
    ]);
  });

  it('does not offer the rest of a lot that was picked by its date', async () => {
    await app.put({name: '우유', date: '2026-03-09'});
    await app.put({name: '우유', date: '2026-03-25'});
    expect(
      (await send('3월 9일까지인 우유 버렸어', 'saved')).reply.lines[0]!.chips,
    ).toEqual([]);
  });

  it('offers a later date for what goes into the freezer', async () => {
    await app.put({name: '삼겹살', date: '2026-03-12'});
    const {reply} = await send('삼겹살 얼렸어', 'saved');
    await send(reply.lines[0]!.chips[0]!.say, 'saved');
    expect(app.store.get().items).toMatchObject([
      {placeId: 'freezer', date: '2026-04-10'},
    ]);
  });

  it('offers the rest when no amount was said', async () => {
    await app.put({name: '귤', quantity: 500});
    await app.put({name: '귤', quantity: 100, placeId: 'pantry'});
    const {reply, itemIds} = await send('냉장고 귤 버렸어', 'saved');
    await send(reply.lines[0]!.chips[0]!.say, 'saved');
    expect(stock()).toEqual(['귤 1개 pantry']);
    expect(await app.stock.usageOf(itemIds[0]!)).toMatchObject([
      {kind: 'discard', quantity: 400},
      {kind: 'discard', quantity: 100},
      {kind: 'add'},
    ]);
  });
});

describe('a question', () => {
  it('offers first the place where that name is kept', async () => {
    await app.put({name: '만두', placeId: 'freezer'});
    const {reply} = await send('만두 2봉 샀어', 'ask');
    expect(reply.chips.map(({label}) => label)).toEqual([
      'Freezer',
      'Fridge',
      'Pantry',
      'Bathroom',
      'Cancel',
    ]);
    expect(reply.draft).toMatchObject([
      {name: '만두', quantity: 200, place: null},
    ]);
  });

  it('takes a chip for a place whose name is also a command', async () => {
    const place = await app.stock.addPlace('2번 취소');
    const {reply} = await send('우유 1병 담아줘', 'ask');
    await send(
      reply.chips.find(({label}) => label === '2번 취소')!.say,
      'saved',
    );
    expect(stock()).toEqual([`우유 1병 ${place.id}`]);
  });

  it('survives a restart, with its date as first worked out', async () => {
    await send('우유 1병 내일까지 담아줘', 'ask');
    app = await openTestCore(app.driver);
    app.passTime(3 * DAY);
    await send('냉장고', 'saved');
    expect(app.store.get().items).toMatchObject([
      {name: '우유', date: '2026-03-11'},
    ]);
  });

  it('checks the places again before saving', async () => {
    const {id} = await app.stock.addPlace('창고');
    await send('창고에 2개 넣어줘', 'ask');
    await app.stock.deletePlace(id);
    expect((await send('건전지', 'ask')).reply.about).toBe('place');
    expect(stock()).toEqual([]);
  });

  it('says so when another question replaces it', async () => {
    await app.put({name: '소고기', quantity: 60000, unit: 'g'});
    await send('우유 1병 담아줘', 'ask');
    expect((await send('소고기 먹었어', 'ask')).text).toBe(
      'I dropped the unsaved 우유. How much 소고기 did you use?',
    );
  });

  it('is asked before saving past words that were not read', async () => {
    const {reply} = await send(
      '우유 2개 냉장고에 넣고 계란 3개는 깨졌어',
      'ask',
    );
    expect(reply.about).toBe('confirm');
    expect(stock()).toEqual([]);
    await send('응', 'saved');
    expect(stock()).toEqual(['우유 2개 fridge']);
  });

  it('accepts a renamed place by both of its names', async () => {
    await app.stock.renamePlace('pantry', '곳간');
    await send('라면 1봉 곳간에 넣어줘', 'saved');
    await send('소금 1봉 찬장에 넣어줘', 'saved');
    expect(stock()).toEqual(['라면 1봉 pantry', '소금 1봉 pantry']);
  });
});

describe('a correction', () => {
  it('puts the history of an add right', async () => {
    const {itemIds} = await send('사과 2개 냉장고', 'saved');
    await send('아니 3개', 'saved');
    expect(await app.stock.usageOf(itemIds[0]!)).toMatchObject([
      {kind: 'add', quantity: 300},
    ]);
  });

  it('does a use again, as often as it is corrected', async () => {
    const {id} = await app.put({quantity: 500});
    await send('사과 2개 먹었어', 'saved');
    await send('아니 5개', 'saved');
    await send('아니 1개', 'saved');
    expect(stock()).toEqual(['사과 4개 fridge']);
    const standing = (await app.stock.usageOf(id)).filter(
      ({kind, undoneAt}) => kind === 'use' && !undoneAt,
    );
    expect(standing).toMatchObject([{quantity: 100}]);
  });

  it('does not bring back stock that was changed since', async () => {
    const {id} = await app.put({quantity: 500});
    await send('사과 2개 먹었어', 'saved');
    await app.stock.take(id, 'use', 200);
    await send('아니 1개', 'declined');
    expect(stock()).toEqual(['사과 1개 fridge']);
  });

  it('does not bring back an item that was deleted since', async () => {
    const {id} = await app.put();
    await app.stock.undo(
      (await send('사과 2개 먹었어', 'saved')).reply.changeId,
    );
    await app.stock.delete(id);
    await send('아니 1개', 'declined');
    expect(stock()).toEqual([]);
  });

  it('does not undo a use made on a screen since the add', async () => {
    const {itemIds} = await send('사과 5개 냉장고', 'saved');
    await app.stock.take(itemIds[0]!, 'use', 200);
    await send('아니 6개', 'declined');
    expect(stock()).toEqual(['사과 3개 fridge']);
  });

  it('can still be made when it is too late to undo', async () => {
    await app.put({quantity: 500});
    await send('사과 5개 먹었어', 'saved');
    app.passTime(60_000);
    await send('취소', 'declined');
    await send('아니 1개', 'saved');
    expect(stock()).toEqual(['사과 4개 fridge']);
  });

  it('is not taken on the next day', async () => {
    await send('사과 2개 냉장고', 'saved');
    app.passTime(DAY);
    await send('아니 3개', 'declined');
    expect(stock()).toEqual(['사과 2개 fridge']);
  });
});

describe('undo', () => {
  it('takes back the place that the message created', async () => {
    await send('베란다에 귤 1박스 뒀어', 'ask');
    const {reply} = await send('응', 'saved');
    await app.chat.undo(reply.changeId);
    expect(stock()).toEqual([]);
    expect(app.store.get().places).toHaveLength(4);
    await expectRefusal(app.chat.undo(reply.changeId), 'undoExpired');
  });

  it('counts the ten seconds to the tap, not to its turn in the queue', async () => {
    const {reply} = await send('사과 2개 냉장고', 'saved');
    const undone = app.chat.undo(reply.changeId);
    app.passTime(11_000);
    await undone;
    expect(stock()).toEqual([]);
  });

  it('links to the item once it is too late', async () => {
    const {itemIds} = await send('사과 2개 냉장고', 'saved');
    app.passTime(10_001);
    expect((await send('취소', 'declined')).reply.lots).toMatchObject([
      {itemId: itemIds[0]},
    ]);
  });
});

describe('sending', () => {
  it('handles quick messages in order', async () => {
    const replies = await Promise.all(
      ['우유 1병 담아줘', '냉장고', '아니 2병'].map(text =>
        app.chat.send(text),
      ),
    );
    expect(replies.map(({reply}) => reply?.kind)).toEqual([
      'ask',
      'saved',
      'saved',
    ]);
    expect(stock()).toEqual(['우유 2병 fridge']);
  });

  it('saves none of a message when one item fails', async () => {
    await app.put();
    await send('사과 1개랑 고등어 1마리 먹었어', 'declined');
    expect(stock()).toEqual(['사과 2개 fridge']);
  });

  it('refuses a message that is too long or lists too much, and stores nothing', async () => {
    const list = (count: number) =>
      `냉장고에 ${'사과 1개, '.repeat(count)}넣어줘`;
    const before = await dump(app.driver);
    await expectRefusal(
      app.chat.send('가'.repeat(MAX_MESSAGE_LENGTH + 1)),
      'messageTooLong',
    );
    await expectRefusal(
      app.chat.send(list(MAX_ITEMS_PER_MESSAGE + 1)),
      'tooManyItems',
    );
    expect(await dump(app.driver)).toEqual(before);
    await send(list(MAX_ITEMS_PER_MESSAGE), 'saved');
    expect(stock()).toHaveLength(MAX_ITEMS_PER_MESSAGE);
  });

  it('keeps the parse record for a report', async () => {
    const {parsedJson} = await send(
      '사과 2개를 냉장고에 내일까지 담아줘',
      'saved',
    );
    expect(JSON.parse(parsedJson!)).toEqual([
      {
        intent: 'add',
        name: '사과',
        quantity: 2,
        unit: '개',
        place: '냉장고',
        dateText: '내일까지',
        date: '2026-03-11',
        dateKind: 'checkBy',
      },
    ]);
  });

  it('lists the first lots of a long answer, and links to the rest', async () => {
    await send(`냉동실에 ${'만두 1봉, '.repeat(12)}넣어줘`, 'saved');
    const {reply, itemIds} = await send('냉동실에 뭐 있어?', 'answer');
    expect([reply.lots.length, itemIds.length]).toEqual([8, 12]);
    expect(reply.link).toEqual({
      to: 'inventory',
      query: '',
      placeId: 'freezer',
    });
  });
});
