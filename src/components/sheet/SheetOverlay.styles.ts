import { createStyles } from '../../theme';

export const useStyles = createStyles(({ colors }) => ({
  root: { flex: 1, overflow: 'hidden' },
  inert: { pointerEvents: 'box-only' },
  scrim: { backgroundColor: colors.scrim },
}));
