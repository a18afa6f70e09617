import type {ReactElement} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {
  DISABLED_OPACITY,
  PRESSED_OPACITY,
  TOUCH_TARGET,
} from '../constants/layout';

export interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** A button of any shape: large enough for a thumb, and dimmed while pressed. */
export function Touchable({style, ...rest}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...rest}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET},
  pressed: {opacity: PRESSED_OPACITY},
  disabled: {opacity: DISABLED_OPACITY},
});
