import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  computeDipTotals,
  computeStreakFigures,
  getSeasonEntries,
  type DipHistory,
  type Season,
} from '../../models';
import {useFormatter} from '../../services/hooks/formatter';
import {layout, spacing} from '../../stylesheets';
import {Hero} from '../common/Hero';
import {Text} from '../common/Text';
import {Touchable} from '../common/Touchable';
import {useDipSheet} from '../dip-sheet';
import {StreakStrip} from './StreakStrip';

interface FigureProps {
  testID: string;
  value: string;
  label: string;
  detail: string;
  onPress?(): void;
}

function Figure({testID, value, label, detail, onPress}: FigureProps) {
  const content = (
    <>
      <Text
        testID={testID}
        variant="display"
        color="onBrand"
        isCentered
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.value}>
        {value}
      </Text>
      <Text variant="captionStrong" color="onBrand" isCentered>
        {label}
      </Text>
      <Text
        variant="footnote"
        color="onBrandMuted"
        isCentered
        style={onPress && styles.link}>
        {detail}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={layout.fill}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={layout.fill}>
      {content}
    </View>
  );
}

interface LogFiguresProps {
  history: DipHistory;
  season: Season;
  todayIndex: number;
}

export function LogFigures({history, season, todayIndex}: LogFiguresProps) {
  const {t} = useTranslation();
  const {formatDate, formatSeason, formatTemperature} = useFormatter();
  const openDipSheet = useDipSheet();
  const {streakWeeks, longestStreakWeeks, recentWeeks} = computeStreakFigures(
    history,
    todayIndex,
  );
  const {dipCount, coldestDip} = computeDipTotals(
    getSeasonEntries(history, season),
  );
  return (
    <Hero>
      <View style={styles.figures}>
        <Figure
          testID="streak"
          value={String(streakWeeks)}
          label={t('log.streak', {count: streakWeeks})}
          detail={t('log.longestStreak', {weeks: longestStreakWeeks})}
        />
        <Figure
          testID="season-count"
          value={String(dipCount)}
          label={t('log.seasonDips', {count: dipCount})}
          detail={formatSeason(season)}
        />
        <Figure
          testID="coldest"
          value={formatTemperature(coldestDip?.waterTempC ?? null)}
          label={t('log.coldest')}
          detail={
            coldestDip
              ? formatDate(Date.parse(coldestDip.startedAt), 'date')
              : ''
          }
          onPress={
            coldestDip ? () => openDipSheet({savedDip: coldestDip}) : undefined
          }
        />
      </View>
      <StreakStrip recentWeeks={recentWeeks} />
    </Hero>
  );
}

const styles = StyleSheet.create({
  figures: {flexDirection: 'row', paddingBottom: spacing.md},
  value: {fontSize: 28},
  link: {textDecorationLine: 'underline'},
});
