import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {useText} from '../../context/LanguageContext';
import {useRestock} from '../../context/useRestock';
import type {Item} from '../../types/stock';

interface Props {
  item: Item;
  write: (work: () => Promise<unknown>) => void;
}

/** One tap, unless the item's place has gone and the form must ask for another. */
export function AddAgainButton({item, write}: Props): ReactElement {
  const navigation = useNavigation();
  const {usedUp} = useText().inventory;
  const {restocked, placeDeleted, restock} = useRestock(item);
  const label = restocked ? usedUp.addedAgain : usedUp.addAgain;
  return (
    <Button
      kind="secondary"
      icon={restocked ? 'check' : 'add'}
      label={label}
      aria-label={`${label}: ${item.name}`}
      disabled={restocked}
      onPress={() =>
        placeDeleted
          ? navigation.navigate('ItemForm', {name: item.name})
          : write(restock)
      }
    />
  );
}
