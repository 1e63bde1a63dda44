import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../common/Button';
import {useDipSheet} from '../dip-sheet';

export function LogDipHeaderButton() {
  const {t} = useTranslation();
  const openDipSheet = useDipSheet();
  return (
    <IconButton
      icon={Plus}
      color="onBrand"
      label={t('log.addDip')}
      onPress={() => openDipSheet({})}
    />
  );
}
