import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {RADIUS, SPACE} from '../constants/layout';
import type {Ink, Palette} from '../constants/palette';
import {usePalette} from '../context/LookContext';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

const KINDS = {
  primary: {ground: 'primary', ink: 'onFill'},
  secondary: {ground: 'blueTint', ink: 'blue'},
  neutral: {ground: 'input', ink: 'text'},
  danger: {ground: 'redFill', ink: 'onFill'},
  caution: {ground: 'redTint', ink: 'red'},
} satisfies Record<string, {ground: keyof Palette; ink: Ink}>;

interface Props extends TouchableProps {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
}

export function Button({
  label,
  kind = 'primary',
  icon,
  style,
  ...rest
}: Props): ReactElement {
  const {ground, ink} = KINDS[kind];
  const backgroundColor = usePalette()[ground];
  return (
    <Touchable
      aria-label={label}
      {...rest}
      style={[styles.button, {backgroundColor}, style]}>
      {icon && <Icon name={icon} ink={ink} />}
      <AppText bold ink={ink} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
  },
  label: {flexShrink: 1, textAlign: 'center'},
});
