import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import {RADIUS, SPACE} from '../constants/layout';
import {paletteStyles} from '../context/LookContext';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

export interface FieldFrameProps {
  label: string;
  icon?: IconName;
  error?: string;
}

/** A form's control in its box, with its label above and its error beneath. */
export function FieldFrame({
  label,
  icon,
  error,
  children,
}: PropsWithChildren<FieldFrameProps>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <AppText size="detail" bold aria-hidden>
        {label}
      </AppText>
      <View style={[styles.box, error !== undefined && styles.invalid]}>
        {icon && <Icon name={icon} ink="blue" />}
        {children}
      </View>
      {error !== undefined && (
        <AppText size="detail" ink="red" role="alert" aria-live="polite">
          {error}
        </AppText>
      )}
    </View>
  );
}

const useStyles = paletteStyles(palette => ({
  field: {gap: SPACE.xs},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.input,
  },
  invalid: {borderColor: palette.red},
}));
