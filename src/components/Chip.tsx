import type {ReactElement} from 'react';
import {View} from 'react-native';
import {CHIP_HEIGHT, RADIUS, SPACE} from '../constants/layout';
import type {Ink} from '../constants/palette';
import {paletteStyles} from '../context/LookContext';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface Props extends TouchableProps {
  label: string;
  icon?: IconName;
  /** Given, even as false, it makes the chip one of a set of choices. */
  selected?: boolean;
}

/** The pill is smaller than its touch target, so rows of chips need no row gap. */
export function Chip({
  label,
  icon,
  selected,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const isChoice = selected !== undefined;
  const restingInk: Ink = isChoice ? 'text' : 'blue';
  const ink = selected ? 'onFill' : restingInk;
  return (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={selected}
      aria-label={label}
      {...rest}
      style={[styles.target, style]}>
      <View style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon name={icon} size="small" ink={ink} />}
        <AppText size="detail" ink={ink} bold={selected} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = paletteStyles(palette => ({
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: SPACE.xs,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  selected: {borderColor: palette.primary, backgroundColor: palette.primary},
  label: {flexShrink: 1},
}));
