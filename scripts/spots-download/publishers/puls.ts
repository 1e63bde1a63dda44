import {z} from 'zod';
import {fetchBody, type Publisher} from '../publisher';

const WFS_PARAMETERS = {
  service: 'WFS',
  version: '2.0.0',
  request: 'GetFeature',
  typeNames: 'puls:Badevand',
  outputFormat: 'application/json',
  // Without it the coordinates are projected.
  srsName: 'EPSG:4326',
  count: '2000',
};

const featureSchema = z.object({
  geometry: z.object({coordinates: z.array(z.number())}).nullish(),
  properties: z.object({
    Dkbw: z.number().nullish(),
    Name: z.string().nullish(),
    Responsible: z.string().nullish(),
    WaterType: z.string().nullish(),
    Closed: z.string().nullish(),
  }),
});

const pageSchema = z.object({
  features: z.array(featureSchema),
  // GeoServer reports "unknown" for a count that it has not computed.
  numberMatched: z.number().optional().catch(undefined),
  totalFeatures: z.number().optional().catch(undefined),
});

/** Converts `KØBENHAVNS KOMMUNE` to `København`. */
function normalizeMunicipality(responsible: string): string {
  return responsible
    .trim()
    .toLowerCase()
    .replace(/\s+(regions)?kommune$/, '')
    .replace(/^(københavn|bornholm|vesthimmerland|nordfyn)s$/, '$1')
    .replace(/(^|[ -])\p{L}/gu, initial => initial.toUpperCase());
}

async function fetchFeatures(url: string) {
  const features: z.infer<typeof featureSchema>[] = [];
  let totalCount: number | undefined;
  do {
    const pageUrl = new URL(url);
    pageUrl.search = new URLSearchParams({
      ...WFS_PARAMETERS,
      startIndex: String(features.length),
    }).toString();
    const page = await fetchBody(pageUrl, pageSchema);
    totalCount = page.numberMatched ?? page.totalFeatures;
    if (totalCount === undefined) {
      throw new Error('the body has neither numberMatched nor totalFeatures');
    }
    // A server that ignores startIndex repeats its first page.
    const isRepeated =
      JSON.stringify(page.features) ===
      JSON.stringify(features.slice(0, page.features.length));
    if (isRepeated && features.length < totalCount) {
      throw new Error(
        `partial response: ${features.length} of ${totalCount} features`,
      );
    }
    features.push(...page.features);
  } while (features.length < totalCount);
  return features;
}

export const pulsPublisher: Publisher = {
  name: 'Danmarks Miljøportal',
  country: 'DK',
  bounds: {west: 8, south: 54.5, east: 15.3, north: 57.8},
  urlVariable: 'PULS_URL',
  defaultUrl: 'https://pulsgeo.miljoeportal.dk/geoserver/wfs',
  async fetchSpots(url) {
    return (await fetchFeatures(url))
      .filter(
        ({properties}) =>
          !properties.Closed && typeof properties.Dkbw === 'number',
      )
      .map(({geometry, properties}) => ({
        id: `dkbw-${properties.Dkbw}`,
        name: properties.Name ?? '',
        municipality: normalizeMunicipality(properties.Responsible ?? ''),
        lat: geometry?.coordinates[1] ?? NaN,
        lon: geometry?.coordinates[0] ?? NaN,
        type: properties.WaterType === 'Marin' ? 'sea' : 'lake',
      }));
  },
};
