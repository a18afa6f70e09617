import {type PropsWithChildren, type ReactElement, useEffect} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {MOTION_MS} from '../constants/layout';

interface Props extends PropsWithChildren {
  /** False slides it back down. */
  shown?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Rises into place from its own height below. */
export function SlideUp({shown = true, style, children}: Props): ReactElement {
  const percentBelow = useSharedValue(100);
  useEffect(() => {
    percentBelow.set(
      withTiming(shown ? 0 : 100, {
        duration: MOTION_MS,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [shown, percentBelow]);
  const motion = useAnimatedStyle(() => ({
    transform: [{translateY: `${percentBelow.get()}%`}],
  }));
  return <Animated.View style={[style, motion]}>{children}</Animated.View>;
}
