import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {startHttpServer} from '../../dev/backend/loopback';
import {downloadSpots} from '../../scripts/spots-download/download';
import {mergeSpots} from '../../scripts/spots-download/merge';
import {overpassPublisher} from '../../scripts/spots-download/publishers/overpass';
import {registerCleanup, spawnTestProcess} from '../support/backend';
import {
  hasPublicData,
  readFullSpotList,
  readPublicData,
} from '../support/public-data';
import {createArray} from '../support/records';

const createHavItem = (id, name, latitude, longitude, waterTypeId) => ({
  bathingWater: {
    id,
    name,
    municipality: {name: 'Malmö'},
    samplingPointPosition: {latitude, longitude},
    waterTypeId,
  },
});
const createPulsFeature = (Dkbw, Name, WaterType, Closed = null) => ({
  geometry: {coordinates: [12.57, 55.66]},
  properties: {
    Dkbw,
    Name,
    WaterType,
    Closed,
    Responsible: 'KØBENHAVNS KOMMUNE',
  },
});
const PULS_FEATURES = [
  createPulsFeature(7, 'Lukket', 'Marin', '2020-01-01T00:00:00Z'),
  createPulsFeature(7, 'Havnebad', 'Marin'),
  createPulsFeature(8, 'Søbad', 'Ukendt'),
];
const OVERPASS_BODY = {
  osm3s: {timestamp_osm_base: new Date().toISOString()},
  elements: [
    {type: 'node', id: 1, lat: 60, lon: 10.7, tags: {name: 'Tjernet'}},
    {
      type: 'way',
      id: 1,
      center: {lat: 59.9, lon: 10.7},
      tags: {name: 'Sjøbadet'},
    },
    {
      type: 'way',
      id: 2,
      center: {lat: 59.902, lon: 10.7},
      tags: {name: 'SJØBADET'},
    },
    {
      type: 'way',
      id: 3,
      center: {lat: 59.91, lon: 10.7},
      tags: {name: 'Sjøbadet'},
    },
    {
      type: 'way',
      id: 4,
      center: {lat: 59.8, lon: 10.7},
      tags: {name: 'Privat', access: 'private'},
    },
    {type: 'coastal', id: 1, tags: {osm_type: 'way'}},
    {type: 'municipality', id: 1, tags: {osm_type: 'way', name: 'Oslo'}},
    {type: 'count', id: 0, tags: {total: '5'}},
  ],
};
const LISTED_SPOT = {
  id: 'oslo-1',
  name: 'Brygga',
  country: 'NO',
  municipality: 'Oslo',
  lat: 59.85,
  lon: 10.7,
  type: 'sea',
};

let respondersByPath;
let environment;
let spotsFile;

beforeEach(async () => {
  respondersByPath = {
    '/hav': () => ({
      watersAndAdvisories: [
        createHavItem('SE01', ' Kallbadhuset ', '55.6051234', '12.96', 1),
        createHavItem('SE02', 'Sjön', '55,7', '13,1', 3),
        createHavItem('SE03', 'Nollpunkt', '0', '0', 1),
        createHavItem('SE04', 'Omkastad', '12.96', '55.6', 1),
        {bathingWater: {id: 'SE05', name: 'Utan position'}},
      ],
    }),
    '/puls': query => ({
      numberMatched: 3,
      features: PULS_FEATURES.slice(query.get('startIndex')).slice(0, 2),
    }),
    '/overpass': () => OVERPASS_BODY,
  };
  const server = await startHttpServer((request, response) => {
    const url = new URL(request.url, server.url);
    const result = respondersByPath[url.pathname](url.searchParams);
    response
      .writeHead(typeof result === 'number' ? result : 200)
      .end(typeof result === 'string' ? result : JSON.stringify(result));
  });
  environment = {
    HAV_URL: `${server.url}/hav`,
    PULS_URL: `${server.url}/puls`,
    OVERPASS_URL: `${server.url}/overpass`,
  };
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'isvak-spots-'));
  spotsFile = path.join(outputDirectory, 'spots.json');
  writeFileSync(spotsFile, JSON.stringify([LISTED_SPOT]));
  registerCleanup(server.stopServer);
  registerCleanup(() => rmSync(outputDirectory, {recursive: true}));
});

const runDownload = () => downloadSpots(spotsFile, environment, () => {});
const readSpotsFile = () => JSON.parse(readFileSync(spotsFile, 'utf8'));

test('the three publishers merge into one validated list, and a second run changes nothing', async () => {
  expect(await runDownload()).toEqual([]);
  const spots = readSpotsFile();
  expect(spots.map(Object.values)).toEqual([
    ['dkbw-7', 'Havnebad', 'DK', 'København', 55.66, 12.57, 'sea'],
    ['dkbw-8', 'Søbad', 'DK', 'København', 55.66, 12.57, 'lake'],
    ['hav-se01', 'Kallbadhuset', 'SE', 'Malmö', 55.60512, 12.96, 'sea'],
    ['hav-se02', 'Sjön', 'SE', 'Malmö', 55.7, 13.1, 'lake'],
    Object.values(LISTED_SPOT),
    ['osm-node-1', 'Tjernet', 'NO', '', 60, 10.7, 'lake'],
    ['osm-way-1', 'Sjøbadet', 'NO', 'Oslo', 59.9, 10.7, 'sea'],
    ['osm-way-3', 'Sjøbadet', 'NO', '', 59.91, 10.7, 'lake'],
  ]);
  await runDownload();
  expect(readSpotsFile()).toEqual(spots);
});

