import {RADIUS, SPACE} from '../../constants/layout';
import {paletteStyles} from '../../context/LookContext';

const WIDEST = '85%';

export const useBubbleStyles = paletteStyles(palette => ({
  bubble: {
    maxWidth: WIDEST,
    marginVertical: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.bubble,
  },
  user: {
    alignSelf: 'flex-end',
    borderTopRightRadius: RADIUS.tight,
    backgroundColor: palette.blueTint,
  },
  app: {
    alignSelf: 'flex-start',
    gap: SPACE.sm,
    paddingTop: SPACE.md,
    borderTopLeftRadius: RADIUS.tight,
    backgroundColor: palette.card,
  },
  wide: {width: WIDEST},
}));
