import {memo, type ReactElement} from 'react';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {useText} from '../../../context/LanguageContext';
import {usePlaceChoices} from '../../../context/usePlaces';
import type {Item} from '../../../types/stock';

interface Props {
  /** What the chips count. */
  items: readonly Item[];
  placeId: string | null;
  onChange: (placeId: string | null) => void;
}

function PlaceChips({items, placeId, onChange}: Props): ReactElement {
  const {inventory} = useText();
  const choices = [
    {id: null, label: inventory.allPlaces},
    ...usePlaceChoices(),
  ];
  const counts = new Map<string | null, number>([[null, items.length]]);
  for (const item of items) {
    counts.set(item.placeId, (counts.get(item.placeId) ?? 0) + 1);
  }
  return (
    <ChipRow scrolls choiceLabel={inventory.placeFilter}>
      {choices.map(({id, label}) => (
        <Chip
          key={id ?? ''}
          label={`${label} ${counts.get(id) ?? 0}`}
          selected={id === placeId}
          onPress={() => onChange(id)}
        />
      ))}
    </ChipRow>
  );
}

export const PlaceFilter = memo(PlaceChips);
