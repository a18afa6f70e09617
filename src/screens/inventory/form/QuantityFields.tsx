import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {TextField} from '../../../components/TextField';
import {SPACE} from '../../../constants/layout';
import {USUAL_UNITS} from '../../../constants/units';
import {useText} from '../../../context/LanguageContext';
import {ChipStrip} from './ChipStrip';
import type {Draft} from './useDraft';

export function QuantityFields({draft}: {draft: Draft}): ReactElement {
  const {form} = useText().item;
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.quantity}>
          <TextField
            {...draft.entryProps('quantity')}
            inputMode="decimal"
            selectTextOnFocus
          />
        </View>
        <View style={styles.unit}>
          <TextField {...draft.entryProps('unit')} selectTextOnFocus />
        </View>
      </View>
      <ChipStrip choiceLabel={form.usualUnits}>
        {USUAL_UNITS.map(unit => (
          <Chip
            key={unit}
            label={unit}
            selected={unit === draft.values.unit}
            onPress={() => draft.fill('unit', unit)}
          />
        ))}
      </ChipStrip>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACE.sm},
  quantity: {flex: 5},
  unit: {flex: 3},
});
