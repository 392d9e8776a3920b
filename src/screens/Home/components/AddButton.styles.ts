import { createStyles } from '../../../theme';

export const ADD_BUTTON_SIZE = 56;

export const useStyles = createStyles(({ colors, radius, shadow }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    boxShadow: shadow.raised,
  },
}));
