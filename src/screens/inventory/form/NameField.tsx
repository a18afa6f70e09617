import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {TextField} from '../../../components/TextField';
import {useText} from '../../../context/LanguageContext';
import {useNameSuggestions} from '../../../context/useNameSuggestions';
import {usePlaceChoices} from '../../../context/usePlaces';
import type {Item} from '../../../types/stock';
import {ChipStrip} from './ChipStrip';
import type {Draft} from './useDraft';

interface Props {
  draft: Draft;
  isNew: boolean;
}

export function NameField({draft, isNew}: Props): ReactElement {
  const {form} = useText().item;
  const places = usePlaceChoices();
  const {values, initialValues} = draft;
  const suggestions = useNameSuggestions(
    values.name === initialValues.name ? '' : values.name,
  );

  /** A new item also takes the earlier one's unit and place, unless those were chosen. */
  function take({name, unit, placeId}: Item): void {
    draft.fill('name', name);
    if (isNew && values.unit === initialValues.unit) {
      draft.fill('unit', unit);
    }
    if (
      isNew &&
      values.placeId === initialValues.placeId &&
      places.some(({id}) => id === placeId)
    ) {
      draft.change({placeId});
    }
  }

  return (
    <View>
      <TextField
        {...draft.entryProps('name')}
        icon="label-outline"
        placeholder={form.namePlaceholder}
        autoFocus={initialValues.name === ''}
      />
      {suggestions.length > 0 && (
        <ChipStrip>
          {suggestions.map(item => (
            <Chip
              key={item.id}
              icon="history"
              label={item.name}
              onPress={() => take(item)}
            />
          ))}
        </ChipStrip>
      )}
    </View>
  );
}
