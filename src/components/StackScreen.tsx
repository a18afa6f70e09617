import {useHeaderHeight} from '@react-navigation/elements';
import {useNavigation} from '@react-navigation/native';
import {
  type PropsWithChildren,
  type ReactElement,
  useLayoutEffect,
} from 'react';
import {KeyboardAvoidingView, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

interface Props extends PropsWithChildren {
  title: string;
}

/** The frame under a blue header. It clears the keyboard and the home bar. */
export function StackScreen({title, children}: Props): ReactElement {
  const navigation = useNavigation();
  const {bottom, left, right} = useSafeAreaInsets();
  useLayoutEffect(() => navigation.setOptions({title}), [navigation, title]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={useHeaderHeight()}
      style={[
        styles.fill,
        {marginBottom: bottom, marginLeft: left, marginRight: right},
      ]}>
      <StatusBar barStyle="light-content" />
      <View style={styles.fill}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
