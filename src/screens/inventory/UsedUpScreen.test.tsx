import {screen} from '@testing-library/react-native';
import {type InventoryApp, openInventory} from '../../testing/inventoryScreens';

const DAY_MS = 86_400_000;

function withEggsUsedUp(): Promise<InventoryApp> {
  const eggs = {
    name: '계란',
    quantity: 3000,
    unit: '알',
    placeId: 'pantry',
    date: '2026-03-20',
  };
  return openInventory([eggs], {
    seed: ({stock, store}) => stock.take(store.get().items[0]!.id, 'use', 3000),
  });
}

test('one tap adds the same amount again, without the old date', async () => {
  const {tap, items} = await withEggsUsedUp();
  await tap('Used up');
  await tap('Add again: 계란');
  expect(items()).toMatchObject([
    {name: '계란', quantity: 3000, unit: '알', placeId: 'pantry', date: null},
  ]);
  expect(screen.getByRole('button', {name: 'Added: 계란'})).toBeDisabled();
  await tap('Undo');
  expect(screen.getByRole('button', {name: 'Add again: 계란'})).toBeEnabled();
});

test('a deleted place keeps its name, and the form asks for another', async () => {
  const {app, tap, tapId, items} = await withEggsUsedUp();
  await app.perform(() => app.services.stock.deletePlace('pantry'));
  await tap('Used up');
  expect(screen.getByTestId('used-up-row')).toHaveTextContent(/Pantry/);
  await tap('Add again: 계란');
  await tapId('form-save');
  expect(items()).toMatchObject([{name: '계란', placeId: 'fridge'}]);
});

test('an item leaves the list after 30 days', async () => {
  const {app, tap} = await withEggsUsedUp();
  await app.leaveFor(31 * DAY_MS);
  await tap('Used up');
  expect(
    screen.getByText('Nothing has run out in the last 30 days.'),
  ).toBeVisible();
});
