import {useMutation} from '@tanstack/react-query';
import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import {useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {COUNTRIES, sortByDistance, type Country} from '../../models';
import {useServices} from '../../services/contexts/services-context';
import {useSpotCatalog} from '../../services/contexts/spot-catalog-context';
import {usePosition} from '../../services/hooks/location';
import {useRecentSpots} from '../../services/hooks/recent-spots';
import {layout, spacing} from '../../stylesheets';
import {IconButton} from '../common/Button';
import {Chip, ChipRow} from '../common/Chip';
import {KeyboardAvoidingArea} from '../common/KeyboardAvoidingArea';
import {ErrorNotice} from '../common/Notice';
import {Spinner} from '../common/Spinner';
import {LocationFailureNotice} from './LocationFailureNotice';
import {SearchField} from './SearchField';
import {SpotList} from './SpotList';
import {SpotMap} from './SpotMap';

export function SpotPicker({
  onSelect,
}: {
  onSelect(spotId: string): Promise<void>;
}) {
  const {t} = useTranslation();
  const {MapView} = useServices();
  const catalog = useSpotCatalog();
  const {
    position,
    failure,
    isPending: isLocating,
    requestPosition,
  } = usePosition();
  const {recentSpotIds, recordRecentSpot} = useRecentSpots();
  const [searchText, setSearchText] = useState('');
  const [country, setCountry] = useState<Country | null>(null);
  const [isNearMe, setIsNearMe] = useState(false);
  const [isMapShown, setIsMapShown] = useState(false);
  const selectionMutation = useMutation({
    mutationFn: (spotId: string) => onSelect(spotId),
    onSuccess: (_, spotId) => recordRecentSpot(spotId),
  });

  const query = useDeferredValue(searchText.trim());
  const spots = useMemo(() => {
    const matches = catalog
      .searchSpots(query)
      .filter(spot => !country || spot.country === country);
    return position && (isNearMe || query === '')
      ? sortByDistance(matches, position)
      : matches;
  }, [catalog, query, country, position, isNearMe]);

  function toggleNearMe() {
    setIsNearMe(!isNearMe);
    if (!isNearMe && !position) {
      requestPosition();
    }
  }

  function toggleMap() {
    Keyboard.dismiss();
    setIsMapShown(!isMapShown);
  }

  function changeSearchText(text: string) {
    setSearchText(text);
    setIsMapShown(isMapShown && text === '');
  }

  return (
    <KeyboardAvoidingArea>
      <View style={[layout.stretchedRow, layout.gutter, styles.searchRow]}>
        <SearchField text={searchText} onChangeText={changeSearchText} />
        {MapView && (
          <IconButton
            isFilled
            icon={isMapShown ? List : MapIcon}
            label={t(isMapShown ? 'picker.showList' : 'picker.showMap')}
            onPress={toggleMap}
          />
        )}
      </View>
      <ChipRow>
        <Chip
          role="checkbox"
          icon={LocateFixed}
          label={t('picker.nearMe')}
          isSelected={isNearMe}
          onPress={toggleNearMe}
        />
        {COUNTRIES.map(code => (
          <Chip
            key={code}
            role="checkbox"
            label={t(`countries.${code}`)}
            isSelected={code === country}
            onPress={() => setCountry(code === country ? null : code)}
          />
        ))}
      </ChipRow>
      <View style={[layout.gutter, layout.stack, styles.status]}>
        {(selectionMutation.isPending || (isNearMe && isLocating)) && (
          <Spinner />
        )}
        {isNearMe && failure && (
          <LocationFailureNotice failure={failure} onRetry={requestPosition} />
        )}
        <ErrorNotice error={selectionMutation.error} />
      </View>
      {MapView && isMapShown ? (
        <SpotMap
          MapView={MapView}
          spots={spots}
          position={position}
          isCenteredOnUser={isNearMe || (!query && !country)}
          onSelect={selectionMutation.mutate}
        />
      ) : (
        <SpotList
          spots={spots}
          recentSpotIds={query || isNearMe ? undefined : recentSpotIds}
          position={position}
          onSelect={selectionMutation.mutate}
        />
      )}
    </KeyboardAvoidingArea>
  );
}

const styles = StyleSheet.create({
  searchRow: {paddingTop: spacing.md, paddingBottom: spacing.xs},
  status: {paddingBottom: spacing.xs},
});
