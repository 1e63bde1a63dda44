import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useEffect, useMemo, useRef, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {
  getSeason,
  getSeasonEntries,
  groupByWeek,
  type HistoryEntry,
  type Season,
  type WeekGroup,
} from '../../models';
import {useAccount} from '../../services/contexts/account-context';
import {useDipHistory, type LocalDip} from '../../services/hooks/dip-history';
import {useTodayIndex} from '../../services/hooks/time';
import {layout} from '../../stylesheets';
import {useRefreshControl} from '../common/refresh-control';
import type {TabParams} from '../routes';
import {DipRow} from './DipRow';
import {EmptyLog} from './EmptyLog';
import {LogFigures} from './LogFigures';
import {LogNotices} from './LogNotices';
import {LogTotals} from './LogTotals';
import {SeasonSelector} from './SeasonSelector';
import {WeekHeading} from './WeekHeading';
import {WeeklyStats} from './WeeklyStats';

type ListItem = WeekGroup<LocalDip> | HistoryEntry<LocalDip>;

function getItemKey(item: ListItem): string {
  return 'dip' in item ? item.dip.id : String(item.weekIndex);
}

function renderItem({item}: {item: ListItem}) {
  return 'dip' in item ? (
    <DipRow dip={item.dip} />
  ) : (
    <WeekHeading weekIndex={item.weekIndex} dipCount={item.entries.length} />
  );
}

function flattenWeeks(weeks: WeekGroup<LocalDip>[]): ListItem[] {
  const items: ListItem[] = [];
  weeks.forEach(week => items.push(week, ...week.entries));
  return items;
}

export function LogScreen({route}: BottomTabScreenProps<TabParams, 'Log'>) {
  const newDipId = route.params?.newDipId;
  const history = useDipHistory();
  const todayIndex = useTodayIndex();
  const refreshControl = useRefreshControl(useAccount().logSync.requestRun);
  const listRef = useRef<FlatList<ListItem>>(null);
  // A new dip ends the selection, so that the list includes it.
  const [selection, setSelection] = useState<{
    season: Season | null;
    newDipId?: string;
  }>({season: null});
  const selectedSeason =
    selection.newDipId === newDipId ? selection.season : null;
  const season = selectedSeason ?? getSeason(todayIndex);
  const entries = selectedSeason
    ? getSeasonEntries(history, selectedSeason)
    : history.entries;
  const items = useMemo(
    () =>
      flattenWeeks(
        entries === history.entries ? history.weeks : groupByWeek(entries),
      ),
    [history, entries],
  );
  const hasDips = history.entries.length > 0;

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [newDipId]);

  return (
    <FlatList
      ref={listRef}
      data={items}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      refreshControl={refreshControl}
      initialNumToRender={8}
      windowSize={5}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          {hasDips && (
            <LogFigures
              history={history}
              season={season}
              todayIndex={todayIndex}
            />
          )}
          <LogNotices />
          {hasDips && (
            <>
              <SeasonSelector
                history={history}
                todayIndex={todayIndex}
                selectedSeason={selectedSeason}
                onSelect={value => setSelection({season: value, newDipId})}
              />
              {selectedSeason && <LogTotals entries={entries} />}
              <View style={layout.gutter}>
                <WeeklyStats history={history} season={season} />
              </View>
            </>
          )}
        </>
      }
      ListEmptyComponent={hasDips ? null : <EmptyLog />}
      ListFooterComponent={
        hasDips && !selectedSeason ? <LogTotals entries={entries} /> : null
      }
    />
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1}});