test('an existing id keeps its type and wins over a new duplicate', () => {
  const renamedSpot = {...LISTED_SPOT, name: 'Nybrygga'};
  expect(
    mergeSpots(
      [LISTED_SPOT],
      [
        {...renamedSpot, id: 'a'},
        {...renamedSpot, type: 'lake', municipality: ''},
      ],
    ),
  ).toEqual([renamedSpot]);
});

test.each([
  ['/hav', () => 429, 'SE', 'HTTP 429'],
  ['/hav', () => '<html>', 'SE', 'JSON'],
  ['/hav', () => ({items: []}), 'SE', 'watersAndAdvisories'],
  ['/hav', () => ({watersAndAdvisories: []}), 'SE', '0 valid spots'],
  [
    '/puls',
    query => ({
      numberMatched: 9,
      features: PULS_FEATURES.slice(query.get('startIndex')),
    }),
    'DK',
    '3 of 9',
  ],
  [
    '/puls',
    () => ({numberMatched: 9, features: PULS_FEATURES}),
    'DK',
    '3 of 9',
  ],
  [
    '/overpass',
    () => ({...OVERPASS_BODY, remark: 'runtime error'}),
    'NO',
    'runtime error',
  ],
  [
    '/overpass',
    () => ({...OVERPASS_BODY, elements: OVERPASS_BODY.elements.slice(0, -1)}),
    'NO',
    'count is missing',
  ],
  [
    '/overpass',
    () => ({
      ...OVERPASS_BODY,
      osm3s: {timestamp_osm_base: '2020-01-01T00:00:00Z'},
    }),
    'NO',
    'days old',
  ],
])(
  'failure %# at %s leaves that country unchanged and updates the others',
  async (urlPath, respond, country, expectedCause) => {
    respondersByPath[urlPath] = respond;
    expect(await runDownload()).toEqual([
      expect.stringMatching(`^${country} is unchanged.*${expectedCause}`),
    ]);
    const newSpots = readSpotsFile().filter(spot => spot.id !== LISTED_SPOT.id);
    expect(new Set(newSpots.map(spot => spot.country))).toEqual(
      new Set(['NO', 'SE', 'DK'].filter(code => code !== country)),
    );
    expect(readSpotsFile()).toContainEqual(LISTED_SPOT);
  },
);

test('the command prints counts, and exits with 1 when a source has shrunk implausibly', async () => {
  writeFileSync(
    spotsFile,
    JSON.stringify(
      createArray(20, index => ({...LISTED_SPOT, id: `oslo-${index}`})),
    ),
  );
  const command = spawnTestProcess(
    ['scripts/spots-download/main.ts', '--file', spotsFile],
    environment,
  );
  expect(await command.exitCode).toBe(1);
  expect(command.getOutput()).toContain('24 spots: NO 20, SE 2, DK 2');
  expect(command.getOutput()).toContain(
    'OpenStreetMap failed: partial response: 4 valid spots, and the list has 20',
  );
});

(hasPublicData ? describe : describe.skip)('recorded responses', () => {
  test.each([
    ['hav-list-excerpt.json', text => text, 2],
    ['hav-stockholm-items.json', text => `{"watersAndAdvisories":${text}}`, 45],
  ])(
    '%s yields spots under the ids of the full list',
    async (fileName, createBody, expectedCount) => {
      respondersByPath['/hav'] = () =>
        createBody(readPublicData(`spot-publishers/${fileName}`));
      expect(await runDownload()).toEqual([]);
      const knownIds = new Set(readFullSpotList().map(spot => spot.id));
      const spots = readSpotsFile().filter(spot => spot.country === 'SE');
      expect(spots).toHaveLength(expectedCount);
      expect(
        spots.filter(spot => knownIds.has(spot.id)).length,
      ).toBeGreaterThanOrEqual(expectedCount / 2);
    },
  );

  test('an Overpass timeout is a failure', async () => {
    respondersByPath['/overpass'] = () =>
      readPublicData('spot-publishers/overpass-timeout-remark.json');
    expect(await runDownload()).toEqual([
      expect.stringContaining('Query timed out'),
    ]);
  });

  test('a relation outside Norway is read and rejected by its center', async () => {
    const {elements} = JSON.parse(
      readPublicData('spot-publishers/overpass-relation-center.json'),
    );
    respondersByPath['/overpass'] = () => ({
      ...OVERPASS_BODY,
      elements: [...elements, {type: 'count', tags: {total: '1'}}],
    });
    expect(
      await overpassPublisher.fetchSpots(environment.OVERPASS_URL),
    ).toMatchObject([
      {id: `osm-relation-${elements[0].id}`, ...elements[0].center},
    ]);
    expect(await runDownload()).toEqual([
      expect.stringContaining('0 valid spots'),
    ]);
  });
});
