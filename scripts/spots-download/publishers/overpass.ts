import {z} from 'zod';
import {DAY_MS} from '../../../models';
import {fetchBody, type Publisher} from '../publisher';

const MAX_DATA_AGE_DAYS = 30;
const SPOT_ELEMENT_TYPES = ['node', 'way', 'relation'];
const EXCLUDED_ACCESS_VALUES = ['no', 'private', 'military'];

/**
 * Prints the spots, a `coastal` element for each within 100 m of the coastline, a `municipality`
 * element for each, and the count. One `around` over the whole set is far slower than the loop.
 */
const QUERY = `[out:json][timeout:600];
area["ISO3166-1"="NO"][admin_level=2]->.country;
(nwr[leisure=bathing_place][name](area.country); nwr[leisure=swimming_area][name](area.country); nwr[natural=beach][name](area.country);)->.spots;
.spots out tags center;
foreach.spots->.spot(way[natural=coastline](around.spot:100); if(count(ways)>0){.spot convert coastal ::id=id(),osm_type=type(); out;});
rel[admin_level=7][place=municipality](area.country); map_to_area;
foreach->.municipality(nwr.spots(area.municipality); convert municipality ::id=id(),osm_type=type(),name=municipality.u(t["name"]); out;);
.spots out count;`;

const positionSchema = z.object({
  lat: z.number().optional(),
  lon: z.number().optional(),
});

const bodySchema = z.object({
  osm3s: z.object({timestamp_osm_base: z.string()}),
  remark: z.string().optional(),
  elements: z.array(
    positionSchema.extend({
      type: z.string(),
      id: z.number().optional(),
      center: positionSchema.optional(),
      tags: z.record(z.string(), z.string()).default({}),
    }),
  ),
});

function assertComplete(
  {osm3s, remark, elements}: z.infer<typeof bodySchema>,
  spotCount: number,
): void {
  // A timeout arrives as HTTP 200 with a remark and some of the elements.
  if (remark) {
    throw new Error(`partial response: ${remark}`);
  }
  const total = elements.find(element => element.type === 'count')?.tags.total;
  if (Number(total) !== spotCount) {
    throw new Error(
      `partial response: ${spotCount} spots, and the final count is ${total ?? 'missing'}`,
    );
  }
  if (
    !(
      Date.now() - Date.parse(osm3s.timestamp_osm_base) <=
      MAX_DATA_AGE_DAYS * DAY_MS
    )
  ) {
    throw new Error(
      `timestamp_osm_base ${osm3s.timestamp_osm_base} is over ${MAX_DATA_AGE_DAYS} days old`,
    );
  }
}

export const overpassPublisher: Publisher = {
  name: 'OpenStreetMap',
  country: 'NO',
  bounds: {west: 4, south: 57.8, east: 34, north: 81},
  urlVariable: 'OVERPASS_URL',
  defaultUrl: 'https://overpass-api.de/api/interpreter',
  async fetchSpots(url) {
    const body = await fetchBody(url, bodySchema, {
      method: 'POST',
      body: new URLSearchParams({data: QUERY}),
    });
    const spotElements = body.elements.filter(element =>
      SPOT_ELEMENT_TYPES.includes(element.type),
    );
    assertComplete(body, spotElements.length);

    const indexTagsBySpotId = (elementType: string) =>
      new Map(
        body.elements
          .filter(({type}) => type === elementType)
          .map(({id, tags}) => [`osm-${tags.osm_type}-${id}`, tags]),
      );
    const coastalTags = indexTagsBySpotId('coastal');
    const municipalityTags = indexTagsBySpotId('municipality');
    return spotElements
      .filter(({tags}) => !EXCLUDED_ACCESS_VALUES.includes(tags.access ?? ''))
      .map(element => {
        const id = `osm-${element.type}-${element.id}`;
        const {lat = NaN, lon = NaN} = element.center ?? element;
        const municipality = municipalityTags.get(id)?.name ?? '';
        return {
          id,
          name: element.tags.name ?? '',
          municipality,
          lat,
          lon,
          type: coastalTags.has(id) ? 'sea' : 'lake',
        };
      });
  },
};
