import type {ReactElement} from 'react';
import {AppText} from '../../../components/AppText';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {EmptyState} from '../../../components/EmptyState';
import {MAX_NAME_LENGTH} from '../../../constants/limits';
import {useText} from '../../../context/LanguageContext';
import {usePlaceLabel} from '../../../context/usePlaces';
import type {StockSearch} from '../../../context/useStockSearch';

interface Props {
  search: StockSearch;
  placeId: string | null;
  onOpenChat: () => void;
  onAdd: (name: string) => void;
  onSearch: (name: string) => void;
  onShowAllPlaces: () => void;
}

function shortened(query: string): string {
  const letters = [...query];
  return letters.length > MAX_NAME_LENGTH
    ? `${letters.slice(0, MAX_NAME_LENGTH).join('')}…`
    : query;
}

/** Says why the list is empty, and offers the way on. */
export function NoRows({
  search: {query, matches, nearNames},
  placeId,
  onOpenChat,
  onAdd,
  onSearch,
  onShowAllPlaces,
}: Props): ReactElement {
  const {empty} = useText().inventory;
  const place = usePlaceLabel(placeId);

  if (matches.length > 0) {
    return (
      <EmptyState
        icon="filter-list"
        message={query ? empty.notInPlace(place) : empty.emptyPlace(place)}
        action={{
          label: empty.showElsewhere(matches.length),
          onPress: onShowAllPlaces,
        }}
      />
    );
  }
  if (query === '') {
    return (
      <EmptyState
        icon="kitchen"
        message={empty.noItems}
        action={{label: empty.openChat, onPress: onOpenChat}}
      />
    );
  }
  return (
    <EmptyState
      icon="search-off"
      message={empty.noMatch(shortened(query))}
      action={{
        label: empty.addNamed(shortened(query)),
        onPress: () => onAdd(query),
      }}>
      {nearNames.length > 0 && (
        <>
          <AppText size="detail" ink="secondary">
            {empty.near}
          </AppText>
          <ChipRow>
            {nearNames.map(name => (
              <Chip key={name} label={name} onPress={() => onSearch(name)} />
            ))}
          </ChipRow>
        </>
      )}
    </EmptyState>
  );
}
