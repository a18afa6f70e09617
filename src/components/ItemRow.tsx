import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../constants/layout';
import {useText} from '../context/LanguageContext';
import {paletteStyles} from '../context/LookContext';
import {useToday} from '../context/TodayContext';
import {usePlaceLabel} from '../context/usePlaces';
import type {Highlighter} from '../types/inventory';
import type {Item} from '../types/stock';
import {dayLabel} from '../utils/labels';
import {quantityLabel} from '../utils/quantity';
import {AppText} from './AppText';
import {DaysBadge} from './DaysBadge';
import {MarkedText} from './MarkedText';
import {Touchable, type TouchableProps} from './Touchable';

/** How much of a memo is kept before its match, so that one line shows it. */
const MEMO_LEAD = 8;

interface Props extends Omit<TouchableProps, 'children' | 'style'> {
  item: Item;
  highlight?: Highlighter;
}

function memoExcerpt(text: string, start: number): string {
  const lead = [...text.slice(0, start)];
  const kept = lead.slice(-MEMO_LEAD).join('') + text.slice(start);
  return (lead.length > MEMO_LEAD ? `…${kept}` : kept).replace(/\s+/g, ' ');
}

function Row({item, highlight, ...rest}: Props): ReactElement {
  const styles = useStyles();
  const text = useText();
  const today = useToday();
  const place = usePlaceLabel(item.placeId);
  const nameMark = highlight?.(item.name);
  const memoMark = nameMark ? null : highlight?.(item.memo);
  const excerpt = memoMark && memoExcerpt(item.memo, memoMark.start);

  return (
    <View style={styles.ground}>
      <Touchable testID="item-row" {...rest} style={styles.row}>
        <View style={styles.line}>
          <MarkedText
            bold
            text={item.name}
            mark={nameMark}
            style={styles.name}
          />
          <AppText bold ink="blue" style={styles.quantity}>
            {quantityLabel(item.quantity, item.unit)}
          </AppText>
        </View>
        <View style={[styles.line, styles.centred]}>
          <AppText size="detail" ink="secondary" style={styles.details}>
            {item.date
              ? `${place} · ${dayLabel(item.date, today, text)}`
              : place}
          </AppText>
          {item.date && (
            <DaysBadge date={item.date} estimated={item.dateEstimated} />
          )}
        </View>
        {excerpt && (
          <MarkedText
            size="detail"
            ink="secondary"
            numberOfLines={1}
            text={excerpt}
            mark={highlight?.(excerpt)}
          />
        )}
      </Touchable>
    </View>
  );
}

/** An active item in a list, from edge to edge, over a hairline. */
export const ItemRow = memo(Row);

const useStyles = paletteStyles(palette => ({
  ground: {
    backgroundColor: palette.card,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.border,
  },
  row: {gap: SPACE.xs, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
    rowGap: SPACE.xs,
  },
  centred: {alignItems: 'center'},
  // A quantity that would squeeze the name further drops below it.
  name: {flexGrow: 1, flexBasis: '45%', minWidth: 0},
  quantity: {maxWidth: '100%'},
  details: {maxWidth: '100%'},
}));
