import {fireEvent, screen, within} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {latestBubble, tapChip} from '../../testing/chatScreen';
import {itemFields} from '../../testing/core';
import {launchApp} from '../../testing/launchApp';

const ADD_MILK = '우유 1병 담아줘';
const REPORT = 'Report parse error';

describe('a question', () => {
  test('shows the draft unsaved, and one tap saves it, even after a relaunch', async () => {
    const app = await launchApp();
    await app.say(ADD_MILK);
    await app.relaunch();
    expect(screen.getByTestId('item-draft')).toHaveTextContent(
      /Not saved yet우유1병/,
    );
    expect(app.services.store.get().items).toEqual([]);

    await tapChip(app, 'Freezer');
    expect(app.services.store.get().items).toMatchObject([
      {name: '우유', placeId: 'freezer'},
    ]);
    expect(screen.queryByTestId('item-draft')).toBeNull();
    expect(screen.queryByRole('button', {name: 'Pantry'})).toBeNull();
  });

  test('offers its chips over the field once another reply follows it', async () => {
    const app = await launchApp();
    await app.say(ADD_MILK);
    expect(screen.queryByTestId('chat-suggestions')).toBeNull();

    await app.say('냉장고에 뭐 있어?');
    await tapChip(
      app,
      'Fridge',
      within(screen.getByTestId('chat-suggestions')),
    );
    expect(app.services.store.get().items).toMatchObject([
      {name: '우유', placeId: 'fridge'},
    ]);
  });

  test("keeps the second half of a double tap off the reply's chips", async () => {
    const app = await launchApp();
    await app.say(ADD_MILK);
    await app.press(screen.getByRole('button', {name: 'Fridge'}));
    await app.press(screen.getByRole('button', {name: 'Undo'}));
    expect(app.services.store.get().items).toHaveLength(1);
  });
});

describe('an answer', () => {
  test('lists lots that open Item Detail', async () => {
    const app = await launchApp({seed: ({stock}) => stock.add(itemFields())});
    await app.say('사과 어디에 있어?');
    await app.press(screen.getByRole('button', {name: '사과, 2개, Fridge'}));
    expect(screen.getByTestId('item-edit')).toBeVisible();
  });

  test('that is long links to the filtered Inventory', async () => {
    const app = await launchApp({
      async seed({stock}) {
        await stock.add(itemFields({name: '가지'}));
        for (let lot = 0; lot < 12; lot++) {
          await stock.add(itemFields({name: '만두', placeId: 'freezer'}));
        }
      },
    });
    await app.say('냉동실에 뭐 있어?');
    await app.press(
      screen.getByRole('button', {name: 'See all 12 in Inventory'}),
    );
    expect(screen.getByTestId('tab-inventory')).toBeSelected();
    expect(screen.getByRole('radio', {name: /Freezer/})).toBeChecked();
    expect(screen.queryByText('가지')).toBeNull();
  });
});

test('an unknown message gets the hint', async () => {
  const app = await launchApp();
  await app.say('오늘 날씨 좋다');
  expect(
    latestBubble().getByText(
      "I didn't understand — try 'apples 2 in fridge until tomorrow'.",
    ),
  ).toBeVisible();
});

test('a reply is announced with what it changed', async () => {
  const app = await launchApp({seed: ({stock}) => stock.add(itemFields())});
  await app.say('사과 1개 먹었어');
  const {text} = app.services.store.get().messages[0]!;
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    `${text}\n사과, was 2개, now 1개, Fridge`,
  );
});

describe('Report parse error', () => {
  const MESSAGE = '사과 2개 냉장고';

  test.each(['app-bubble', 'item-card'])(
    'is behind a long press on the %s',
    async testId => {
      const app = await launchApp();
      await app.say(MESSAGE);
      fireEvent(screen.getByTestId(testId), 'longPress');
      await app.press(screen.getByRole('button', {name: REPORT}));
      expect(screen.getByDisplayValue(MESSAGE)).toBeVisible();
      expect(app.device.openedMail).toEqual([]);
    },
  );

  test('is an action that a screen reader offers', async () => {
    const app = await launchApp();
    await app.say(MESSAGE);
    const sentence = screen.getByText(
      app.services.store.get().messages[0]!.text,
    );
    expect(sentence).toHaveProp('accessibilityActions', [
      {name: 'report', label: REPORT},
    ]);
    fireEvent(sentence, 'accessibilityAction');
    expect(screen.getByRole('button', {name: REPORT})).toBeVisible();
  });
});
