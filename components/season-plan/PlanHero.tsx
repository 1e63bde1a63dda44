import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {SeasonPlan} from '../../models';
import {useFormatter} from '../../services/hooks/formatter';
import {usePlanProgress} from '../../services/hooks/season-plan';
import {layout, spacing} from '../../stylesheets';
import {Hero} from '../common/Hero';
import {Text} from '../common/Text';

export function PlanHero({plan}: {plan: SeasonPlan}) {
  const {t} = useTranslation();
  const {formatSeason} = useFormatter();
  const {season, progress} = usePlanProgress(plan);
  return (
    <Hero>
      <View
        accessible
        testID="remaining-dips"
        style={[layout.centered, styles.content]}>
        <Text variant="hero" color="onBrand">
          {progress.remainingCount}
        </Text>
        <Text variant="label" color="onBrand" isCentered>
          {`${t('plan.remaining', {count: progress.remainingCount})} · ${formatSeason(season)}`}
        </Text>
      </View>
    </Hero>
  );
}

const styles = StyleSheet.create({content: {paddingBottom: spacing.md}});
