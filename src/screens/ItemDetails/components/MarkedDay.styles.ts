import { createStyles } from '../../../theme';

export const useStyles = createStyles(
  ({ borderWidth, colors, radius, spacing }) => ({
    day: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      margin: spacing.xxs,
      borderRadius: radius.field,
    },
    today: { borderWidth: borderWidth.thick, borderColor: colors.accent },
    icons: { flexDirection: 'row' },
  }),
);
