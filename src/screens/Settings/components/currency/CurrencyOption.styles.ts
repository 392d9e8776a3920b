import { createStyles } from '../../../../theme';

const CODE_COLUMN_WIDTH = 52;

export const useStyles = createStyles(({ colors, radius, size, spacing }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.control,
    marginHorizontal: spacing.sm,
    paddingHorizontal: spacing.smd,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  selectedOption: { backgroundColor: colors.accentTint },
  text: { flex: 1 },
  inlineText: { flexDirection: 'row', alignItems: 'center' },
  code: { minWidth: CODE_COLUMN_WIDTH },
  name: { flexShrink: 1 },
}));
