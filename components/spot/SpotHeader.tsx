import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useIsPaid} from '../../services/hooks/profile';
import type {DisplayedSpot} from '../../services/hooks/spots';
import {layout, lightColors, spacing, targetSizes} from '../../stylesheets';
import {Icon} from '../common/Icon';
import {Text} from '../common/Text';
import {Touchable} from '../common/Touchable';
import {useStackNavigation} from '../routes';

export function SpotHeader({spot}: {spot: DisplayedSpot}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const isPaid = useIsPaid();
  return (
    <SafeAreaView edges={['top']} style={styles.header}>
      <Touchable
        aria-label={t('spot.change', {name: spot.name})}
        onPress={() => navigation.navigate(isPaid ? 'OwnSpots' : 'HomeSpot')}
        style={[layout.row, layout.centered, styles.button]}>
        <Text
          variant="title"
          color="onBrand"
          numberOfLines={1}
          style={layout.shrink}>
          {spot.name}
        </Text>
        <Icon icon={ChevronDown} color="onBrand" />
      </Touchable>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  header: {backgroundColor: lightColors.brand},
  button: {
    minHeight: targetSizes.primary + spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
