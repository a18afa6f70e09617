import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {PlaceNameDialog} from '../../../components/PlaceNameDialog';
import {useText} from '../../../context/LanguageContext';
import {useServices} from '../../../context/ServicesContext';
import {usePlaceChoices} from '../../../context/usePlaces';
import {ChipStrip} from './ChipStrip';
import {PickerField} from './PickerField';
import type {Draft} from './useDraft';

export function PlaceField({draft}: {draft: Draft}): ReactElement {
  const {fields, form} = useText().item;
  const {stock} = useServices();
  const [naming, setNaming] = useState(false);
  const choose = (placeId: string): void => draft.change({placeId});
  return (
    <View>
      <PickerField
        testID="form-place"
        icon="kitchen"
        label={fields.place}
        choices={usePlaceChoices()}
        selectedId={draft.values.placeId}
        error={draft.errors.placeId}
        onChange={choose}
      />
      <ChipStrip>
        <Chip
          icon="add"
          label={form.newPlace}
          onPress={() => setNaming(true)}
        />
      </ChipStrip>
      {naming && (
        <PlaceNameDialog
          title={form.newPlace}
          save={async name => choose((await stock.addPlace(name)).id)}
          onClose={() => setNaming(false)}
        />
      )}
    </View>
  );
}
