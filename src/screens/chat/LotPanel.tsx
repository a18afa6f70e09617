import {
  Children,
  Fragment,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {View} from 'react-native';
import {Divider} from '../../components/Divider';
import {RADIUS} from '../../constants/layout';
import {paletteStyles} from '../../context/LookContext';

interface Props extends PropsWithChildren {
  /** A dashed outline, for what has not been saved. */
  draft?: boolean;
}

export function LotPanel({draft, children}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.panel, draft && styles.draft]}>
      {Children.map(children, (lot, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {lot}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = paletteStyles(palette => ({
  panel: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
  },
  draft: {borderStyle: 'dashed', borderColor: palette.secondary},
}));
