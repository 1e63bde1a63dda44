import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createThemedStyles, layout, radii, spacing} from '../../stylesheets';
import {FeatureRow} from '../common/FeatureRow';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';
import {useStackNavigation} from '../routes';

export function WeekTeaser() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const styles = useStyles();
  return (
    <Touchable
      onPress={() => navigation.navigate('Paywall')}
      style={[layout.row, styles.teaser]}>
      <View style={layout.fill}>
        <FeatureRow
          icon={Lock}
          title={t('spot.next7Days')}
          text={t('spot.weekLocked')}
        />
      </View>
      <Icon icon={ChevronRight} color="outline" size={20} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  teaser: {
    padding: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.divider,
  },
}));
