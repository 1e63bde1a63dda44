import type {UseQueryResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  isOutsideWaterModel,
  type Forecast,
  type WaterTemperature,
} from '../../models';
import {useFormatter} from '../../services/hooks/formatter';
import type {DisplayedSpot} from '../../services/hooks/spots';
import {layout, spacing, typography} from '../../stylesheets';
import {Hero} from '../common/Hero';
import {Spinner} from '../common/Spinner';
import {Text} from '../common/Text';

interface TemperatureHeroProps {
  spot: DisplayedSpot;
  query: UseQueryResult<Forecast>;
  temperature: WaterTemperature | null;
}

export function TemperatureHero({
  spot,
  query,
  temperature,
}: TemperatureHeroProps) {
  const {t} = useTranslation();
  const {formatSource, formatTemperatureNumber, unitSymbol} = useFormatter();
  const isLoading = !temperature && spot.type === 'sea' && query.isFetching;

  function getCaption(): string {
    if (temperature) {
      return t('spot.waterSource', {source: formatSource(temperature)});
    }
    if (
      spot.type === 'lake' ||
      (query.data && isOutsideWaterModel(query.data))
    ) {
      return t('spot.noModel');
    }
    return t(isLoading ? 'spot.loading' : 'spot.noEstimate');
  }

  return (
    <Hero>
      <View accessible testID="water-temperature" style={styles.content}>
        <View style={[layout.centered, styles.value]}>
          {isLoading ? (
            <Spinner color="onBrand" size="large" />
          ) : (
            <Text variant="hero" color="onBrand">
              {formatTemperatureNumber(temperature?.tempC ?? null)}
              {temperature && (
                <Text
                  variant="hero"
                  color="onBrand"
                  style={styles.unit}>{`\u00a0${unitSymbol}`}</Text>
              )}
            </Text>
          )}
        </View>
        <Text variant="label" color="onBrand" isCentered>
          {getCaption()}
        </Text>
      </View>
    </Hero>
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: spacing.md},
  value: {minHeight: typography.hero.lineHeight},
  unit: {fontSize: 40, letterSpacing: 0},
});
