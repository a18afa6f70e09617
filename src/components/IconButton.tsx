import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {Ink} from '../constants/palette';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface Props extends TouchableProps {
  icon: IconName;
  /** For screen readers. */
  label: string;
  ink?: Ink;
}

export function IconButton({
  icon,
  label,
  ink,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <Touchable aria-label={label} {...rest} style={[styles.centred, style]}>
      <Icon name={icon} size="large" ink={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centred: {alignItems: 'center', justifyContent: 'center'},
});
