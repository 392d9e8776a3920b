import { StyleSheet } from 'react-native';
import { createStyles } from '../theme';

export const useStyles = createStyles(
  ({ colors, radius, shadow, spacing }) => ({
    segment: { overflow: 'hidden', backgroundColor: colors.card },
    first: {
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    last: {
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
      boxShadow: shadow.card,
    },
    divider: {
      height: StyleSheet.hairlineWidth,
      marginHorizontal: spacing.md,
      backgroundColor: colors.track,
    },
  }),
);
