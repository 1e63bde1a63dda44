import UserIcon from 'lucide-react-native/icons/user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatPhoneNumber, type Buddy} from '../../models';
import {useBuddies, useDeleteBuddy} from '../../services/hooks/buddies';
import {useConfirmation} from '../common/confirmation';
import {ListRow} from '../common/ListRow';
import {QueryView} from '../common/QueryView';
import {RemoveButton} from '../common/RemoveButton';
import {Screen} from '../common/Screen';
import type {ScreenProps} from '../routes';
import {NoBuddies} from './NoBuddies';

export function BuddiesScreen({navigation}: ScreenProps<'Buddies'>) {
  const {t} = useTranslation();
  const query = useBuddies();
  const deleteMutation = useDeleteBuddy();
  const {dialog, requestConfirmation} = useConfirmation();
  const confirmRemoval = ({id, name}: Buddy) =>
    requestConfirmation({
      title: t('buddies.removeTitle', {name}),
      text: t('buddies.removeText'),
      confirmLabel: t('common.remove'),
      onConfirm: () => deleteMutation.mutateAsync(id),
    });

  return (
    <Screen onRefresh={query.refetch}>
      <QueryView query={query}>
        {buddies =>
          buddies.length === 0 ? (
            <NoBuddies />
          ) : (
            <View>
              {buddies.map(buddy => (
                <ListRow
                  key={buddy.id}
                  icon={UserIcon}
                  title={buddy.name}
                  subtitle={formatPhoneNumber(buddy.phoneE164)}
                  control={
                    <RemoveButton
                      name={buddy.name}
                      onPress={() => confirmRemoval(buddy)}
                    />
                  }
                />
              ))}
              <ListRow
                icon={UserPlus}
                title={t('buddies.add')}
                onPress={() => navigation.navigate('AddBuddy')}
              />
            </View>
          )
        }
      </QueryView>
      {dialog}
    </Screen>
  );
}
