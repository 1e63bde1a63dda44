import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getIsoWeekNumber, type WeekCount} from '../../models';
import {useFormatter} from '../../services/hooks/formatter';
import {layout, lightColors, radii, spacing} from '../../stylesheets';
import {Icon} from '../common/Icon';
import {Text} from '../common/Text';

export function StreakStrip({recentWeeks}: {recentWeeks: WeekCount[]}) {
  const {t} = useTranslation();
  const {formatWeekCount} = useFormatter();
  const currentDipCount = recentWeeks.at(-1)?.dipCount ?? 0;
  return (
    <View style={styles.strip}>
      <View
        accessible
        role="img"
        aria-label={recentWeeks.map(formatWeekCount).join('. ')}
        style={styles.weeks}>
        {recentWeeks.map(({weekIndex, dipCount}) => (
          <View
            key={weekIndex}
            style={[
              layout.centered,
              styles.week,
              dipCount > 0 && styles.activeWeek,
            ]}>
            {dipCount > 0 && <Icon icon={Check} color="brand" size={12} />}
            <Text
              variant="footnote"
              color={dipCount > 0 ? 'brand' : 'onBrand'}
              maxFontSizeMultiplier={1.3}>
              {getIsoWeekNumber(weekIndex)}
            </Text>
          </View>
        ))}
      </View>
      <View style={layout.row}>
        <Text variant="footnote" color="onBrandMuted" style={layout.fill}>
          {t('log.recentWeeks')}
        </Text>
        <Text variant="footnote" color="onBrand" style={layout.shrink}>
          {currentDipCount > 0
            ? t('log.thisWeek', {count: currentDipCount})
            : t('log.thisWeekEmpty')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {gap: spacing.xs},
  weeks: {flexDirection: 'row', gap: spacing.xs},
  week: {
    flex: 1,
    flexDirection: 'row',
    gap: 1,
    height: 28,
    borderRadius: radii.sm,
    backgroundColor: lightColors.brandInset,
  },
  activeWeek: {backgroundColor: lightColors.onBrand},
});
