import {fireEvent, screen, within} from '@testing-library/react-native';
import {Text} from 'react-native';
import {ScreenStackItem} from 'react-native-screens';
import {MOTION_MS} from '../constants/layout';
import type {Item, ItemFields} from '../types/stock';
import {itemFields} from './core';
import {launchApp, type RunningApp} from './launchApp';

type Element = ReturnType<typeof screen.getByTestId>;

export interface InventoryApp {
  app: RunningApp;
  items(): readonly Item[];
  tap(name: string | RegExp): Promise<void>;
  tapId(testID: string): Promise<void>;
  choose(name: string | RegExp): Promise<void>;
  type(testID: string, text: string): Promise<void>;
  pick(testID: string, label: string): Promise<void>;
  /** The header's back arrow, which is native. */
  goBack(): Promise<void>;
  /** Confirms the Use/Discard sheet, and waits for it to slide away. */
  confirmSheet(): Promise<void>;
}

export function rowOf(name: string): Element {
  return screen
    .getAllByTestId('item-row')
    .find(row => within(row).queryByText(name))!;
}

/** The names in the list, from the top. */
export function rowNames(): string[] {
  const textOf = (node: Element | string): string =>
    typeof node === 'string' ? node : node.children.map(textOf).join('');
  return screen
    .queryAllByTestId('item-row')
    .map(row => textOf(row.findAllByType(Text)[0]!));
}

/** Launches the app over these items, on the Inventory tab. */
export async function openInventory(
  lots: Partial<ItemFields>[],
  options: Parameters<typeof launchApp>[0] = {},
): Promise<InventoryApp> {
  const app = await launchApp({
    ...options,
    async seed(services) {
      for (const lot of lots) {
        await services.stock.add(itemFields(lot));
      }
      await options.seed?.(services);
    },
  });
  await app.openTab('inventory');
  const tapId = (testID: string) => app.press(screen.getByTestId(testID));
  return {
    app,
    tapId,
    items: () => app.services.store.get().items,
    // A dialog comes after the screen beneath it.
    tap: name => app.press(screen.getAllByRole('button', {name}).at(-1)!),
    choose: name => app.press(screen.getByRole('radio', {name})),
    type: (testID, text) =>
      app.perform(() => fireEvent.changeText(screen.getByTestId(testID), text)),
    pick: (testID, label) =>
      app.perform(() => {
        const picker = screen.getByTestId(testID);
        const choices: {label: string; value: string}[] = picker.props.items;
        const newIndex = choices.findIndex(choice => choice.label === label);
        fireEvent(picker, 'change', {
          nativeEvent: {newIndex, newValue: choices[newIndex]!.value},
        });
      }),
    goBack: () =>
      app.perform(() =>
        fireEvent(
          screen.UNSAFE_getAllByType(ScreenStackItem).at(-1)!,
          'headerBackButtonClicked',
        ),
      ),
    async confirmSheet() {
      await app.pass(2 * MOTION_MS);
      await tapId('sheet-confirm');
      await app.pass(2 * MOTION_MS);
    },
  };
}
