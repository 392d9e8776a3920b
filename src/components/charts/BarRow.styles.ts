import { StyleSheet } from 'react-native';
import { tokens } from '../../theme';

const { radius, size, spacing, typography } = tokens;

export const BAR_HEIGHT = 8;
/** Fits `100%`, so that the details of all rows line up. */
const MIN_VALUE_WIDTH = 40;

export const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: size.touchTarget,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radius.field,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  label: { flex: 1, minWidth: 0 },
  values: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  alignedValue: { alignItems: 'flex-end', minWidth: MIN_VALUE_WIDTH },
  boldValue: { fontWeight: typography.subtitle.fontWeight },
});
