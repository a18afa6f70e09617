import {Picker} from '@react-native-picker/picker';
import type {ReactElement} from 'react';
import {FieldFrame, type FieldFrameProps} from '../../../components/FieldFrame';
import {TOUCH_TARGET} from '../../../constants/layout';
import {FONT, TYPE} from '../../../constants/typography';
import {paletteStyles, usePalette} from '../../../context/LookContext';

interface Props<Id extends string> extends FieldFrameProps {
  testID: string;
  choices: readonly {id: Id; label: string}[];
  selectedId: Id;
  onChange: (id: Id) => void;
}

export function PickerField<Id extends string>({
  testID,
  label,
  icon,
  choices,
  selectedId,
  error,
  onChange,
}: Props<Id>): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <FieldFrame label={label} icon={icon} error={error}>
      <Picker
        testID={testID}
        accessibilityLabel={label}
        prompt={label}
        selectedValue={selectedId}
        onValueChange={id => onChange(id)}
        dropdownIconColor={palette.secondary}
        style={styles.picker}
        itemStyle={styles.wheel}>
        {choices.map(choice => (
          <Picker.Item key={choice.id} value={choice.id} label={choice.label} />
        ))}
      </Picker>
    </FieldFrame>
  );
}

const useStyles = paletteStyles(palette => {
  const type = {
    color: palette.text,
    fontFamily: FONT.regular,
    fontSize: TYPE.body.fontSize,
  };
  return {
    picker: {
      ...type,
      flex: 1,
      minWidth: 0,
      minHeight: TOUCH_TARGET,
      borderWidth: 0,
      backgroundColor: palette.input,
    },
    // On iOS the picker is a wheel, which is 216 high unless told otherwise.
    wheel: {...type, height: 2 * TOUCH_TARGET},
  };
});
