import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useGroups} from '../../services/hooks/groups';
import {layout} from '../../stylesheets';
import {Button} from '../common/Button';
import {EmptyState} from '../common/EmptyState';
import {ListRow} from '../common/ListRow';
import {QueryView} from '../common/QueryView';
import {Screen} from '../common/Screen';
import {useStackNavigation} from '../routes';

export function GroupsScreen() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const query = useGroups();
  return (
    <Screen
      onRefresh={query.refetch}
      footer={
        <View style={layout.stretchedRow}>
          <Button
            variant="secondary"
            label={t('groups.join')}
            onPress={() => navigation.navigate('JoinGroup')}
            style={layout.fill}
          />
          <Button
            label={t('groups.create')}
            onPress={() => navigation.navigate('GroupForm')}
            style={layout.fill}
          />
        </View>
      }>
      <QueryView query={query}>
        {groups =>
          groups.length === 0 ? (
            <EmptyState
              icon={Users}
              title={t('groups.emptyTitle')}
              text={t('groups.emptyText')}
            />
          ) : (
            <View>
              {groups.map(({id, name, memberCount}) => (
                <ListRow
                  key={id}
                  icon={Users}
                  title={name}
                  subtitle={t('groups.memberCount', {count: memberCount})}
                  onPress={() => navigation.navigate('Group', {groupId: id})}
                />
              ))}
            </View>
          )
        }
      </QueryView>
    </Screen>
  );
}
