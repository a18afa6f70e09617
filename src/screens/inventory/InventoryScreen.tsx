import {
  type ReactElement,
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {StyleSheet} from 'react-native';
import {Chip} from '../../components/Chip';
import {TabScreen} from '../../components/TabScreen';
import type {TextEntryHandle} from '../../components/TextEntry';
import {UndoSnackbar} from '../../components/UndoSnackbar';
import {useText} from '../../context/LanguageContext';
import {useObserved, useServices} from '../../context/ServicesContext';
import {usePlaceChoices} from '../../context/usePlaces';
import {useStockSearch} from '../../context/useStockSearch';
import type {TabProps} from '../../navigation/routes';
import {AddButton} from './list/AddButton';
import {ItemList} from './list/ItemList';
import {NoRows} from './list/NoRows';
import {PlaceFilter} from './list/PlaceFilter';
import {SearchField} from './list/SearchField';
import {SortBar} from './list/SortBar';
import {type TakeRequest, TakeSheet} from './sheet/TakeSheet';

export function InventoryScreen({
  navigation,
  route: {params},
}: TabProps<'Inventory'>): ReactElement {
  const {common, inventory} = useText();
  const {flags} = useServices();
  const {sort} = useObserved(flags);
  const entry = useRef<TextEntryHandle>(null);
  const [typed, setTyped] = useState('');
  const [chosenPlaceId, choosePlace] = useState<string | null>(null);
  const [request, setRequest] = useState<TakeRequest | null>(null);

  // The chosen place may have been deleted since.
  const placeId =
    usePlaceChoices().find(({id}) => id === chosenPlaceId)?.id ?? null;
  const search = useStockSearch(typed, sort);
  const rows = useMemo(
    () => search.matches.filter(item => !placeId || item.placeId === placeId),
    [search, placeId],
  );

  // The chips catch up after the rows are on screen.
  const counted = useDeferredValue(search.matches);

  useEffect(() => {
    if (params) {
      entry.current?.setText(params.query);
      choosePlace(params.placeId);
    }
  }, [params]);

  const open = useCallback(
    (itemId: string) => navigation.navigate('ItemDetail', {itemId}),
    [navigation],
  );
  const add = (name?: string): void =>
    navigation.navigate('ItemForm', {name, placeId: placeId ?? undefined});

  return (
    <TabScreen
      title={common.tabs.Inventory}
      accessory={
        <Chip
          label={inventory.usedUp.title}
          onPress={() => navigation.navigate('UsedUp')}
          style={styles.usedUp}
        />
      }>
      <SearchField
        entry={entry}
        clearable={typed !== ''}
        onChangeText={setTyped}
      />
      <PlaceFilter items={counted} placeId={placeId} onChange={choosePlace} />
      <ItemList
        filterKey={`${placeId} ${search.query}`}
        items={rows}
        highlight={search.highlight}
        header={
          rows.length > 0 ? (
            <SortBar
              count={rows.length}
              sort={sort}
              onChange={choice => flags.change({sort: choice})}
            />
          ) : null
        }
        empty={
          <NoRows
            search={search}
            placeId={placeId}
            onOpenChat={() => navigation.navigate('Chat')}
            onAdd={add}
            onSearch={name => entry.current?.setText(name)}
            onShowAllPlaces={() => choosePlace(null)}
          />
        }
        onOpen={open}
        onTake={setRequest}
      />
      <UndoSnackbar>
        <AddButton onPress={() => add()} />
      </UndoSnackbar>
      {request && <TakeSheet {...request} onClosed={() => setRequest(null)} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({usedUp: {flexShrink: 1}});
