import {fireEvent, screen} from '@testing-library/react-native';
import {MAX_ACTIVE_ITEMS} from '../../constants/limits';
import {TEXT} from '../../constants/text';
import {createLocalDevice} from '../../services/device/localDevice';
import {StockPlan} from '../../services/stock/stockPlan';
import {createCannedModel} from '../../testing/cannedModel';
import {itemFields} from '../../testing/core';
import {launchApp, type RunningApp} from '../../testing/launchApp';

const ADD_APPLES = '사과 2개 냉장고';
const {examples} = TEXT.en.chat;

const field = () => screen.getByTestId('chat-input');
const sendButton = () => screen.getByTestId('chat-send');
const stateOf = (app: RunningApp) => app.services.store.get();

test('a blank message cannot be sent', async () => {
  const app = await launchApp();
  fireEvent.changeText(field(), ' \n ');
  expect(sendButton()).toBeDisabled();
  await app.perform(() => fireEvent(field(), 'submitEditing'));
  expect(stateOf(app).messages).toEqual([]);
});

test('the field is never controlled or cut, which would break a syllable', async () => {
  await launchApp();
  fireEvent.changeText(field(), '둡');
  expect(field()).not.toHaveProp('value');
  expect(field()).not.toHaveProp('maxLength');
  expect(field()).toHaveProp('defaultValue', '');
});

test('a double tap sends once', async () => {
  const app = await launchApp();
  fireEvent.changeText(field(), ADD_APPLES);
  await app.perform(() => {
    fireEvent.press(sendButton());
    fireEvent.press(sendButton());
  });
  expect(stateOf(app).items).toHaveLength(1);
});

test('quick messages are handled in order', async () => {
  const app = await launchApp();
  await app.perform(() => {
    for (const text of ['우유 3병 담아줘', '냉장고', '우유 1병 마셨어']) {
      fireEvent.changeText(field(), text);
      fireEvent(field(), 'submitEditing');
    }
  });
  expect(stateOf(app).items).toMatchObject([{name: '우유', quantity: 200}]);
});

test('a message that the model is slow over is shown meanwhile', async () => {
  const unread = '우유 2개 냉장고에 넣었어 쿠루루';
  const model = createCannedModel({[unread]: new Promise(() => {})});
  const app = await launchApp({device: createLocalDevice({model})});
  await app.say(unread);
  await app.pass(1_000);
  expect(screen.getByText(unread)).toBeVisible();
  expect(screen.getByText('Reading…')).toBeVisible();

  await app.pass(2_000);
  expect(screen.getAllByText(unread)).toHaveLength(1);
  expect(screen.queryByText('Reading…')).toBeNull();
});

describe('an example', () => {
  const [first = '', second = ''] = examples.greeting;
  const chip = (name: string) => screen.getByRole('button', {name});

  test('fills the field without sending, in place of an earlier one', async () => {
    const app = await launchApp();
    await app.press(chip(first));
    await app.press(chip(second));
    expect(field()).toHaveDisplayValue(second);
    expect(stateOf(app).messages).toEqual([]);
  });

  test('never replaces what was typed', async () => {
    const app = await launchApp();
    fireEvent.changeText(field(), '두부 한 모');
    await app.press(chip(first));
    expect(field()).toHaveDisplayValue(`두부 한 모 ${first}`);
  });

  test('is understood, each in its turn', async () => {
    const app = await launchApp();
    const replies = [];
    for (const example of [...examples.greeting, ...examples.composer]) {
      await app.say(example);
      replies.push(stateOf(app).messages[0]?.reply?.kind);
    }
    expect(replies.join(' ')).toBe(
      'saved ask answer saved answer answer answer saved',
    );
  });
});

describe('a message that is not saved', () => {
  async function expectKept(
    app: RunningApp,
    text: string,
    why: RegExp | string,
  ) {
    const {items, messages} = stateOf(app);
    await app.say(text);
    expect(screen.getByRole('alert')).toHaveTextContent(why);
    expect(field()).toHaveDisplayValue(text);
    expect(stateOf(app).items).toBe(items);
    expect(stateOf(app).messages).toBe(messages);
  }

  test('over 2,000 characters is kept in the field', async () => {
    await expectKept(await launchApp(), '가'.repeat(2001), /2,000 characters/);
  });

  test('over 50 items is kept in the field', async () => {
    const list = `냉장고에 ${Array(51).fill('사과 1개').join(', ')}`;
    await expectKept(await launchApp(), list, /50 items/);
  });

  test('past the item limit is kept in the field', async () => {
    const app = await launchApp({
      seed: ({store, clock}) =>
        store.commit(state => {
          const plan = new StockPlan(state, clock());
          for (let count = 0; count < MAX_ACTIVE_ITEMS; count++) {
            plan.add(itemFields({name: `물건${count}`}));
          }
          return {change: plan.change()};
        }),
    });
    await expectKept(
      app,
      ADD_APPLES,
      'Active item limit (1,000) reached — use or delete items first.',
    );
  });

  test('because the write failed can be sent again as it is', async () => {
    const app = await launchApp();
    app.sqlite.failOn(/INSERT INTO messages/);
    await expectKept(app, ADD_APPLES, /Couldn't save/);

    app.sqlite.failOn(null);
    await app.press(sendButton());
    expect(screen.queryByRole('alert')).toBeNull();
    expect(stateOf(app).items).toHaveLength(1);
  });
});
