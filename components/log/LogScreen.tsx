import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useEffect, useRef, useState} from 'react';
import type {FlatList} from 'react-native';
import type {Season} from '../../models';
import type {TabParams} from '../routes';
import {DipList} from './DipList';

export function LogScreen({route}: BottomTabScreenProps<TabParams, 'Log'>) {
  const newDipId = route.params?.newDipId;
  const listRef = useRef<FlatList>(null);
  const [selectedSeason, setSelectedSeason] = useState<Season | null>(null);

  useEffect(() => {
    setSelectedSeason(null);
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [newDipId]);

  return (
    <DipList
      listRef={listRef}
      selectedSeason={selectedSeason}
      onSelectSeason={setSelectedSeason}
    />
  );
}
