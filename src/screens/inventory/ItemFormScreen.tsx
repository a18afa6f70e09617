import {type ReactElement, useState} from 'react';
import {StackScreen} from '../../components/StackScreen';
import {useText} from '../../context/LanguageContext';
import {useActiveItem} from '../../context/useActiveItem';
import {usePlaceChoices} from '../../context/usePlaces';
import type {StackProps} from '../../navigation/routes';
import {newLot} from '../../utils/itemDraft';
import {ItemForm} from './form/ItemForm';
import {ItemGone} from './ItemGone';

export function ItemFormScreen({route}: StackProps<'ItemForm'>): ReactElement {
  const {itemId, name = '', placeId} = route.params;
  const {form} = useText().item;
  const item = useActiveItem(itemId);
  const [firstPlace] = usePlaceChoices();
  // Kept as it was on opening, to tell what the user has changed.
  const [initial] = useState(
    itemId ? item : newLot({name, placeId: placeId ?? firstPlace?.id ?? ''}),
  );
  return (
    <StackScreen title={itemId ? form.editTitle : form.addTitle}>
      {initial ? <ItemForm initial={initial} itemId={itemId} /> : <ItemGone />}
    </StackScreen>
  );
}
