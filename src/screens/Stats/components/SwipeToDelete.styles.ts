import { createStyles } from '../../../theme';

export const BUTTON_WIDTH = 88;
/** The label must fit `BUTTON_WIDTH`. */
export const MAX_LABEL_FONT_SCALE = 1.75;

export const useStyles = createStyles(({ colors }) => ({
  row: { backgroundColor: colors.card },
  deleteButton: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    end: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: BUTTON_WIDTH,
    backgroundColor: colors.error,
  },
}));
