import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import {useTranslation} from 'react-i18next';
import {EMERGENCY_NUMBER} from '../../models';
import {Notice} from './Notice';

export function EmergencyNotice() {
  const {t} = useTranslation();
  return (
    <Notice
      icon={LifeBuoy}
      title={t('emergency.title')}
      text={t('emergency.text', {number: EMERGENCY_NUMBER})}
    />
  );
}
