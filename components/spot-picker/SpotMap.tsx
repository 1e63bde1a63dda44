import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useMemo, useState, type ComponentType} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {clampNumber, type Position, type Spot} from '../../models';
import type {
  MapCamera,
  MapMarker,
  MapViewProps,
} from '../../services/interfaces';
import {
  createClusterLookup,
  type SpotCluster,
} from '../../services/map/clusters';
import {fitCamera, MAP_ZOOM_RANGE} from '../../services/map/viewport';
import {createThemedStyles, layout, radii, spacing} from '../../stylesheets';
import {Button, IconButton} from '../common/Button';
import {MarkerView} from './MarkerView';
import {SpotRow} from './SpotRow';

/** The first view around the user includes this many of the nearest spots. */
const NEARBY_SPOT_COUNT = 5;

interface SpotMapProps {
  MapView: ComponentType<MapViewProps>;
  /** Ordered by distance when `isCenteredOnUser` and `position` are set. */
  spots: Spot[];
  position: Position | undefined;
  isCenteredOnUser: boolean;
  onSelect(spotId: string): void;
}

export function SpotMap({
  MapView,
  spots,
  position,
  isCenteredOnUser,
  onSelect,
}: SpotMapProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [size, setSize] = useState({width: 0, height: 0});
  // The user's camera and selection apply to one list of spots, so a new filter resets both.
  const [interaction, setInteraction] = useState<{
    spots: Spot[];
    camera?: MapCamera;
    selectedSpot?: Spot;
  }>({spots});
  const currentInteraction =
    interaction.spots === spots ? interaction : {spots};
  const {selectedSpot} = currentInteraction;
  const fittedCamera = useMemo(
    () =>
      fitCamera(
        position && isCenteredOnUser
          ? [position, ...spots.slice(0, NEARBY_SPOT_COUNT)]
          : spots,
        size,
      ),
    [spots, position, isCenteredOnUser, size],
  );
  const camera = currentInteraction.camera ?? fittedCamera;
  const listClusters = useMemo(() => createClusterLookup(spots), [spots]);

  function moveCamera({lat, lon, zoom}: MapCamera) {
    setInteraction({
      ...currentInteraction,
      camera: {lat, lon, zoom: clampNumber(zoom, MAP_ZOOM_RANGE)},
    });
  }

  function createMarker(cluster: SpotCluster): MapMarker {
    const {lat, lon, spot} = cluster;
    if (spot) {
      const isSelected = spot === selectedSpot;
      return {
        lat,
        lon,
        key: `${spot.id}-${isSelected}`,
        label: spot.name,
        view: <MarkerView isSelected={isSelected} />,
        onPress: () =>
          setInteraction({...currentInteraction, selectedSpot: spot}),
      };
    }
    return {
      lat,
      lon,
      key: `${cluster.id}-${cluster.spotCount}`,
      label: t('picker.cluster', {count: cluster.spotCount}),
      view: <MarkerView spotCount={cluster.spotCount} />,
      onPress: () => moveCamera({lat, lon, zoom: cluster.expansionZoom}),
    };
  }

  return (
    <View
      style={styles.map}
      onLayout={({nativeEvent}) => setSize(nativeEvent.layout)}>
      {size.height > 0 && (
        <MapView
          width={size.width}
          height={size.height}
          camera={camera}
          markers={listClusters(camera, size).map(createMarker)}
          onCameraChange={moveCamera}
        />
      )}
      <View style={styles.zoomButtons}>
        <IconButton
          icon={Plus}
          label={t('picker.zoomIn')}
          onPress={() => moveCamera({...camera, zoom: camera.zoom + 1})}
        />
        <IconButton
          icon={Minus}
          label={t('picker.zoomOut')}
          onPress={() => moveCamera({...camera, zoom: camera.zoom - 1})}
        />
      </View>
      {selectedSpot && (
        <SafeAreaView
          edges={['bottom']}
          style={[layout.stack, styles.selection]}>
          <SpotRow spot={selectedSpot} position={position} />
          <Button
            label={t('picker.choose')}
            onPress={() => onSelect(selectedSpot.id)}
          />
        </SafeAreaView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  map: {flex: 1, overflow: 'hidden', backgroundColor: colors.accentSurface},
  zoomButtons: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.raised,
  },
  selection: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    padding: spacing.lg,
    paddingTop: spacing.sm,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.raised,
    boxShadow: `0 0 12px ${colors.scrim}`,
  },
}));
