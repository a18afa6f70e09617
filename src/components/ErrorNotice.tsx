import {type ReactElement, useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {RADIUS, SPACE, TOUCH_TARGET} from '../constants/layout';
import {useText} from '../context/LanguageContext';
import {paletteStyles} from '../context/LookContext';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

interface Props {
  message: string;
  onDismiss?: () => void;
}

export function ErrorNotice({message, onDismiss}: Props): ReactElement {
  const styles = useStyles();
  const {common} = useText();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View style={styles.notice}>
      <Icon name="error-outline" ink="red" />
      <AppText role="alert" size="detail" ink="red" style={styles.message}>
        {message}
      </AppText>
      {onDismiss && (
        <IconButton
          icon="close"
          ink="red"
          label={common.close}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const useStyles = paletteStyles(palette => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: palette.redTint,
  },
  message: {flex: 1, padding: SPACE.sm},
}));
