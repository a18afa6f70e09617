import type {ReactElement, RefObject} from 'react';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {TextEntry, type TextEntryHandle} from '../../../components/TextEntry';
import {RADIUS, SPACE} from '../../../constants/layout';
import {useText} from '../../../context/LanguageContext';
import {paletteStyles} from '../../../context/LookContext';

interface Props {
  entry: RefObject<TextEntryHandle | null>;
  clearable: boolean;
  onChangeText: (text: string) => void;
}

export function SearchField({
  entry,
  clearable,
  onChangeText,
}: Props): ReactElement {
  const styles = useStyles();
  const {inventory} = useText();
  return (
    <View style={styles.pill}>
      <Icon name="search" />
      <TextEntry
        ref={entry}
        testID="inventory-search"
        role="searchbox"
        aria-label={inventory.search}
        placeholder={inventory.search}
        enterKeyHint="search"
        onChangeText={onChangeText}
        style={styles.entry}
      />
      {clearable && (
        <IconButton
          icon="close"
          label={inventory.clearSearch}
          onPress={() => entry.current?.setText('')}
        />
      )}
    </View>
  );
}

const useStyles = paletteStyles(palette => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginHorizontal: SPACE.md,
    marginTop: SPACE.md,
    marginBottom: SPACE.xs,
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  entry: {flex: 1},
}));
