import {screen, within} from '@testing-library/react-native';
import {DOUBLE_TAP_MS} from '../screens/chat/useTapShield';
import type {Core} from '../services/core';
import {userMessage} from './core';
import type {RunningApp} from './launchApp';

/** The list is inverted, so the first bubble in the tree is the latest. */
export function latestBubble(): ReturnType<typeof within> {
  return within(screen.getAllByTestId('app-bubble')[0]!);
}

/** Taps a chip, then waits as a person would: at once would be a double tap. */
export async function tapChip(
  app: RunningApp,
  name: string | RegExp,
  scope = latestBubble(),
): Promise<void> {
  await app.press(scope.getByRole('button', {name}));
  await app.pass(DOUBLE_TAP_MS);
}

/** Saves `count` messages, from "note 1" to the latest. */
export async function seedNotes({store}: Core, count: number): Promise<void> {
  const messages = Array.from({length: count}, (_, index) =>
    userMessage(`note ${index + 1}`),
  );
  await store.commit(() => ({messages}));
}
