import {useIsFocused} from '@react-navigation/native';
import {type PropsWithChildren, type ReactElement, useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {RADIUS, SPACE} from '../constants/layout';
import {useText} from '../context/LanguageContext';
import {paletteStyles} from '../context/LookContext';
import {useServices} from '../context/ServicesContext';
import {useUndoOffer} from '../context/useUndoOffer';
import {useWrite} from '../context/useWrite';
import {changeLabel} from '../utils/changeLabel';
import {AppText} from './AppText';
import {ErrorNotice} from './ErrorNotice';
import {SlideUp} from './SlideUp';
import {Touchable} from './Touchable';

/**
 * Floats at the bottom of its parent while the latest change can be undone.
 * Children, such as a floating button, ride above it.
 */
export function UndoSnackbar({children}: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const text = useText();
  const {stock} = useServices();
  const {write, failure, clearFailure} = useWrite();
  const offer = useUndoOffer();
  const change = useIsFocused() ? offer?.change : undefined;
  const message = change && changeLabel(change, text);

  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return (
    <View style={styles.dock}>
      {children}
      {failure && <ErrorNotice message={failure} onDismiss={clearFailure} />}
      {change && (
        <SlideUp key={change.id} style={styles.bar}>
          <AppText
            role="status"
            size="detail"
            ink="onFill"
            numberOfLines={3}
            style={styles.message}>
            {message}
          </AppText>
          <Touchable
            testID="snackbar-undo"
            onPress={() => write(() => stock.undo(change.id))}
            style={styles.undo}>
            <AppText size="detail" bold style={styles.undoLabel}>
              {text.common.undo}
            </AppText>
          </Touchable>
        </SlideUp>
      )}
    </View>
  );
}

const useStyles = paletteStyles(palette => ({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: SPACE.md,
    padding: SPACE.md,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.field,
    backgroundColor: palette.snackbar,
  },
  message: {
    flex: 1,
    minWidth: 0,
    marginLeft: SPACE.lg,
    marginVertical: SPACE.md,
  },
  undo: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
  },
  undoLabel: {color: palette.snackbarAction},
}));
