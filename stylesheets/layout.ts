import {StyleSheet} from 'react-native';
import {radii, spacing, targetSizes} from './metrics';
import {createThemedStyles} from './theme';
import {typography} from './typography';

export const layout = StyleSheet.create({
  fill: {flex: 1, minWidth: 0},
  shrink: {flexShrink: 1, minWidth: 0},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  stretchedRow: {flexDirection: 'row', gap: spacing.sm},
  stack: {gap: spacing.sm},
  section: {padding: spacing.lg, gap: spacing.lg},
  gutter: {paddingHorizontal: spacing.lg},
  centered: {alignItems: 'center', justifyContent: 'center'},
});

/** The frame of every input, including the date fields that the entry points supply. */
export const useInputStyles = createThemedStyles(colors => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: targetSizes.standard,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.md,
    backgroundColor: colors.background,
  },
  text: {fontSize: typography.heading.fontSize, color: colors.text},
}));
