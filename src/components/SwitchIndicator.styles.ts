import { createStyles } from '../theme';

const THUMB_SIZE = 22;
const THUMB_INSET = 4;
export const THUMB_TRAVEL = 20;

export const useStyles = createStyles(({ borderWidth, colors, radius }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * THUMB_INSET,
    padding: THUMB_INSET - borderWidth.thin,
    borderWidth: borderWidth.thin,
    borderColor: colors.outline,
    borderRadius: radius.pill,
    backgroundColor: colors.background,
  },
  activeTrack: { borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  activeThumb: { backgroundColor: colors.onAccent },
}));
