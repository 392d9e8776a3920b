import { createStyles } from '../../theme';

const HANDLE_WIDTH = 36;
const MAX_FULL_HEIGHT = 720;

export const useStyles = createStyles(({ colors, radius, size, spacing }) => ({
  layer: { flex: 1, pointerEvents: 'box-none' },
  alignBottom: { justifyContent: 'flex-end', marginTop: spacing.md },
  alignCenter: { justifyContent: 'center', margin: spacing.md },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  dialog: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.dialogWidth,
    borderRadius: radius.sheet,
  },
  fullHeight: { height: MAX_FULL_HEIGHT },
  handle: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    width: HANDLE_WIDTH,
    height: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
}));
