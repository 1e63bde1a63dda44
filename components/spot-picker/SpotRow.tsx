import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {computeDistance, type Position, type Spot} from '../../models';
import {useFormatter} from '../../services/hooks/formatter';
import {createThemedStyles, radii, spacing} from '../../stylesheets';
import {ListRow} from '../common/ListRow';
import {Caption} from '../common/Text';

interface SpotRowProps {
  spot: Spot;
  position: Position | undefined;
  onSelect?(spotId: string): void;
}

export const SpotRow = memo(({spot, position, onSelect}: SpotRowProps) => {
  const {t} = useTranslation();
  const {formatDistance} = useFormatter();
  const styles = useStyles();
  return (
    <ListRow
      testID="spot-row"
      title={spot.name}
      subtitle={[spot.municipality, t(`countries.${spot.country}`)]
        .filter(Boolean)
        .join(' · ')}
      onPress={onSelect && (() => onSelect(spot.id))}
      trailing={
        <View style={styles.details}>
          {position && (
            <Caption color="text">
              {formatDistance(computeDistance(position, spot))}
            </Caption>
          )}
          {spot.type === 'lake' && (
            <Caption variant="footnote" style={styles.lakeMark}>
              {t('picker.noWaterModel')}
            </Caption>
          )}
        </View>
      }
    />
  );
});

const useStyles = createThemedStyles(colors => ({
  details: {alignItems: 'flex-end', maxWidth: '45%'},
  lakeMark: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
  },
}));
