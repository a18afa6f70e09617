import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {ErrorNotice} from '../../../components/ErrorNotice';
import {Touchable} from '../../../components/Touchable';
import {SPACE} from '../../../constants/layout';
import {useText} from '../../../context/LanguageContext';
import {paletteStyles} from '../../../context/LookContext';
import {useToday} from '../../../context/TodayContext';
import {usePlaceLabel} from '../../../context/usePlaces';
import {useWrite} from '../../../context/useWrite';
import type {Item} from '../../../types/stock';
import {dayOf} from '../../../utils/days';
import {dayLabel} from '../../../utils/labels';
import {AddAgainButton} from '../AddAgainButton';

export function UsedUpRow({item}: {item: Item}): ReactElement {
  const styles = useStyles();
  const text = useText();
  const navigation = useNavigation();
  const place = usePlaceLabel(item.placeId);
  const day = dayLabel(dayOf(item.updatedAt), useToday(), text);
  const {write, failure} = useWrite();
  return (
    <View testID="used-up-row" style={styles.row}>
      <View style={styles.line}>
        <Touchable
          onPress={() => navigation.navigate('ItemDetail', {itemId: item.id})}
          style={styles.summary}>
          <AppText bold>{item.name}</AppText>
          <AppText size="detail" ink="secondary">{`${place} · ${day}`}</AppText>
        </Touchable>
        <AddAgainButton item={item} write={write} />
      </View>
      {failure && <ErrorNotice message={failure} />}
    </View>
  );
}

const useStyles = paletteStyles(palette => ({
  row: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.border,
    backgroundColor: palette.card,
  },
  // The button drops below the name when large text leaves it no room.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  summary: {flexGrow: 1, flexBasis: '45%', justifyContent: 'center'},
}));
