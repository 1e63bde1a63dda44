import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import {useTranslation} from 'react-i18next';
import {EMERGENCY_NUMBER} from '../../models';
import {Button} from '../common/Button';
import {FeatureRow} from '../common/FeatureRow';
import {Logo} from '../common/Logo';
import type {ScreenProps} from '../routes';
import {BrandScreen} from './BrandScreen';

export function WelcomeScreen({navigation}: ScreenProps<'Welcome'>) {
  const {t} = useTranslation();
  return (
    <BrandScreen
      illustration={<Logo size={112} />}
      title={t('appName')}
      text={t('welcome.tagline')}
      actions={
        <Button
          label={t('welcome.start')}
          variant="primaryOnBrand"
          size="large"
          onPress={() => navigation.navigate('SignInEmail')}
        />
      }>
      <FeatureRow
        isOnBrand
        icon={Waves}
        title={t('welcome.estimatesTitle')}
        text={t('welcome.estimatesText')}
      />
      <FeatureRow
        isOnBrand
        icon={Thermometer}
        title={t('welcome.lakesTitle')}
        text={t('welcome.lakesText')}
      />
      <FeatureRow
        isOnBrand
        icon={LifeBuoy}
        title={t('emergency.title')}
        text={t('emergency.text', {number: EMERGENCY_NUMBER})}
      />
    </BrandScreen>
  );
}
