import {z} from 'zod';
import {parseDecimal} from '../../../models';
import {fetchBody, type Publisher} from '../publisher';

/** Every other type counts as a lake, which can never show a wrong sea temperature. */
const SEA_WATER_TYPE_ID = 1;

const coordinateSchema = z.coerce.string().transform(parseDecimal).optional();

const bodySchema = z.object({
  watersAndAdvisories: z.array(
    z.object({
      bathingWater: z.object({
        id: z.string(),
        name: z.string().nullish(),
        municipality: z.object({name: z.string().nullish()}).nullish(),
        samplingPointPosition: z
          .object({latitude: coordinateSchema, longitude: coordinateSchema})
          .nullish(),
        waterTypeId: z.coerce.number().nullish(),
      }),
    }),
  ),
});

export const havPublisher: Publisher = {
  name: 'Havs- och vattenmyndigheten',
  country: 'SE',
  bounds: {west: 10.5, south: 55.1, east: 24.3, north: 69.1},
  urlVariable: 'HAV_URL',
  defaultUrl:
    'https://gw.havochvatten.se/external-public/bathing-waters/v2/bathing-waters',
  async fetchSpots(url) {
    const {watersAndAdvisories} = await fetchBody(url, bodySchema);
    return watersAndAdvisories.map(({bathingWater}) => ({
      id: `hav-${bathingWater.id.toLowerCase()}`,
      name: bathingWater.name ?? '',
      municipality: bathingWater.municipality?.name ?? '',
      lat: bathingWater.samplingPointPosition?.latitude ?? NaN,
      lon: bathingWater.samplingPointPosition?.longitude ?? NaN,
      type: bathingWater.waterTypeId === SEA_WATER_TYPE_ID ? 'sea' : 'lake',
    }));
  },
};
