import {screen} from '@testing-library/react-native';
import {createLocalDevice} from '../../services/device/localDevice';
import {launchApp} from '../../testing/launchApp';
import {itemFields} from '../../testing/core';
import * as theme from '../../navigation/useNavigationTheme';

afterEach(() => jest.restoreAllMocks());

test('a database that will not open is kept, and opens on a later try', async () => {
  const app = await launchApp({seed: ({stock}) => stock.add(itemFields())});
  await app.relaunch(() => app.sqlite.failOn(/FROM items/));
  expect(screen.getByText("Couldn't open your stock")).toBeVisible();
  expect(screen.queryByTestId('tab-chat')).toBeNull();

  app.sqlite.failOn(null);
  await app.press(screen.getByRole('button', {name: 'Try again'}));
  expect(screen.getByTestId('tab-chat')).toBeVisible();
  expect(app.services.store.get().items).toHaveLength(1);
});

test("a newer format asks for an update, in the phone's language", async () => {
  const app = await launchApp({device: createLocalDevice({language: 'ko'})});
  await app.relaunch(() => app.sqlite.database.pragma('user_version = 99'));
  expect(screen.getByText('앱을 업데이트해 주세요')).toBeVisible();
  expect(app.sqlite.database.pragma('user_version', {simple: true})).toBe(99);
});

test('a crash shows its own screen, from which the app starts again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const crash = jest
    .spyOn(theme, 'useNavigationTheme')
    .mockImplementation(() => {
      throw new Error('out of cheese');
    });
  const app = await launchApp();
  expect(screen.getByText('Something went wrong')).toBeVisible();
  expect(screen.getByText('out of cheese')).toBeVisible();

  crash.mockRestore();
  await app.press(screen.getByRole('button', {name: 'Try again'}));
  expect(screen.getByTestId('tab-chat')).toBeVisible();
});
