import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {useTranslation} from 'react-i18next';
import {useLocationPermissionRequest} from '../../services/hooks/location';
import {Button} from '../common/Button';
import {Icon} from '../common/Icon';
import type {ScreenProps} from '../routes';
import {BrandScreen} from './BrandScreen';

export function LocationPermissionScreen({
  navigation,
}: ScreenProps<'LocationPermission'>) {
  const {t} = useTranslation();
  const requestPermission = useLocationPermissionRequest();
  const openPicker = () => navigation.navigate('FirstHomeSpot');
  return (
    <BrandScreen
      illustration={<Icon icon={LocateFixed} color="onBrand" size={88} />}
      title={t('location.title')}
      text={t('location.text')}
      actions={
        <>
          <Button
            label={t('location.allow')}
            variant="primaryOnBrand"
            size="large"
            onPress={() => requestPermission().then(openPicker, openPicker)}
          />
          <Button
            label={t('location.skip')}
            variant="secondaryOnBrand"
            onPress={openPicker}
          />
        </>
      }
    />
  );
}
