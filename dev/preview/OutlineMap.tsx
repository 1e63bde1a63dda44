import {geoMercator, geoPath, type GeoPermissibleObjects} from 'd3-geo';
import {useEffect, useRef, useState, type PointerEvent} from 'react';
import {feature as createFeature} from 'topojson-client';
import {MAP_TILE_SIZE, type MapViewProps} from '../../services/interfaces';
import {useColors} from '../../stylesheets';

const ATLAS_URL = new URL('world-atlas/countries-10m.json', import.meta.url);
const COUNTRY_NAME_PATTERN =
  /Norway|Sweden|Denmark|Finland|Åland|Estonia|Latvia|Lithuania|Poland|Germany|Netherlands/;
const WHEEL_PIXELS_PER_ZOOM = 300;

async function loadCountries(): Promise<GeoPermissibleObjects> {
  const topology = await (await fetch(ATLAS_URL)).json();
  const geometries = topology.objects.countries.geometries.filter(
    ({properties}: {properties: {name: string}}) =>
      COUNTRY_NAME_PATTERN.test(properties.name),
  );
  return createFeature(topology, {type: 'GeometryCollection', geometries});
}

/** Draws Natural Earth's country outlines in place of map tiles. */
export function OutlineMap({
  width,
  height,
  camera,
  markers,
  onCameraChange,
}: MapViewProps) {
  const colors = useColors();
  const [countries, setCountries] = useState<GeoPermissibleObjects>();
  const pointerRef = useRef({x: 0, y: 0});
  const projection = geoMercator()
    .center([camera.lon, camera.lat])
    .scale((MAP_TILE_SIZE * 2 ** camera.zoom) / (2 * Math.PI))
    .translate([width / 2, height / 2])
    .clipExtent([
      [-2, -2],
      [width + 2, height + 2],
    ]);

  useEffect(() => {
    // Without the atlas the markers still work, as they do on a map whose tiles fail.
    loadCountries().then(setCountries, () => {});
  }, []);

  function trackPointer({clientX: x, clientY: y, buttons, type}: PointerEvent) {
    const center = projection.invert?.([
      width / 2 + pointerRef.current.x - x,
      height / 2 + pointerRef.current.y - y,
    ]);
    pointerRef.current = {x, y};
    if (center && buttons === 1 && type === 'pointermove') {
      onCameraChange({...camera, lon: center[0], lat: center[1]});
    }
  }

  return (
    <div
      className="map"
      onWheel={event =>
        onCameraChange({
          ...camera,
          zoom: camera.zoom - event.deltaY / WHEEL_PIXELS_PER_ZOOM,
        })
      }>
      <svg
        aria-hidden
        width={width}
        height={height}
        onPointerDown={trackPointer}
        onPointerMove={trackPointer}>
        {countries && (
          <path
            d={geoPath(projection)(countries) ?? ''}
            fill={colors.surface}
            stroke={colors.outline}
            strokeWidth={0.5}
          />
        )}
      </svg>
      <small style={{color: colors.text}}>Outlines: Natural Earth</small>
      {markers.map(({key, lon, lat, label, view, onPress}) => {
        const [left, top] = projection([lon, lat]) ?? [];
        return (
          <button
            key={key}
            aria-label={label}
            onClick={onPress}
            style={{left, top}}>
            {view}
          </button>
        );
      })}
    </div>
  );
}
