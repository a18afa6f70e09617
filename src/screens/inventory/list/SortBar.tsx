import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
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
    <View style={styles.bar}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.sm,
  },
  count: {paddingLeft: SPACE.sm},
  sorts: {flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1},
  choice: {justifyContent: 'center', paddingHorizontal: SPACE.sm},
});
