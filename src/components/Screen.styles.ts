import { createStyles } from '../theme';

export const useStyles = createStyles(({ colors, size, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: { alignSelf: 'center', width: '100%' },
  wideColumn: { paddingHorizontal: spacing.md },
  form: { maxWidth: size.formWidth },
  page: { maxWidth: size.pageWidth },
  tabHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    minHeight: size.control,
    marginTop: spacing.smd,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  overlay: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    pointerEvents: 'box-none',
  },
  floatingAction: {
    alignSelf: 'flex-end',
    marginHorizontal: spacing.md,
    marginBottom: spacing.md,
  },
  footer: { gap: spacing.sm, padding: spacing.md, paddingTop: spacing.sm },
}));
