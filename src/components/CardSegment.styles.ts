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
      position: 'absolute',
      top: 0,
      start: spacing.md,
      end: spacing.md,
      height: StyleSheet.hairlineWidth,
      pointerEvents: 'none',
      backgroundColor: colors.track,
    },
  }),
);
