import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {IconButton} from './Button';

export function RemoveButton({name, onPress}: {name: string; onPress(): void}) {
  const {t} = useTranslation();
  return (
    <IconButton
      icon={Trash}
      color="textMuted"
      label={t('common.removeItem', {name})}
      onPress={onPress}
    />
  );
}
