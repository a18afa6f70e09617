import {AppState} from 'react-native';
import {pause} from './pause';

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  AppState.currentState = 'active';
});

test('a pause needs no timer in the background', async () => {
  AppState.currentState = 'background';
  await pause(100);
  expect(jest.getTimerCount()).toBe(0);
});

test('a pause ends when the app is left', async () => {
  const listen = jest.spyOn(AppState, 'addEventListener');
  const paused = pause(100);
  listen.mock.lastCall[1]('background');
  await paused;
  expect(jest.getTimerCount()).toBe(0);
});
