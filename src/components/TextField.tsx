import type {ReactElement} from 'react';
import {View} from 'react-native';
import {RADIUS, SPACE} from '../constants/layout';
import {paletteStyles} from '../context/LookContext';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {TextEntry, type TextEntryProps} from './TextEntry';

interface Props extends TextEntryProps {
  label: string;
  icon?: IconName;
  error?: string;
}

/** A form's `TextEntry`, with its label above and its error beneath. */
export function TextField({
  label,
  icon,
  error,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <AppText size="detail" bold aria-hidden>
        {label}
      </AppText>
      <View style={[styles.box, error !== undefined && styles.invalid]}>
        {icon && <Icon name={icon} ink="blue" />}
        <TextEntry aria-label={label} {...rest} style={[styles.entry, style]} />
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
  entry: {flex: 1, paddingVertical: SPACE.sm},
}));
