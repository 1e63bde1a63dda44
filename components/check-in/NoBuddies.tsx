import UserPlus from 'lucide-react-native/icons/user-plus';
import {useTranslation} from 'react-i18next';
import {Button} from '../common/Button';
import {EmptyState} from '../common/EmptyState';
import {useStackNavigation} from '../routes';

export function NoBuddies() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  return (
    <EmptyState
      icon={UserPlus}
      title={t('buddies.emptyTitle')}
      text={t('buddies.emptyText')}>
      <Button
        label={t('buddies.add')}
        onPress={() => navigation.navigate('AddBuddy')}
      />
    </EmptyState>
  );
}
