import {useEffect, useRef, useState} from 'react';
import MapView, {Marker, PROVIDER_GOOGLE} from 'react-native-maps';
import type {MapCamera, MapMarker, MapViewProps} from '../interfaces';

const MARKER_ANCHOR = {x: 0.5, y: 0.5};
const MARKER_DRAW_TIME_MS = 500;

function convertCamera({lat, lon, zoom}: MapCamera) {
  return {center: {latitude: lat, longitude: lon}, zoom, heading: 0, pitch: 0};
}

/** Tracking redraws the marker's bitmap continuously, so it stops once the view has been drawn. */
function StaticMarker({
  marker: {lat, lon, label, view, onPress},
}: {
  marker: MapMarker;
}) {
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), MARKER_DRAW_TIME_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      coordinate={{latitude: lat, longitude: lon}}
      anchor={MARKER_ANCHOR}
      accessibilityLabel={label}
      tracksViewChanges={isTracking}
      onPress={onPress}>
      {view}
    </Marker>
  );
}

export function GoogleMapView({
  width,
  height,
  camera,
  markers,
  onCameraChange,
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const gestureCameraRef = useRef<MapCamera>(null);
  const {lat, lon, zoom} = camera;

  useEffect(() => {
    const gestureCamera = gestureCameraRef.current;
    // Animating to the camera that a gesture reported would interrupt the next gesture.
    if (
      gestureCamera?.lat !== lat ||
      gestureCamera.lon !== lon ||
      gestureCamera.zoom !== zoom
    ) {
      gestureCameraRef.current = null;
      mapRef.current?.animateCamera(convertCamera({lat, lon, zoom}), {
        duration: 250,
      });
    }
  }, [lat, lon, zoom]);

  async function reportCamera() {
    const nativeCamera = await mapRef.current?.getCamera();
    if (nativeCamera) {
      const {latitude, longitude} = nativeCamera.center;
      gestureCameraRef.current = {
        lat: latitude,
        lon: longitude,
        zoom: nativeCamera.zoom ?? zoom,
      };
      onCameraChange(gestureCameraRef.current);
    }
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      initialCamera={convertCamera(camera)}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onRegionChangeComplete={reportCamera}
      style={{width, height}}>
      {markers.map(marker => (
        <StaticMarker key={marker.key} marker={marker} />
      ))}
    </MapView>
  );
}
