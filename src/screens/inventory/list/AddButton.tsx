import type {ReactElement} from 'react';
import {IconButton} from '../../../components/IconButton';
import {ADD_BUTTON_SIZE, SPACE} from '../../../constants/layout';
import {useText} from '../../../context/LanguageContext';
import {paletteStyles} from '../../../context/LookContext';

export function AddButton({onPress}: {onPress: () => void}): ReactElement {
  const styles = useStyles();
  return (
    <IconButton
      testID="inventory-add"
      icon="add"
      ink="onFill"
      label={useText().inventory.add}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const useStyles = paletteStyles(palette => ({
  button: {
    alignSelf: 'flex-end',
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    borderRadius: ADD_BUTTON_SIZE / 2,
    backgroundColor: palette.primary,
    boxShadow: `0 2px ${SPACE.sm}px -2px ${palette.scrim}`,
  },
}));
