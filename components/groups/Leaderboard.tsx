import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  LEADERBOARD_METRICS,
  rankMembers,
  type Group,
  type LeaderboardMetric,
} from '../../models';
import {useAccount} from '../../services/contexts/account-context';
import {useLeaderboard} from '../../services/hooks/groups';
import {layout} from '../../stylesheets';
import {QueryView} from '../common/QueryView';
import {useRefreshControl} from '../common/refresh-control';
import {SegmentedControl} from '../common/SegmentedControl';
import {Caption} from '../common/Text';
import {GroupActions} from './GroupActions';
import {GroupHero} from './GroupHero';
import {LeaderboardRow} from './LeaderboardRow';

export function Leaderboard({group}: {group: Group}) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const query = useLeaderboard(group.id);
  const refreshControl = useRefreshControl(useAccount().refreshData);
  const [metric, setMetric] = useState<LeaderboardMetric>('dips');
  return (
    <FlatList
      data={rankMembers(query.data?.members ?? [], metric)}
      keyExtractor={({member}) => member.userId}
      renderItem={({item}) => <LeaderboardRow {...item} metric={metric} />}
      refreshControl={refreshControl}
      windowSize={5}
      contentContainerStyle={{paddingBottom: insets.bottom}}
      ListHeaderComponent={
        <>
          <GroupHero group={group} />
          <View style={[layout.section, layout.stack]}>
            <SegmentedControl
              role="tab"
              label={t('groups.leaderboard')}
              options={LEADERBOARD_METRICS.map(value => ({
                value,
                label: t(`groups.metrics.${value}`),
              }))}
              selectedValues={[metric]}
              onPress={setMetric}
            />
            <QueryView query={query}>
              {() => <Caption>{t(`groups.metricTexts.${metric}`)}</Caption>}
            </QueryView>
          </View>
        </>
      }
      ListFooterComponent={<GroupActions group={group} />}
    />
  );
}
