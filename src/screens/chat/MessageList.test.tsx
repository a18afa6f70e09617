import {fireEvent, screen} from '@testing-library/react-native';
import {createLocalDevice} from '../../services/device/localDevice';
import {createCannedModel} from '../../testing/cannedModel';
import {seedNotes} from '../../testing/chatScreen';
import {launchApp, type RunningApp} from '../../testing/launchApp';

const GREETING = 'What did you bring home?';

const loaded = (app: RunningApp) => app.services.store.get().messages.length;
const reachTop = (app: RunningApp) =>
  app.perform(() => fireEvent(screen.getByTestId('chat-list'), 'endReached'));

test('the banner says whether smart parsing is on', async () => {
  const model = createCannedModel();
  const app = await launchApp({device: createLocalDevice({model})});
  expect(screen.getByText(/Smart parsing on/)).toBeVisible();

  model.available = false;
  await app.leaveFor(1_000);
  expect(screen.getByText(/Smart parsing off/)).toBeVisible();
});

test('each day has one separator', async () => {
  const app = await launchApp({seed: core => seedNotes(core, 2)});
  await app.leaveFor(48 * 3_600_000);
  await app.say('냉장고에 뭐 있어?');
  await app.leaveFor(24 * 3_600_000);
  await app.say('냉장고에 뭐 있어?');
  expect(
    screen.getAllByRole('heading', {name: /Mar/}).map(it => it.props.children),
  ).toEqual(['Today · Fri, Mar 13', 'Yesterday · Thu, Mar 12', 'Tue, Mar 10']);
});

test('history loads a page at a time, back to the greeting', async () => {
  const app = await launchApp({seed: core => seedNotes(core, 70)});
  expect(screen.getByText('note 70')).toBeVisible();
  expect(loaded(app)).toBe(30);

  await reachTop(app);
  expect(loaded(app)).toBe(60);
  expect(screen.queryByText(GREETING)).toBeNull();

  await reachTop(app);
  expect(loaded(app)).toBe(70);
  expect(screen.getByText(GREETING)).toBeVisible();
});

test('a page that fails to load can be tried again', async () => {
  const app = await launchApp({seed: core => seedNotes(core, 70)});
  app.sqlite.failOn(/FROM messages/);
  await reachTop(app);
  expect(screen.getByRole('alert')).toHaveTextContent(/earlier messages/);

  app.sqlite.failOn(null);
  await app.press(screen.getByRole('button', {name: 'Try again'}));
  expect(loaded(app)).toBe(60);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('deleting all data brings back the greeting', async () => {
  const app = await launchApp({seed: core => seedNotes(core, 70)});
  await app.perform(() => app.services.deleteAllData());
  expect(screen.getByText(GREETING)).toBeVisible();
  expect(screen.queryByTestId('user-bubble')).toBeNull();
});
