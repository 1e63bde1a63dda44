import SearchX from 'lucide-react-native/icons/search-x';
import {useEffect, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Position, Spot} from '../../models';
import {layout} from '../../stylesheets';
import {EmptyState} from '../common/EmptyState';
import {ListHeading} from '../common/ListHeading';
import {SpotRow} from './SpotRow';

type ListItem = Spot | 'recent' | 'all';

interface SpotListProps {
  spots: Spot[];
  /** Moves these spots into a section at the top. */
  recentSpotIds: string[] | undefined;
  position: Position | undefined;
  onSelect(spotId: string): void;
}

function buildListItems(
  spots: Spot[],
  recentSpotIds: string[] = [],
): ListItem[] {
  const recentSpots = recentSpotIds.flatMap(
    spotId => spots.find(spot => spot.id === spotId) ?? [],
  );
  return recentSpots.length === 0
    ? spots
    : [
        'recent',
        ...recentSpots,
        'all',
        ...spots.filter(spot => !recentSpots.includes(spot)),
      ];
}

export function SpotList({
  spots,
  recentSpotIds,
  position,
  onSelect,
}: SpotListProps) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<ListItem>>(null);
  const items = useMemo(
    () => buildListItems(spots, recentSpotIds),
    [spots, recentSpotIds],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [items]);

  return (
    <FlatList
      ref={listRef}
      data={items}
      keyExtractor={item => (typeof item === 'string' ? item : item.id)}
      renderItem={({item}) =>
        typeof item === 'string' ? (
          <ListHeading title={t(`picker.${item}`)} />
        ) : (
          <SpotRow spot={item} position={position} onSelect={onSelect} />
        )
      }
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title={t('picker.emptyTitle')}
          text={t('picker.emptyText')}
        />
      }
      initialNumToRender={12}
      windowSize={3}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.gutter, {paddingBottom: insets.bottom}]}
    />
  );
}
