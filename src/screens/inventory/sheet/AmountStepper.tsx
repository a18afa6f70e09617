import {type ReactElement, useRef} from 'react';
import {View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {IconButton} from '../../../components/IconButton';
import {TextEntry, type TextEntryHandle} from '../../../components/TextEntry';
import {RADIUS, SPACE} from '../../../constants/layout';
import {FONT, TYPE} from '../../../constants/typography';
import {useText} from '../../../context/LanguageContext';
import {paletteStyles} from '../../../context/LookContext';
import type {Hundredths, Item} from '../../../types/stock';
import {fromHundredths} from '../../../utils/quantity';
import {stepDown, stepFor, stepUp} from '../../../utils/steps';
import {readQuantity} from '../../../utils/typedQuantity';

interface Props {
  item: Item;
  /** Null while what is typed is not a number. */
  amount: Hundredths | null;
  onChange: (amount: Hundredths | null) => void;
}

export function AmountStepper({
  item: {quantity, unit},
  amount,
  onChange,
}: Props): ReactElement {
  const styles = useStyles();
  const {sheet} = useText().item;
  const entry = useRef<TextEntryHandle>(null);
  const present = amount ?? 0;
  const step = stepFor(quantity, unit);
  const less = Math.min(stepDown(present, step), quantity);
  const set = (value: Hundredths): void =>
    entry.current?.setText(String(fromHundredths(value)));

  return (
    <View style={styles.stepper}>
      <View style={styles.row}>
        <IconButton
          icon="remove"
          ink="blue"
          label={sheet.less}
          disabled={less === present}
          onPress={() => set(less)}
          style={styles.step}
        />
        <TextEntry
          ref={entry}
          testID="sheet-amount"
          aria-label={sheet.amount}
          initialText={String(fromHundredths(present))}
          inputMode="decimal"
          selectTextOnFocus
          onChangeText={typed => onChange(readQuantity(typed, unit))}
          style={styles.entry}
        />
        <IconButton
          icon="add"
          ink="blue"
          label={sheet.more}
          disabled={present >= quantity}
          onPress={() => set(stepUp(present, step, quantity))}
          style={styles.step}
        />
      </View>
      <ChipRow>
        <Chip
          label={sheet.half}
          onPress={() => set(Math.ceil(quantity / 2))}
          style={styles.share}
        />
        <Chip
          label={sheet.all}
          onPress={() => set(quantity)}
          style={styles.share}
        />
      </ChipRow>
    </View>
  );
}

const useStyles = paletteStyles(palette => ({
  stepper: {gap: SPACE.xs},
  row: {
    flexDirection: 'row',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  step: {width: '20%', paddingVertical: SPACE.lg},
  entry: {
    flex: 1,
    textAlign: 'center',
    fontFamily: FONT.bold,
    fontSize: TYPE.title.fontSize,
  },
  share: {flexGrow: 1, flexBasis: 0},
}));
