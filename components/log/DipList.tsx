import {memo, useMemo, type RefObject} from 'react';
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

interface DipListProps {
  listRef: RefObject<FlatList | null>;
  /** Null lists all dips, under the current season's figures. */
  selectedSeason: Season | null;
  onSelectSeason(season: Season | null): void;
}

export const DipList = memo(
  ({listRef, selectedSeason, onSelectSeason}: DipListProps) => {
    const history = useDipHistory();
    const todayIndex = useTodayIndex();
    const refreshControl = useRefreshControl(useAccount().logSync.requestRun);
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

    return (
      <FlatList
        ref={listRef}
        data={items}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        refreshControl={refreshControl}
        initialNumToRender={8}
        windowSize={3}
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
            <LogNotices hasDips={hasDips} />
            {hasDips && (
              <>
                <SeasonSelector
                  history={history}
                  todayIndex={todayIndex}
                  selectedSeason={selectedSeason}
                  onSelect={onSelectSeason}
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
  },
);

const styles = StyleSheet.create({content: {flexGrow: 1}});
