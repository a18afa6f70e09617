import type {PropsWithChildren, ReactElement} from 'react';
import {KeyboardAvoidingView, ScrollView} from 'react-native';
import Modal from 'react-native-modal';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SlideUp} from '../../../components/SlideUp';
import {MOTION_MS, RADIUS, SHEET_WIDTH, SPACE} from '../../../constants/layout';
import {paletteStyles, usePalette} from '../../../context/LookContext';

interface Props extends PropsWithChildren {
  label: string;
  visible: boolean;
  /** A tap outside, or Android's back button. */
  onDismiss: () => void;
  /** After it has slid away. */
  onClosed: () => void;
}

export function Sheet({
  label,
  visible,
  onDismiss,
  onClosed,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <Modal
      isVisible={visible}
      aria-label={label}
      statusBarTranslucent
      backdropColor={usePalette().scrim}
      backdropOpacity={1}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={MOTION_MS}
      animationOutTiming={MOTION_MS}
      backdropTransitionInTiming={MOTION_MS}
      backdropTransitionOutTiming={MOTION_MS}
      onBackdropPress={onDismiss}
      onBackButtonPress={onDismiss}
      onModalHide={onClosed}
      style={styles.modal}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.room, {paddingTop: top + SPACE.xl}]}>
        <SlideUp
          shown={visible}
          style={[styles.sheet, {paddingBottom: bottom}]}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </SlideUp>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = paletteStyles(palette => ({
  modal: {margin: 0},
  room: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SHEET_WIDTH,
    borderTopLeftRadius: RADIUS.pill,
    borderTopRightRadius: RADIUS.pill,
    backgroundColor: palette.dialog,
  },
  content: {padding: SPACE.xl, gap: SPACE.lg},
}));
