import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {BAR_HEIGHT, SPACE} from '../../constants/layout';
import type {Ink} from '../../constants/palette';

interface Props extends PropsWithChildren {
  icon: IconName;
  label: string;
  value?: string;
  detail?: string;
  /** Colours the label as well as the icon, for a row that is an action. */
  ink?: Ink;
  /** Makes the whole row a button. */
  onPress?: () => void;
}

/** Children are the controls at its right. */
export function SettingsRow({
  icon,
  label,
  value,
  detail,
  ink,
  onPress,
  children,
}: Props): ReactElement {
  const content = (
    <>
      <Icon name={icon} ink={ink ?? 'blue'} />
      <View style={styles.words}>
        <View style={styles.headline}>
          <AppText ink={ink} style={styles.label}>
            {label}
          </AppText>
          {value !== undefined && <AppText ink="secondary">{value}</AppText>}
        </View>
        {detail !== undefined && (
          <AppText size="detail" ink="secondary">
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={value === undefined ? label : `${label}, ${value}`}
      onPress={onPress}
      style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: BAR_HEIGHT,
  },
  words: {flex: 1, paddingVertical: SPACE.md},
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  label: {flexShrink: 1},
});
