import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChartLine from 'lucide-react-native/icons/chart-line';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useIsPaid} from '../../services/hooks/profile';
import {layout} from '../../stylesheets';
import {FeatureRow} from '../common/FeatureRow';
import {Hero} from '../common/Hero';
import {Logo} from '../common/Logo';
import {Screen} from '../common/Screen';
import {Caption, Heading} from '../common/Text';
import {showToast} from '../common/Toast';
import type {ScreenProps} from '../routes';
import {EntitlementNotice} from './EntitlementNotice';
import {PurchaseOptions} from './PurchaseOptions';

const FEATURES = [
  ['checkIn', ShieldCheck],
  ['week', ChartLine],
  ['spots', MapPin],
  ['stats', ChartColumn],
  ['widgets', LayoutGrid],
] as const;

export function PaywallScreen({
  route: {params},
  navigation,
}: ScreenProps<'Paywall'>) {
  const {t} = useTranslation();
  const isPaid = useIsPaid();

  function handleEntitled() {
    showToast({text: t('paywall.unlocked')});
    if (!navigation.isFocused()) {
      return;
    }
    if (params) {
      navigation.replace(params.nextRoute);
    } else {
      navigation.goBack();
    }
  }

  return (
    <Screen
      hero={
        <Hero>
          <View style={layout.row}>
            <Heading variant="title" color="onBrand" style={layout.fill}>
              {t('paywall.headline')}
            </Heading>
            <Logo size={64} />
          </View>
        </Hero>
      }
      footer={!isPaid && <PurchaseOptions onEntitled={handleEntitled} />}>
      {isPaid && <EntitlementNotice />}
      {FEATURES.map(([name, icon]) => (
        <FeatureRow
          key={name}
          icon={icon}
          title={t(`paywall.features.${name}`)}
          text={t(`paywall.featureTexts.${name}`)}
        />
      ))}
      <Caption>{t('paywall.freeText')}</Caption>
    </Screen>
  );
}
