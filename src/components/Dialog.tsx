import {Overlay} from '@rneui/base';
import type {PropsWithChildren, ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {DIALOG_WIDTH, RADIUS, SPACE} from '../constants/layout';
import {paletteStyles} from '../context/LookContext';
import {AppText} from './AppText';

interface Props extends PropsWithChildren {
  visible: boolean;
  title: string;
  /** A tap outside, or Android's back button. */
  onDismiss: () => void;
}

const UNLABELLED = {accessible: false, tabIndex: -1} as const;

export function Dialog({
  visible,
  title,
  onDismiss,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Overlay
      isVisible={visible}
      aria-label={title}
      statusBarTranslucent
      navigationBarTranslucent
      onBackdropPress={onDismiss}
      pressableProps={UNLABELLED}
      backdropStyle={styles.scrim}
      overlayStyle={styles.dialog}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}>
        <AppText size="heading" bold role="heading">
          {title}
        </AppText>
        {children}
      </ScrollView>
    </Overlay>
  );
}

const useStyles = paletteStyles(palette => ({
  scrim: {backgroundColor: palette.scrim},
  dialog: {
    width: DIALOG_WIDTH,
    maxWidth: '90%',
    maxHeight: '80%',
    padding: 0,
    borderRadius: RADIUS.bubble,
    backgroundColor: palette.dialog,
  },
  content: {padding: SPACE.xl, gap: SPACE.md},
}));
