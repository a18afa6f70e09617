import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Touchable} from '../../../components/Touchable';
import {RADIUS, SPACE} from '../../../constants/layout';
import {useText} from '../../../context/LanguageContext';
import {paletteStyles} from '../../../context/LookContext';
import type {TakeKind} from '../../../types/stock';
import {TAKE_KINDS} from '../takeKinds';

const INKS = {use: 'blue', discard: 'red'} as const;

interface Props {
  kind: TakeKind;
  onChange: (kind: TakeKind) => void;
}

export function KindToggle({kind, onChange}: Props): ReactElement {
  const styles = useStyles();
  const {take, sheet} = useText().item;
  return (
    <View role="radiogroup" aria-label={sheet.kind} style={styles.track}>
      {TAKE_KINDS.map(choice => (
        <Touchable
          key={choice}
          role="radio"
          aria-checked={choice === kind}
          onPress={() => onChange(choice)}
          style={[styles.half, choice === kind && styles[choice]]}>
          <AppText
            bold={choice === kind}
            ink={choice === kind ? INKS[choice] : 'secondary'}>
            {take[choice]}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = paletteStyles(palette => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADIUS.card,
    backgroundColor: palette.input,
  },
  half: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  use: {borderColor: palette.blue, backgroundColor: palette.blueTint},
  discard: {borderColor: palette.red, backgroundColor: palette.redTint},
}));
