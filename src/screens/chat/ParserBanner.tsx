import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {SPACE} from '../../constants/layout';
import {useText} from '../../context/LanguageContext';
import {paletteStyles} from '../../context/LookContext';
import {useObserved, useServices} from '../../context/ServicesContext';

export function ParserBanner(): ReactElement {
  const styles = useStyles();
  const {chat} = useText();
  const status = useObserved(useServices().parserStatus);
  const isSmart = status === 'onDevice';
  const ink = isSmart ? 'blue' : 'secondary';
  return (
    <View style={styles.banner}>
      <Icon
        name={isSmart ? 'auto-awesome' : 'info-outline'}
        size="small"
        ink={ink}
      />
      <AppText size="caption" ink={ink} numberOfLines={1} style={styles.text}>
        {chat.banner[status]}
      </AppText>
    </View>
  );
}

const useStyles = paletteStyles(palette => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.border,
  },
  text: {flex: 1},
}));
