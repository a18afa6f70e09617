import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {SPACE} from '../constants/layout';
import {FieldFrame, type FieldFrameProps} from './FieldFrame';
import {TextEntry, type TextEntryProps} from './TextEntry';

export function TextField({
  label,
  icon,
  error,
  style,
  ...rest
}: FieldFrameProps & TextEntryProps): ReactElement {
  return (
    <FieldFrame label={label} icon={icon} error={error}>
      <TextEntry aria-label={label} {...rest} style={[styles.entry, style]} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  entry: {flex: 1, paddingVertical: SPACE.sm},
});
