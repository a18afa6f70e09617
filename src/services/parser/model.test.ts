import {createCannedModel} from '../../testing/cannedModel';
import {parseContext} from '../../testing/parseContext';
import {parseMessage} from '.';
import {MODEL_TIME_LIMIT_MS, readMessage} from './model';

const context = parseContext(['우유']);

/** The rules do not know this verb. */
const MESSAGE = '망고 3개 냉장고에 금요일까지 짱박았어';
const RECORD = {
  intent: 'add',
  name: '망고',
  quantity: 3,
  unit: '개',
  place: '냉장고',
  dateText: '금요일',
  date: '',
  dateKind: 'checkBy',
};

const read = (answer: unknown, message = MESSAGE) =>
  readMessage(message, context, createCannedModel({[message]: answer}));

const byRules = (message = MESSAGE) => parseMessage(message, context);

afterEach(() => jest.useRealTimers());

it('is not asked when the rules have read every word', async () => {
  const model = createCannedModel();
  await readMessage('사과 2개 냉장고에 넣어줘', context, model);
  expect(model.asked).toEqual([]);
});

it('fills in where the rules left words unread, with a date of our own working', async () => {
  expect(byRules().commands).toEqual([]);
  expect((await read({...RECORD, date: '1999-01-01'})).commands).toMatchObject([
    {
      action: 'add',
      name: '망고',
      amount: {quantity: 300, unit: '개'},
      place: {id: 'fridge'},
      date: {day: '2026-03-13'},
    },
  ]);
});

it('is not asked when it is unavailable', async () => {
  const model = Object.assign(createCannedModel({[MESSAGE]: RECORD}), {
    available: false,
  });
  expect(await readMessage(MESSAGE, context, model)).toEqual(byRules());
  expect(model.asked).toEqual([]);
});

it('falls back silently when it fails', async () => {
  expect(await readMessage(MESSAGE, context, createCannedModel())).toEqual(
    byRules(),
  );
});

it.each([
  ['slow', MODEL_TIME_LIMIT_MS - 1, 1],
  ['late', MODEL_TIME_LIMIT_MS + 1, 0],
])('waits three seconds for a %s answer', async (_, delay, commands) => {
  jest.useFakeTimers();
  const reading = read(
    new Promise(resolve => setTimeout(resolve, delay, RECORD)),
  );
  await jest.advanceTimersByTimeAsync(MODEL_TIME_LIMIT_MS);
  expect((await reading).commands).toHaveLength(commands);
});

it.each([
  null,
  'Failed to generate',
  7,
  [],
  {},
  {...RECORD, intent: 'launch'},
  {...RECORD, quantity: '3'},
  {...RECORD, name: 5},
])('drops the invalid answer %j', async answer =>
  expect(await read(answer)).toEqual(byRules()),
);

it.each([
  {name: '사과'},
  {name: '망'},
  {quantity: 30},
  {quantity: 0},
  {place: '냉동실'},
  {place: ''},
  {dateText: '내일'},
  {dateText: ''},
])('drops an answer that invents or leaves out %j', async change => {
  expect(await read({...RECORD, ...change})).toEqual(byRules());
});

it.each([
  '망고 3개 냉장고에 금요일까지 안 짱박았어',
  '망고 3개 냉장고에 금요일까지 짱박지 않았어',
  '망고 3개 냉장고에 금요일까지 짱박았어?',
  '망고 3개 냉장고에 금요일까지 짱박았나',
  '망고 3개 냉장고에 금요일까지 짱박았대',
  '망고 3개 냉장고에 금요일까지 짱박아야겠다',
])('never makes a write of %s', async message => {
  expect((await read(RECORD, message)).commands).toEqual(
    byRules(message).commands,
  );
});
