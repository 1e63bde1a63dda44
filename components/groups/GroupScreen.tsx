import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {useGroups} from '../../services/hooks/groups';
import {Button} from '../common/Button';
import {EmptyState} from '../common/EmptyState';
import {Screen} from '../common/Screen';
import type {ScreenProps} from '../routes';
import {Leaderboard} from './Leaderboard';

export function GroupScreen({route, navigation}: ScreenProps<'Group'>) {
  const {t} = useTranslation();
  const group = useGroups().data?.find(({id}) => id === route.params.groupId);
  return group ? (
    <Leaderboard group={group} />
  ) : (
    <Screen>
      <EmptyState
        icon={Users}
        title={t('groups.goneTitle')}
        text={t('groups.goneText')}>
        <Button
          variant="secondary"
          label={t('common.close')}
          onPress={navigation.goBack}
        />
      </EmptyState>
    </Screen>
  );
}
