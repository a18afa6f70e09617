import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import {SWIPE_BUTTON_WIDTH} from '../../../constants/layout';
import {useText} from '../../../context/LanguageContext';
import {paletteStyles} from '../../../context/LookContext';
import type {TakeKind} from '../../../types/stock';
import {TAKE_ICONS, TAKE_KINDS} from '../takeKinds';

/** The buttons do not widen with the text. */
const LARGEST_FONT_SCALE = 2;

interface Props {
  /** A closed row has no buttons to draw, or for a keyboard to stop at. */
  shown: boolean;
  onTake: (kind: TakeKind) => void;
}

export function SwipeButtons({shown, onTake}: Props): ReactElement | null {
  const styles = useStyles();
  const {take} = useText().item;
  if (!shown) {
    return null;
  }
  return (
    <View style={styles.behind}>
      {TAKE_KINDS.map(kind => (
        <Touchable
          key={kind}
          aria-label={take[kind]}
          onPress={() => onTake(kind)}
          style={[styles.button, styles[kind]]}>
          <Icon name={TAKE_ICONS[kind]} size="large" ink="onFill" />
          <AppText
            size="caption"
            bold
            ink="onFill"
            maxFontSizeMultiplier={LARGEST_FONT_SCALE}>
            {take[kind]}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = paletteStyles(palette => ({
  behind: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    backgroundColor: palette.primary,
  },
  button: {
    width: SWIPE_BUTTON_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  use: {backgroundColor: palette.primary},
  discard: {backgroundColor: palette.redFill},
}));
