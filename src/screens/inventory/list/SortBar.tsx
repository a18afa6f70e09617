import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Touchable} from '../../../components/Touchable';
import {SPACE} from '../../../constants/layout';
import {useText} from '../../../context/LanguageContext';
import type {ItemSort} from '../../../types/inventory';

const SORTS: readonly ItemSort[] = ['date', 'name', 'recent'];

interface Props {
  count: number;
  sort: ItemSort;
  onChange: (sort: ItemSort) => void;
}

export function SortBar({count, sort, onChange}: Props): ReactElement {
  const {inventory} = useText();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.bar}>
      <AppText size="detail" ink="secondary" style={styles.count}>
        {inventory.count(count)}
      </AppText>
      <View role="radiogroup" aria-label={inventory.sort} style={styles.sorts}>
        {SORTS.map(choice => (
          <Touchable
            key={choice}
            role="radio"
            aria-checked={choice === sort}
            onPress={() => onChange(choice)}
            style={styles.choice}>
            <AppText
              size="detail"
              bold={choice === sort}
              ink={choice === sort ? 'blue' : 'secondary'}>
              {inventory.sorts[choice]}
            </AppText>
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.sm,
  },
  count: {paddingHorizontal: SPACE.sm},
  sorts: {flexDirection: 'row'},
  choice: {justifyContent: 'center', paddingHorizontal: SPACE.sm},
});
