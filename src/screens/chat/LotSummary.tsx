import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {ICON_SIZE, SPACE} from '../../constants/layout';
import type {Ink} from '../../constants/palette';
import {TYPE} from '../../constants/typography';
import type {Fact, LotFacts} from './lotFacts';

export interface Remark {
  icon: IconName;
  ink: Ink;
  text: string;
}

interface FactProps {
  fact: Fact;
  size: 'body' | 'detail';
  ink: Ink;
}

interface Props {
  facts: LotFacts;
  /** For a lot that has left the stock. */
  faint?: boolean;
  /** Shows that a tap leads somewhere. */
  opens?: boolean;
  badge?: ReactNode;
  remarks?: Remark[];
}

/** A change wraps at its arrow, so that each side stays whole. */
function FactText({fact: {value, was}, size, ink}: FactProps): ReactElement {
  const changed = was !== undefined;
  return (
    <View style={styles.fact}>
      {changed && (
        <AppText size={size} ink="secondary" style={styles.shrinks}>
          {`${was} → `}
        </AppText>
      )}
      <AppText
        size={size}
        ink={changed ? 'blue' : ink}
        bold={changed || size === 'body'}
        style={styles.shrinks}>
        {value}
      </AppText>
    </View>
  );
}

function Detail({icon, fact}: {icon: IconName; fact: Fact}): ReactElement {
  return (
    <View style={styles.detail}>
      <View style={styles.detailIcon}>
        <Icon name={icon} size="small" />
      </View>
      <FactText fact={fact} size="detail" ink="secondary" />
    </View>
  );
}

export function LotSummary({
  facts: {name, quantity, place, date, memo},
  faint,
  opens,
  badge,
  remarks = [],
}: Props): ReactElement {
  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <View style={styles.name}>
          <FactText
            fact={name}
            size="body"
            ink={faint ? 'secondary' : 'text'}
          />
        </View>
        {quantity && (
          <View style={styles.quantity}>
            <FactText
              fact={quantity}
              size="body"
              ink={faint ? 'secondary' : 'blue'}
            />
          </View>
        )}
        {opens && (
          <View style={styles.chevron}>
            <Icon name="chevron-right" />
          </View>
        )}
      </View>
      {place && (
        <View style={styles.line}>
          <Detail icon="kitchen" fact={place} />
          {badge}
        </View>
      )}
      {date && <Detail icon="event" fact={date} />}
      {memo && <Detail icon="notes" fact={memo} />}
      {remarks.map(({icon, ink, text}) => (
        <View key={text} style={styles.detail}>
          <Icon name={icon} size="small" ink={ink} />
          <AppText size="caption" ink={ink} style={styles.shrinks}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: SPACE.xs},
  heading: {flexDirection: 'row'},
  name: {flex: 1},
  quantity: {maxWidth: '55%', marginLeft: SPACE.sm},
  chevron: {
    marginTop: (TYPE.body.lineHeight - ICON_SIZE.medium) / 2,
    marginRight: -SPACE.xs,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.xs,
  },
  fact: {flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1},
  detail: {flexDirection: 'row', flexShrink: 1, gap: SPACE.xs},
  detailIcon: {paddingTop: (TYPE.detail.lineHeight - ICON_SIZE.small) / 2},
  shrinks: {flexShrink: 1},
});
