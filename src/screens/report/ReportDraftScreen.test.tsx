import {fireEvent, screen} from '@testing-library/react-native';
import {itemFields} from '../../testing/core';
import {launchApp, type RunningApp} from '../../testing/launchApp';

const MESSAGE = '사과 2개 냉장고';

let app: RunningApp;

const tap = (name: string) => app.press(screen.getByRole('button', {name}));

const type = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

/** The native stack's event says whether the screen was let go. */
const swipeBack = (event: 'nativeDismissCancelled' | 'dismissed') =>
  app.perform(() =>
    fireEvent(screen.getByText('Parser output'), event, {
      nativeEvent: {dismissCount: 1},
    }),
  );

beforeEach(async () => {
  app = await launchApp({
    seed: ({stock}) => stock.add(itemFields({name: '비밀약'})),
  });
  await app.say(MESSAGE);
  fireEvent(screen.getByTestId('app-bubble'), 'longPress');
  await tap('Report parse error');
});

afterEach(() => jest.restoreAllMocks());

test('the mail holds the edited message, the comment and the JSON, and no more', async () => {
  type('Original message', '사과 2개 & 배');
  type('Comment (optional)', '배가 빠졌어요');
  await tap('Open mail');

  const {parsedJson} = app.services.store.get().messages[0]!;
  const json = JSON.stringify(JSON.parse(parsedJson!), null, 2);
  expect(json).toContain('"name": "사과"');
  expect(app.device.openedMail).toEqual([
    {
      to: '',
      subject: 'Gotgan parse error report',
      body: `Original message:\n사과 2개 & 배\n\nComment:\n배가 빠졌어요\n\nParser output:\n${json}`,
    },
  ]);
});

test('with no mail app, it says so and the text can be copied', async () => {
  jest.spyOn(app.device, 'openMail').mockRejectedValue(new Error());
  await tap('Open mail');
  expect(screen.getByRole('alert')).toHaveTextContent(/copy the text instead/);
  await tap('Copy text');
  expect(app.device.copiedText).toEqual([expect.stringContaining(MESSAGE)]);
  expect(screen.getByText('Copied')).toBeVisible();
});

test('a cut is shown beforehand, and copying keeps everything', async () => {
  type('Comment (optional)', '가'.repeat(2000));
  expect(screen.getByRole('alert')).toHaveTextContent(/its end will be cut/);
  await tap('Open mail');
  await tap('Copy text');
  expect(app.device.openedMail[0]?.body).toMatch(/가\n\[cut here\]$/);
  expect(app.device.copiedText[0]).toContain(`${'가'.repeat(2000)}\n\nParser`);
});

test('leaving asks first, until what was typed has been handed over', async () => {
  type('Comment (optional)', '배가 빠졌어요');
  await swipeBack('nativeDismissCancelled');
  await tap('Keep editing');
  await tap('Open mail');
  await swipeBack('dismissed');
  expect(screen.queryByText('Parser output')).toBeNull();
});
